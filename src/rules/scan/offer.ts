import type { ShotList } from "../../validation/records/runningSession";
import type { Session } from "../../validation/records/session";
import { type Score, scoreOf, SERIES_LENGTH, wholeRings } from "../shots/scoring";
import type { ShotChange } from "../shots/shotChanges";
import type { Panel } from "./panel";

/** More differences than this are not slips of the thumb: the screen may show another session. */
const MOST_CORRECTIONS = 2;

/** A logged shot that the panel shows with another score. */
export type Correction = { number: number; logged: Score; read: Score };

/** What Confirm would do to the session. */
export type Offer = {
  /** What goes after the session's last shot. */
  scores: Score[];
  corrections: Correction[];
  /** How many of the panel's rows are left out, since their numbers are taken. */
  overlap: number;
  warning?: "differs" | "repeated" | "gap";
  /** Why nothing can be confirmed. */
  obstacle?: "sighting" | "needsDecimals" | "nothingNew" | "tooMany";
};

/** A whole-ring session truncates only now, after the check, and keeps the inner tens. */
const scoresFor = (session: Session, panel: Panel): Score[] =>
  panel.scores.flatMap((tenths) => {
    const score = scoreOf({ ...session, decimal: true }, tenths);
    if (typeof score === "string") return [];
    return session.decimal ? score : { ...score, tenths: wholeRings(tenths) };
  });

const holdsRun = (shots: Score[], run: Score[]): boolean =>
  shots.some((_, start) => run.every(({ tenths }, at) => shots[start + at]?.tenths === tenths));

const byNumber = (session: Session, panel: Panel, everyRow: boolean): Offer => {
  const { shots } = session;
  const read = scoresFor(session, panel);
  const overlapping = shots.slice(panel.firstNumber - 1).slice(0, read.length);
  const corrections = read.flatMap((score, index): Correction[] => {
    const logged = overlapping[index];
    const number = panel.firstNumber + index;
    return logged && logged.tenths !== score.tenths ? [{ number, logged, read: score }] : [];
  });
  const overlap = overlapping.length;
  if (overlap > 0 && corrections.length <= MOST_CORRECTIONS)
    return { scores: read.slice(overlap), corrections, overlap };
  if (overlap > 0 && overlap < read.length && !everyRow)
    return { scores: read.slice(overlap), corrections: [], overlap, warning: "differs" };

  const appended = { scores: read, corrections: [], overlap: 0 };
  if (holdsRun(shots, read.slice(0, SERIES_LENGTH))) return { ...appended, warning: "repeated" };
  if (overlap > 0) return { ...appended, warning: "differs" };
  return panel.firstNumber > shots.length + 1 ? { ...appended, warning: "gap" } : appended;
};

/**
 * Sets the panel's rows beside the logged shots of the same numbers. Where too many differ, the rows
 * with new numbers are appended; or all, with `everyRow` or where none is new.
 */
export const offerOf = (
  session: Session,
  list: ShotList,
  panel: Panel,
  everyRow = false,
): Offer => {
  if (session.decimal && !panel.decimal)
    return { scores: [], corrections: [], overlap: 0, obstacle: "needsDecimals" };
  const offer = byNumber(session, panel, everyRow);
  if (list === "sighters") return { ...offer, obstacle: "sighting" };
  if (offer.scores.length + offer.corrections.length === 0)
    return { ...offer, obstacle: "nothingNew" };
  if (session.shots.length + offer.scores.length > session.plannedShots)
    return { ...offer, obstacle: "tooMany" };
  return offer;
};

/** What the logbook is given, to apply as one step. */
export const changesOf = (
  session: Session,
  scores: Score[],
  corrections: Correction[],
): ShotChange[] =>
  [
    ...corrections.map(({ number, read }) => ({ index: number - 1, remove: 1, scores: [read] })),
    { index: session.shots.length, remove: 0, scores },
  ]
    .filter((change) => change.scores.length > 0)
    .map(({ scores: inserted, ...place }) => ({
      list: "shots",
      ...place,
      insert: inserted.map((score) => ({ ...score, source: "scan" })),
    }));
