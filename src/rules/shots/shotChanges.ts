import { LIMITS } from "../../validation/basics";
import type { ShotList, Splice } from "../../validation/records/runningSession";
import type { Position, Session, Shot } from "../../validation/records/session";
import { bearingOf, placed } from "./bearing";
import { type Score, scoreAt, type ScoreFault, scoreOf, type Scoring } from "./scoring";

/** A shot as any entry mode hands it over: a place on the face, or a score and perhaps its bearing. */
export type ShotInput = { source: Shot["source"] } & (
  { position: Position } | { tenths: number; innerTen?: boolean; bearing?: number }
);

export type ShotChange = { list: ShotList; index: number; remove: number; insert: ShotInput[] };

export type ChangeFault = ScoreFault | "sessionFull" | "tooManySighters" | "noSuchShot";

export type Changed = { session: Session; undo: Splice };

export const applySplice = (session: Session, { list, index, remove, insert }: Splice): Changed => {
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
    if (tenths === score.tenths && (scoring.decimal || innerTen === score.innerTen))
      return { tenths, innerTen, position, ...(estimated && { estimated }) };
    bearing = bearingOf(position);
  }
  const position = bearing === undefined ? undefined : placed(scoring, score, bearing);
  return position ? { ...score, position, estimated: true } : { ...score, position: null };
};

/** Adds, corrects or deletes shots, all of them or none. Every entry mode ends here. */
export const changeShots = (
  session: Session,
  change: ShotChange,
  at: number,
): Changed | ChangeFault => {
  const { list, index, remove } = change;
  const before = session[list];
  if (index < 0 || index + remove > before.length) return "noSuchShot";

  const count = before.length - remove + change.insert.length;
  if (list === "shots" && count > session.plannedShots) return "sessionFull";
  if (list === "sighters" && count > LIMITS.sighters) return "tooManySighters";

  let nextId = 1 + Math.max(0, ...[...session.shots, ...session.sighters].map((shot) => shot.id));
  const insert: Shot[] = [];
  for (const input of change.insert) {
    const corrected = insert.length < remove ? before[index + insert.length] : undefined;
    const hit = hitOf(session, input, corrected);
    if (typeof hit === "string") return hit;
    insert.push({
      id: corrected?.id ?? nextId++,
      ...hit,
      ...(corrected?.sightsMoved && { sightsMoved: true }),
      source: input.source,
      at: corrected?.at ?? at,
    });
  }
  return applySplice(session, { list, index, remove, insert });
};
