import type { Held, Slipped } from "../../validation/records/sessionRead";

/** A fact, and the tenths that it explains. One that is `always` said is never crowded out. */
export type Finding<Fact> = { fact: Fact; worth: number; always?: true };

/** What one look at a session found. A false entry found nothing. */
export type Findings = { held: (Finding<Held> | false)[]; slipped: (Finding<Slipped> | false)[] };

export const NO_FINDINGS: Findings = { held: [], slipped: [] };

/** Fewer shots than this show no pattern. */
export const FEWEST_SHOTS = 5;

/** A pattern that cost less than a point is not worth a sentence. */
export const LEAST_COST = 10;

/** The lowest score in the ten ring, and the lowest that raises no flag, in tenths. */
export const TEN = 100;
export const SEVEN = 70;

/** So many tens in a row are worth a sentence. */
export const LONG_RUN = 5;
