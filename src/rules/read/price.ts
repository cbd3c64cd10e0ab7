import type { Shot } from "../../validation/records/session";
import { totalOf } from "../shots/scoring";
import { averageOf, roundedQuotient } from "../stats/average";

/**
 * What `some` of the shots cost against the shooter's own level, which is the average of the
 * others. The cost is in tenths, and negative where they gained.
 */
export const priceOf = (
  some: readonly Shot[],
  all: readonly Shot[],
): { cost: number; others: number } => {
  const [total, count] = [totalOf(all) - totalOf(some), all.length - some.length];
  return {
    cost: roundedQuotient(total * some.length - totalOf(some) * count, count),
    others: averageOf(total, count),
  };
};
