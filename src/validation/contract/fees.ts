import { z } from "zod";
import { idSchema, longTextSchema, nameSchema } from "../basics";
import { clubDateSchema, memberNameSchema, RANGE_LIMITS } from "../rangeBasics";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";
import { emptyReply, idParams, pageOf, pageQuery, wireInstant } from "./wire";

const amountSchema = z.int().min(1).max(RANGE_LIMITS.feeCents);

const feeInputSchema = z.object({
  userId: idSchema,
  /** What it is for. Left out, it stays as it is. */
  description: nameSchema.nullish(),
  amountCents: amountSchema,
  dueDate: clubDateSchema,
});

const seenTerms = seenOf(
  feeInputSchema.extend({ userId: idSchema.nullable(), description: z.string().nullable() }),
);

const feeSaveSchema = feeInputSchema.extend({ seen: seenTerms });

const chargeSchema = feeSaveSchema.omit({ userId: true }).extend({
  /** The id of each new fee, and whom it is for. */
  fees: z
    .array(z.object({ id: idSchema, userId: idSchema }))
    .min(1)
    .max(RANGE_LIMITS.feesAtOnce),
  /** The ids of fees that an unanswered try may have added, and that are no longer wanted. */
  dropped: z.array(idSchema).max(RANGE_LIMITS.feesAtOnce).optional(),
});

/** How many fees a charge added, and the members, by name, for whom it did not do as it said. */
const chargedSchema = z.object({
  added: z.int(),
  /** They have a fee with this description, amount and date already. */
  leftOut: z.array(memberNameSchema),
  /** Their fee from an earlier try was reported, paid or changed meanwhile. */
  kept: z.array(memberNameSchema),
});

/** The amount that the caller saw. It is refused if the fee has changed since. */
const shownAmountSchema = z.object({ amountCents: amountSchema.optional() });

const seenPayment = seenOf(z.object({ paid: z.boolean(), paymentRef: z.string().nullable() }));

const feeSchema = feeInputSchema.extend({
  id: idSchema,
  clubId: idSchema,
  userId: idSchema.nullable(),
  userName: memberNameSchema,
  description: z.string().nullable(),
  currency: z.literal("EUR"),
  status: z.enum(["due", "paid", "overdue"]),
  /** What the member quotes with the payment. */
  reference: z.string(),
  /** What the payment was reported or confirmed under. */
  paymentRef: z.string().nullable(),
  reportedAt: wireInstant.nullable(),
  paidAt: wireInstant.nullable(),
});

export const feeInstructionsSchema = z.object({ text: longTextSchema.trim() });

export type FeeSave = z.output<typeof feeSaveSchema>;
export type Charged = z.output<typeof chargedSchema>;
export type Charge = z.output<typeof chargeSchema>;
export type Fee = z.output<typeof feeSchema>;

export const feeCalls = {
  listFees: {
    method: "GET",
    path: "/fees",
    summary: "List one's own fees, unpaid ones first",
    access: "member",
    query: pageQuery,
    response: pageOf(feeSchema),
  },
  listClubFees: {
    method: "GET",
    path: "/fees/club",
    summary: "List every member's fees, those that wait for confirmation first",
    access: "admin",
    query: pageQuery,
    response: pageOf(feeSchema),
  },
  getFeeInstructions: {
    method: "GET",
    path: "/fees/instructions",
    summary: "Read how the club wants to be paid",
    access: "member",
    response: feeInstructionsSchema,
  },
  saveFeeInstructions: {
    method: "PUT",
    path: "/fees/instructions",
    summary: "Set how the club wants to be paid",
    access: "admin",
    body: feeInstructionsSchema.extend({ seen: seenOf(z.object({ text: z.string() })) }),
    response: feeInstructionsSchema,
  },
  getFee: {
    method: "GET",
    path: "/fees/:id",
    summary: "Read one's own fee; an admin can read anyone's",
    access: "member",
    params: idParams,
    response: feeSchema,
  },
  chargeMembers: {
    method: "POST",
    path: "/fees",
    summary: "Add the same fee for several members, but for those who have it already",
    access: "admin",
    body: chargeSchema,
    response: chargedSchema,
  },
  saveFee: {
    method: "PUT",
    path: "/fees/:id",
    summary: "Add a fee, or change an unpaid one",
    access: "admin",
    params: idParams,
    body: feeSaveSchema,
    response: feeSchema,
  },
  deleteFee: {
    method: "DELETE",
    path: "/fees/:id",
    summary: "Delete an unpaid fee",
    access: "admin",
    params: idParams,
    body: z.object({ seen: seenPayment }).nullish(),
    response: emptyReply,
  },
  reportFeePaid: {
    method: "POST",
    path: "/fees/:id/report",
    summary: "Report one's own fee as paid, for an admin to confirm",
    access: "member",
    params: idParams,
    body: shownAmountSchema.nullish(),
    response: feeSchema,
  },
  markFee: {
    method: "PUT",
    path: "/fees/:id/payment",
    summary: "Mark a fee paid or unpaid",
    access: "admin",
    params: idParams,
    body: shownAmountSchema.extend({
      paid: z.boolean(),
      paymentRef: nameSchema.optional(),
      seen: seenPayment,
    }),
    response: feeSchema,
  },
} as const satisfies Record<string, RestCall>;

export const feeRefusals = { feePaid: 409, feeChanged: 409, notInClub: 409 } as const;
