import { MAX_TENTHS, type Shot } from "../../validation/session";
import { totalOf } from "../scoring";
import { fullSeriesOf } from "../stats/shotFigures";

/** What goals and badges need of a session beyond its summary. */
export type ShotFacts = { below7: number; perfectShot: boolean; series100: boolean };

/** Reading shots is the slow part, so the rules ask only for the sessions that need it. */
export type FactsOf<S> = (session: S) => ShotFacts;

export const factsOfShots = (shots: readonly Shot[]): ShotFacts => ({
  below7: shots.filter((shot) => shot.tenths < 70).length,
  perfectShot: shots.some((shot) => shot.tenths === MAX_TENTHS),
  series100: fullSeriesOf(shots).some((series) => totalOf(series) >= 1000),
});
