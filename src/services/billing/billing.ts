import type { Entitlement, TierOffer } from "../../validation/contract/premium";

/** How the personal tier is sold. Only the server grants it, from the receipt of a purchase. */
export type Billing = {
  getOffers(): Promise<TierOffer[]>;
  purchase(offer: TierOffer): Promise<Entitlement>;
  /** Hands an earlier purchase to the server again. */
  restore(): Promise<Entitlement>;
  /** Asks the server, and keeps the answer on the phone for when there is no connection. */
  entitlement(): Promise<Entitlement>;
};
