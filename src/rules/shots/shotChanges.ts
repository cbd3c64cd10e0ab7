import { LIMITS } from "../../validation/basics";
import type { ShotList, Splice } from "../../validation/records/runningSession";
import type { Position, Session, Shot } from "../../validation/records/session";
import { bearingOf, placed } from "./bearing";
import { sameScore, type Score, scoreAt, type ScoreFault, scoreOf, type Scoring } from "./scoring";

/**
 * A shot as any entry mode hands it over: a place on the face, or a score and perhaps its bearing.
 * A null bearing takes away that of the shot that it corrects.
 */
export type ShotInput = { source: Shot["source"] } & (
  { position: Position } | { tenths: number; innerTen?: boolean; bearing?: number | null }
);

export type ShotChange = ShotPlace & { remove: number; insert: ShotInput[] };

export type ChangeFault = ScoreFault | "sessionFull" | "tooManySighters" | "noSuchShot";

export type ShotPlace = { list: ShotList; index: number };

export const placeOf = (session: Session, shotId: number): ShotPlace | undefined =>
  (["shots", "sighters"] as const)
    .map((list) => ({ list, index: session[list].findIndex(({ id }) => id === shotId) }))
    .find(({ index }) => index >= 0);

export const applySplice = (
  session: Session,
  { list, index, remove, insert }: Splice,
): { session: Session; undo: Splice } => {
  const shots = [...session[list]];
  const removed = shots.splice(index, remove, ...insert);
  return {
    session: { ...session, [list]: shots },
    undo: { list, index, remove: insert.length, insert: removed },
  };
};

type Hit = Score & Pick<Shot, "position" | "estimated">;

/** A score that corrects a shot keeps its bearing, and its very place if the score is the same. */
const hitOf = (scoring: Scoring, input: ShotInput, corrected?: Shot): Hit | ScoreFault => {
  if ("position" in input) return { ...scoreAt(scoring, input.position), position: input.position };
  const score = scoreOf(scoring, input.tenths, input.innerTen);
  if (typeof score === "string") return score;

  let { bearing } = input;
  if (bearing === undefined && corrected?.position) {
    const { tenths, innerTen, position, estimated } = corrected;
    if (sameScore(scoring, corrected, score))
      return { tenths, innerTen, position, ...(estimated && { estimated }) };
    bearing = bearingOf(position);
  }
  const position = typeof bearing === "number" && placed(scoring, score, bearing);
  return position ? { ...score, position, estimated: true } : { ...score, position: null };
};

/**
 * Adds, corrects or deletes shots, all of them or none. Every entry mode ends here. New shots take
 * the free ids from `firstId` up; a random one keeps two phones' additions apart.
 */
export const changeShots = (
  session: Session,
  change: ShotChange,
  at: number,
  firstId = 1,
): { session: Session; splice: Splice } | ChangeFault => {
  const { list, index, remove } = change;
  const before = session[list];
  if (index < 0 || index + remove > before.length) return "noSuchShot";

  const count = before.length - remove + change.insert.length;
  if (list === "shots" && count > session.plannedShots) return "sessionFull";
  if (list === "sighters" && count > LIMITS.sighters) return "tooManySighters";

  let nextId = firstId;
  const freeId = (): number => {
    while (placeOf(session, nextId)) nextId += 1;
    return nextId++;
  };
  const insert: Shot[] = [];
  for (const input of change.insert) {
    const corrected = insert.length < remove ? before[index + insert.length] : undefined;
    const hit = hitOf(session, input, corrected);
    if (typeof hit === "string") return hit;
    insert.push({
      id: corrected?.id ?? freeId(),
      ...hit,
      ...(corrected?.sightsMoved && { sightsMoved: true }),
      source: input.source,
      at: corrected?.at ?? at,
    });
  }
  const splice = { list, index, remove, insert };
  return { session: applySplice(session, splice).session, splice };
};
