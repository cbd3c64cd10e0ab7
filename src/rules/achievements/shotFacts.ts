import { MAX_TENTHS, type Session } from "../../validation/records/session";
import { flaggedShots } from "../read/flags";
import { totalOf } from "../shots/scoring";
import { fullSeriesOf } from "../stats/shotFigures";

/** What goals and badges need of a session beyond its summary. */
export type ShotFacts = { below7: number; perfectShot: boolean; series100: boolean };

/** Reading shots is the slow part, so the rules ask only for the sessions that need it. */
export type FactsOf<S> = (session: S) => ShotFacts;

export const factsOfShots = (session: Session): ShotFacts => ({
  below7: flaggedShots(session).below7.length,
  perfectShot: session.shots.some((shot) => shot.tenths === MAX_TENTHS),
  series100: fullSeriesOf(session.shots).some((series) => totalOf(series) >= 1000),
});
