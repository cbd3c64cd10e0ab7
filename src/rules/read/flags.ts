import type { Session, Shot } from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import { totalOf } from "../shots/scoring";
import { TEN } from "./findings";

const RIFLE_DROP = 20;

const pistolSnatches = ({ shots, hand }: Session): Shot[] => {
  const side = hand === "right" ? -1 : 1;
  const outsideTen = shots.filter(({ position, tenths }) => position && tenths < TEN);
  const inSector = outsideTen.filter(
    ({ position }) => position && position.x * side > 0 && position.y < 0,
  );
  // An even group always has some nines there, so they count only where the sector is crowded.
  const crowded = 2 * inSector.length >= outsideTen.length;
  const counted = inSector.filter(({ tenths }) => crowded || tenths < 90);
  return counted.length >= 2 ? counted : [];
};

/** Multiplied out, so that a shot exactly 2.0 below the mean is not flagged by a rounding error. */
const rifleSnatches = ({ shots }: Session): Shot[] => {
  const total = totalOf(shots);
  return shots.filter(({ tenths }) => (tenths + RIFLE_DROP) * shots.length < total);
};

export type Flag = SessionRead["flags"][number];

/** The counted shots behind each flag, in firing order. A flag is raised where there are any. */
export const flaggedShots = (session: Session): Record<Flag, Shot[]> => ({
  below7: session.shots.filter(({ tenths }) => tenths < 70),
  snatch: session.discipline === "pistol" ? pistolSnatches(session) : rifleSnatches(session),
});
