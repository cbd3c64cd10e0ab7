import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { LIMITS } from "../../../validation/basics";
import { sessionPlanSchema } from "../../../validation/records/session";
import { typedNumberSchema } from "../../../validation/forms/typedNumber";

export const setupFormSchema = sessionPlanSchema
  .extend({
    plannedShots: typedNumberSchema({
      places: 0,
      min: LIMITS.minPlannedShots,
      max: LIMITS.maxPlannedShots,
      outOfRange: "plannedShots",
    }),
    earlier: z.boolean(),
    day: z.string(),
    time: z.string(),
  })
  .transform(({ earlier, day, time, ...plan }, context) => {
    if (!earlier) return plan;
    const shotAt = parseISO(`${day}T${time}`).getTime();
    if (time !== "" && shotAt >= 0 && shotAt <= Date.now()) return { ...plan, shotAt };
    context.addIssue({ code: "custom", path: ["time"], message: "pastTime" });
    return z.NEVER;
  });
