import { LIMITS } from "../../validation/basics";
import type { ShotList, Splice } from "../../validation/records/runningSession";
import type { Position, Session, Shot } from "../../validation/records/session";
import { scoreAt, type ScoreFault, scoreOf } from "./scoring";

/** A shot as any entry mode hands it over: a place on the face, or a score. */
export type ShotInput = { source: Shot["source"] } & (
  { position: Position } | { tenths: number; innerTen?: boolean }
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
    const plotted = "position" in input;
    const score = plotted
      ? scoreAt(session, input.position)
      : scoreOf(session, input.tenths, input.innerTen);
    if (typeof score === "string") return score;
    const corrected = insert.length < remove ? before[index + insert.length] : undefined;
    insert.push({
      id: corrected?.id ?? nextId++,
      ...score,
      position: plotted ? input.position : null,
      source: input.source,
      at: corrected?.at ?? at,
    });
  }
  return applySplice(session, { list, index, remove, insert });
};
