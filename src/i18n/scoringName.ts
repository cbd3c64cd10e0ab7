import type { TFunction } from "i18next";
import type { Scoring } from "../rules/shots/scoring";

/** "Rifle, decimal". */
export const scoringName = (t: TFunction, { discipline, decimal }: Scoring): string =>
  t(`stats.scorings.${discipline}.${decimal ? "decimal" : "whole"}`);
