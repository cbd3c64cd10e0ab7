import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { LIMITS } from "../../../validation/basics";
import { typedNumberSchema } from "../../../validation/forms/typedNumber";
import { type SessionPlan, sessionPlanSchema } from "../../../validation/records/session";

/** What setting a session up and editing it both ask. */
export const planFormSchema = sessionPlanSchema.extend({
  plannedShots: typedNumberSchema({
    places: 0,
    min: LIMITS.minPlannedShots,
    max: LIMITS.maxPlannedShots,
    outOfRange: "plannedShots",
  }),
  day: z.string(),
  time: z.string(),
});

type PlanFields = z.input<typeof planFormSchema>;

export const planFields = (
  { discipline, type, decimal, plannedShots }: SessionPlan,
  at: number,
): PlanFields => ({
  discipline,
  type,
  decimal,
  plannedShots: String(plannedShots),
  day: lightFormat(at, "yyyy-MM-dd"),
  time: lightFormat(at, "HH:mm"),
});

/** The instant of a local day and time, which must have passed. */
export const pastInstant = (day: string, time: string, context: z.RefinementCtx): number => {
  const instant = parseISO(`${day}T${time}`).getTime();
  if (time !== "" && instant >= 0 && instant <= Date.now()) return instant;
  const midnight = parseISO(day).getTime();
  const field = midnight >= 0 && midnight <= Date.now() ? "time" : "day";
  context.addIssue({ code: "custom", path: [field], message: "pastTime" });
  return z.NEVER;
};

export const setupFormSchema = planFormSchema
  .extend({ earlier: z.boolean() })
  .transform(({ earlier, day, time, ...plan }, context) =>
    earlier ? { ...plan, shotAt: pastInstant(day, time, context) } : plan,
  );
