import type { Held, Slipped } from "../../validation/records/sessionRead";

/** What one look at a session found, the most telling first. A falsy entry found nothing. */
export type Findings = { held: (Held | false)[]; slipped: (Slipped | false)[] };

export const NO_FINDINGS: Findings = { held: [], slipped: [] };

/** Fewer shots than this show no pattern. */
export const FEWEST_SHOTS = 5;

/** A problem that cost less than a point is not worth a sentence. */
export const LEAST_COST = 10;

/** The lowest score in the ten ring, in tenths. */
export const TEN = 100;
