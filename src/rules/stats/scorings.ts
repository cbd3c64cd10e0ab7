import type { Scoring } from "../shots/scoring";

/** Rifle is never pooled with pistol, nor decimal values with whole rings. */
export const scoredAlike = (a: Scoring, b: Scoring): boolean =>
  a.discipline === b.discipline && a.decimal === b.decimal;

export const SCORINGS: Scoring[] = [
  { discipline: "rifle", decimal: true },
  { discipline: "rifle", decimal: false },
  { discipline: "pistol", decimal: true },
  { discipline: "pistol", decimal: false },
];

export const scoringsIn = (sessions: readonly Scoring[]): Scoring[] =>
  SCORINGS.filter((scoring) => sessions.some((session) => scoredAlike(session, scoring)));
