import { cancelling, subscribing, trialEndFrom, trialRefusal } from "../../src/rules/clubPlan";
import type { PlanDates } from "../../src/rules/paidAccess";
import type { Backend } from "../backend";
import { lockClub } from "../clubs/lockClub";
import { updateClub } from "../clubs/updateClub";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { issueInvoices } from "./invoices";

const startingTrial = (plan: PlanDates, now: number): Partial<PlanDates> => {
  const refusal = trialRefusal(plan, now);
  if (refusal) throw new Refusal(refusal);
  return { trialEndsAt: trialEndFrom(now) };
};

const CHANGES = { trial: startingTrial, subscribe: subscribing, cancel: cancelling };

type PlanChange = keyof typeof CHANGES;

export const changePlan = (
  { db, now }: Backend,
  clubId: string,
  change: PlanChange,
): Promise<ClubRow> =>
  db.transaction().execute(async (transaction) => {
    const club = await lockClub(transaction, clubId);
    const at = now();
    // A new subscription replaces the dates from which the old one's periods are worked out.
    await issueInvoices(transaction, club, at);
    return updateClub(transaction, clubId, CHANGES[change](club, at));
  });
