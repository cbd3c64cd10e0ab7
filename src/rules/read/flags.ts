import type { Position, Session, Shot } from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import { clockOf } from "../shots/group";
import { totalOf } from "../shots/scoring";
import { SEVEN, TEN } from "./findings";

const RIFLE_DROP = 20;

/** Where a snatch pulls a pistol: 6:30 to 8:30 on the clock, mirrored for a left-hander. */
export const SNATCH_HOURS = { right: [7, 8], left: [4, 5] };

export const inSnatchSector = ({ hand }: Pick<Session, "hand">, position: Position): boolean =>
  SNATCH_HOURS[hand].includes(clockOf(position));

const pistolSnatches = (session: Session): Shot[] => {
  const inSector = session.shots.filter(
    ({ position, tenths }) => position && tenths < TEN && inSnatchSector(session, position),
  );
  return inSector.length >= 2 ? inSector : [];
};

/** Multiplied out, so that a shot exactly 2.0 below the mean is not flagged by a rounding error. */
const rifleSnatches = ({ shots }: Session): Shot[] => {
  const total = totalOf(shots);
  return shots.filter(({ tenths }) => (tenths + RIFLE_DROP) * shots.length < total);
};

export type Flag = SessionRead["flags"][number];

/** The counted shots behind each flag, in firing order. A flag is raised where there are any. */
export const flaggedShots = (session: Session): Record<Flag, Shot[]> => ({
  below7: session.shots.filter(({ tenths }) => tenths < SEVEN),
  snatch: session.discipline === "pistol" ? pistolSnatches(session) : rifleSnatches(session),
});
