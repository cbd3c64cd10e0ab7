import { z } from "zod";
import { highestScore } from "../../../rules/goals/highestScore";
import { SERIES_LENGTH } from "../../../rules/shots/scoring";
import { LIMITS } from "../../../validation/basics";
import { goalSchema } from "../../../validation/records/goal";
import { typedNumberSchema } from "../../../validation/forms/typedNumber";

const shotCountSchema = typedNumberSchema({
  places: 0,
  min: LIMITS.minPlannedShots,
  max: LIMITS.maxPlannedShots,
  outOfRange: "goalShots",
});

const below7Schema = typedNumberSchema({
  places: 0,
  min: 0,
  max: LIMITS.maxPlannedShots - 1,
  outOfRange: "goalBelow7",
}).transform((shots) => shots * 10);

const scoreSchema = (shots: number, decimal: boolean): z.ZodType<number, string> =>
  typedNumberSchema({
    places: 1,
    min: 0,
    max: highestScore(shots, decimal),
    outOfRange: "goalOutOfReach",
  }).refine((tenths) => tenths > 0, "goalAboveZero");

/** What a target may be depends on the metric, the scoring mode and the number of shots. */
export const goalFormSchema = goalSchema
  .pick({ metric: true, discipline: true, decimal: true, from: true, deadline: true })
  .extend({ shotCount: z.string(), target: z.string() })
  .transform((typed, context) => {
    const refuse = (field: string, message: string): never => {
      context.addIssue({ code: "custom", path: [field], message });
      return z.NEVER;
    };
    const read = (field: "shotCount" | "target", schema: z.ZodType<number, string>): number => {
      const { data, error } = schema.safeParse(typed[field]);
      return data ?? refuse(field, error?.issues[0]?.message ?? "other");
    };

    const { target, ...goal } = typed;
    if (goal.deadline < goal.from) refuse("deadline", "goalDeadline");
    const shotCount = goal.metric === "total" ? read("shotCount", shotCountSchema) : null;
    if (shotCount === z.NEVER) return z.NEVER;
    const targetTenths = read(
      "target",
      goal.metric === "below7Count"
        ? below7Schema
        : scoreSchema(shotCount ?? SERIES_LENGTH, goal.decimal),
    );
    return { ...goal, shotCount, targetTenths };
  });

export type GoalFormValues = z.input<typeof goalFormSchema>;
