import { z } from "zod";
import { idSchema, nameSchema } from "../basics";
import { clubDateSchema, RANGE_LIMITS } from "../rangeBasics";
import { typedNumberSchema } from "./typedNumber";

export const feeFormSchema = z.object({
  userId: idSchema,
  description: nameSchema,
  amountCents: typedNumberSchema({
    places: 2,
    min: 1,
    max: RANGE_LIMITS.feeCents,
    outOfRange: "feeAmount",
    euros: true,
  }),
  dueDate: clubDateSchema,
});

export const chargeFormSchema = feeFormSchema.omit({ userId: true }).extend({
  userIds: z.array(idSchema).min(1, "feeMember").max(RANGE_LIMITS.feesAtOnce, "feeTooMany"),
});

export const paymentFormSchema = z.object({ paymentRef: nameSchema });

export const closedDateFormSchema = z.object({ date: clubDateSchema });

/** An empty field clears the total. */
export const totalFormSchema = z.object({
  total: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(
      typedNumberSchema({
        places: 1,
        min: 0,
        max: RANGE_LIMITS.totalTenths,
        outOfRange: "entryTotal",
      }).nullable(),
    ),
});
