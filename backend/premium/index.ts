import { millisecondsInDay } from "date-fns/constants";
import { hasPaidAccess } from "../../src/rules/club/paidAccess";
import { calls } from "../../src/validation/contract";
import { type TierOffer, offerSchema } from "../../src/validation/contract/premium";
import { loadProfile } from "../accounts/users";
import { Refusal } from "../http/refusal";
import type { Resource } from "../http/route";

const DAYS: Record<TierOffer, number> = { month: 31, year: 366 };

export const premium: Resource = ({ route, db, config, now }) => {
  route(calls.getOffers, async () => ({ offers: config.localBilling ? offerSchema.options : [] }));

  route(calls.sendReceipt, async ({ caller, body: { offer, purchasedAt } }) => {
    if (!config.localBilling) throw new Refusal("purchasesOff");
    // A phone's clock may run somewhat ahead of the server's.
    if (purchasedAt > now() + millisecondsInDay) throw new Refusal("receiptFromFuture");
    // A receipt fixes its own end, as a store's does, so sending it twice grants once.
    const until = purchasedAt + DAYS[offer] * millisecondsInDay;
    await db
      .updateTable("users")
      .set({ premiumUntil: until })
      .where("id", "=", caller.userId)
      .where((row) => row.or([row("premiumUntil", "is", null), row("premiumUntil", "<", until)]))
      .execute();
    const profile = await loadProfile(db, caller.userId);
    return { paid: hasPaidAccess(profile, now()), premiumUntil: profile.premiumUntil };
  });
};
