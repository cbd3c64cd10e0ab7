import { z } from "zod";
import { cancelling, subscribing, trialEndFrom, trialRefusal } from "../../src/rules/club/clubPlan";
import type { Backend } from "../backend";
import { lockClub } from "../clubs/lockClub";
import { updateClub } from "../clubs/updateClub";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { settleClub, unpaidSince } from "./invoices";

export const planChangeSchema = z.enum(["trial", "subscribe", "cancel"]);

export type PlanChange = z.infer<typeof planChangeSchema>;

type Change = (transaction: Db, club: ClubRow, now: number) => Promise<Partial<ClubRow>>;

const CHANGES: Record<PlanChange, Change> = {
  trial: async (_, club, now) => {
    const refusal = trialRefusal(club, now);
    if (refusal) throw new Refusal(refusal);
    return { trialEndsAt: trialEndFrom(now) };
  },
  subscribe: async (transaction, club, now) =>
    subscribing(club, await unpaidSince(transaction, club), now),
  cancel: async (_, club, now) => cancelling(club, now),
};

export const changePlan = (
  { db, now }: Backend,
  clubId: string,
  change: PlanChange,
): Promise<ClubRow> =>
  db.transaction().execute(async (transaction) => {
    const locked = await lockClub(transaction, clubId);
    const at = now();
    // A new subscription replaces the dates from which the old one's periods are worked out.
    const club = await settleClub(transaction, locked, at);
    const changes = await CHANGES[change](transaction, club, at);
    return settleClub(transaction, await updateClub(transaction, clubId, changes), at);
  });
