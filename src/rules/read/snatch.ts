import type { Position, Session, Shot } from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import type { Explanation } from "../group/explain";
import { binomialTail } from "./chance";
import { TEN } from "./findings";
import { inSnatchSector, SNATCH_HOURS } from "./flags";
import type { SharedDirection } from "./sharedDirection";

/** The sector's share of the face. */
const SIXTH = 1 / 6;
/** A sector that is fuller than this chance allows is not put down to chance. */
const CROWDED = 0.01;

/** The way that a snatch pulls a pistol. A rifle's can go anywhere. */
export const snatchWayOf = ({ discipline, hand }: Session): Position | undefined =>
  discipline === "pistol"
    ? { x: hand === "right" ? -Math.SQRT1_2 : Math.SQRT1_2, y: -Math.SQRT1_2 }
    : undefined;

export const isSnatchWay = ({ discipline, hand }: Session, { hours }: SharedDirection): boolean =>
  discipline === "pistol" && SNATCH_HOURS[hand].every((hour) => hours.includes(hour));

/**
 * Most wide groups raise the snatch flag by chance. This says what is to blame for the `flagged`
 * shots, given the centres of the groups that sat off centre and the way that the low shots went.
 */
export const snatchCauseOf = (
  session: Session,
  flagged: readonly Shot[],
  { thrown, isStray }: Explanation,
  offCentres: readonly Position[],
  direction: SharedDirection | undefined,
): SessionRead["snatchCause"] => {
  if (flagged.length === 0) return null;
  const way = snatchWayOf(session);
  if (!way) return flagged.some(isStray) ? "trigger" : "chance";

  const snatched = flagged.filter((shot) => thrown?.shots.includes(shot));
  if (thrown && snatched.length >= 2 && inSnatchSector(session, thrown.to)) return "trigger";
  if (offCentres.some(({ x, y }) => x * way.x + y * way.y > 0)) return "offCentre";
  const outside = session.shots.filter(({ position, tenths }) => position && tenths < TEN);
  const chance = Math.min(
    binomialTail(flagged.length, outside.length, SIXTH),
    direction && isSnatchWay(session, direction) ? direction.chance : 1,
  );
  return chance < CROWDED ? "unclear" : "chance";
};
