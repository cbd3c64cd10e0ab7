import { z } from "zod";
import type { RestCall } from "./restCall";
import { wireInstant } from "./wire";

export const offerSchema = z.enum(["month", "year"]);

export const receiptSchema = z.object({ offer: offerSchema, purchasedAt: wireInstant });

const entitlementSchema = z.object({
  /** Whether the paid features are unlocked, by a purchase or through a club. */
  paid: z.boolean(),
  premiumUntil: wireInstant.nullable(),
});

export type TierOffer = z.output<typeof offerSchema>;
export type Entitlement = z.output<typeof entitlementSchema>;

export const premiumCalls = {
  getOffers: {
    method: "GET",
    path: "/premium/offers",
    summary: "List the test purchases that this server honours",
    access: "user",
    response: z.object({ offers: z.array(offerSchema) }),
  },
  sendReceipt: {
    method: "POST",
    path: "/premium/receipts",
    summary: "Redeem a test purchase; sending it again grants nothing more",
    access: "user",
    body: receiptSchema,
    response: entitlementSchema,
  },
} as const satisfies Record<string, RestCall>;

export const premiumRefusals = { purchasesOff: 403, receiptFromFuture: 400 } as const;
