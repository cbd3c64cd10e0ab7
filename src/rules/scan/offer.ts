import type { ShotList } from "../../validation/records/runningSession";
import type { Session } from "../../validation/records/session";
import { sameScore, type Score, TARGETS, wholeRings } from "../shots/scoring";
import type { ShotChange } from "../shots/shotChanges";
import { keyOf, type ScannedRows } from "./earlierScans";
import { lineUp, type Pair } from "./lineUp";
import type { Panel, PanelShot } from "./panel";

/** A shot as Confirm would leave it. */
type Outcome = {
  score: Score;
  /** The number of the checked row that shows it. */
  row?: number;
} & ({ kind: "kept" | "added" | "notOnPanel" } | { kind: "corrected"; logged: Score });

export type Offer = {
  /** The whole session after Confirm, each shot with its number. */
  shots: (Outcome & { number: number })[];
  /** What the logbook is given, to apply as one step. */
  changes: ShotChange[];
  /** Why nothing can be confirmed. */
  obstacle?: "sighting" | "needsDecimals" | "nothingNew" | "tooMany";
};

/** A whole-ring session truncates only now, after the check, and keeps the inner tens. */
const rowsFor = ({ decimal, discipline }: Session, panel: Panel): PanelShot[] =>
  panel.decimal
    ? panel.shots.map((row) => ({
        ...row,
        tenths: decimal ? row.tenths : wholeRings(row.tenths),
        innerTen: row.tenths >= TARGETS[discipline].innerTenTenths,
      }))
    : panel.shots;

const kept = (score: Score): Outcome => ({ kind: "kept", score });

/** A row that no sum covers helps to find the place, and changes nothing. */
const outcomeOf = (session: Session, { row, shot }: Pair): Outcome | [] => {
  if (!row) return { kind: "notOnPanel", score: shot };
  if (!row.checked) return shot ? kept(shot) : [];
  const innerTen = row.innerTen ?? (shot?.tenths === row.tenths && shot.innerTen);
  const read = { score: { tenths: row.tenths, innerTen }, row: row.number };
  if (!shot) return { ...read, kind: "added" };
  return sameScore(session, shot, read.score)
    ? { ...read, ...kept(shot) }
    : { ...read, kind: "corrected", logged: shot };
};

/** What Confirm would do: each checked row is then in the session once, and no shot has left it. */
export const offerOf = (
  session: Session,
  list: ShotList,
  panel: Panel,
  scanned: ScannedRows,
): Offer => {
  if (session.decimal && !panel.decimal)
    return { shots: [], changes: [], obstacle: "needsDecimals" };
  const { start, pairs } = lineUp(session, rowsFor(session, panel), scanned);
  const shots = [
    ...session.shots.slice(0, start).map(kept),
    ...pairs.flatMap((pair) => outcomeOf(session, pair)),
    ...session.shots.slice(start + pairs.filter(({ shot }) => shot).length).map(kept),
  ].map((outcome, index) => ({ ...outcome, number: index + 1 }));
  const changes = shots.flatMap(({ kind, score }, index): ShotChange | [] =>
    kind === "added" || kind === "corrected"
      ? {
          list: "shots",
          index,
          remove: kind === "added" ? 0 : 1,
          insert: [{ ...score, source: "scan" }],
        }
      : [],
  );

  const offer = { shots, changes };
  if (list === "sighters") return { ...offer, obstacle: "sighting" };
  if (changes.length === 0) return { ...offer, obstacle: "nothingNew" };
  return shots.length > session.plannedShots ? { ...offer, obstacle: "tooMany" } : offer;
};

/** What the next scan is to know, once `session` has taken this offer. */
export const scannedAfter = (session: Session, offer: Offer, before: ScannedRows): ScannedRows =>
  Object.fromEntries(
    session.shots.map(keyOf).flatMap((key, index) => {
      const row = offer.shots[index]?.row ?? before[key];
      return row === undefined ? [] : [[key, row]];
    }),
  );
