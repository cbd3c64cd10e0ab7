import Papa from "papaparse";
import { SERIES_LENGTH } from "../../rules/shots/scoring";
import type { Session, Shot } from "../../validation/records/session";

const COLUMNS = [
  "session",
  "started",
  "discipline",
  "type",
  "scoring",
  "status",
  "sighter",
  "shot",
  "time",
  "score",
  "inner_ten",
  "x_mm",
  "y_mm",
  "position_estimated",
  "sights_moved",
  "source",
  "feeling",
  "note",
  "series",
  "day",
  "hand",
  "planned_shots",
  "time_utc",
  "started_utc",
  "finished_utc",
];

/**
 * What a spreadsheet would run as a formula, or turn into a number, a date or a truth value. Such
 * a note gets an apostrophe in front, and so does one that would seem to have got it.
 */
const NOT_TAKEN_AS_TEXT =
  /^'*(?:\s*[=+\-@＝＋－＠]|[\t\r]|[\d\s.,:/%-]+(?:e\d+|[ap]m)?$|(?:true|false)$)/i;

/** Without it, Excel reads the file in the system's old code page. */
const BYTE_ORDER_MARK = "\ufeff";

const noteCell = (note: string): string =>
  note && Papa.unparse([[note]], { quotes: true, escapeFormulae: NOT_TAKEN_AS_TEXT });

export const unescapeNote = (cell: string): string =>
  cell.startsWith("'") && NOT_TAKEN_AS_TEXT.test(cell) ? cell.slice(1) : cell;

/** Spreadsheets leave this as text, so it comes back from them exact. */
const utcTime = (at: number | null): string => (at === null ? "" : new Date(at).toISOString());

/** LibreOffice takes this as a date in every region, but not with an offset, or a space for the T. */
const localTime = (at: number): string =>
  utcTime(at - new Date(at).getTimezoneOffset() * 60_000).slice(0, 19);

type ShotsCsv = {
  head: string;
  /** A row for each shot, sighters first. The note and the exact start and end are on the first. */
  rowsOf(session: Session): string;
};

/** Only the note is checked for quoting: checking every cell takes most of a long export's time. */
export const shotsCsv = (decimalComma: boolean): ShotsCsv => {
  const line = (cells: unknown[]): string => cells.join(decimalComma ? ";" : ",");
  // Quoted, since LibreOffice offers to split at commas and semicolons alike.
  const number = (value: number): string | number =>
    decimalComma && !Number.isInteger(value) ? `"${String(value).replace(".", ",")}"` : value;
  const shotCells = (shot: Shot): string => {
    const { at, tenths, innerTen, position, estimated = false, sightsMoved = false, source } = shot;
    const [x, y] = position ? [number(position.x / 100), number(position.y / 100)] : [];
    return line([
      localTime(at),
      number(tenths / 10),
      innerTen,
      x,
      y,
      estimated,
      sightsMoved,
      source,
    ]);
  };

  return {
    head: `${BYTE_ORDER_MARK}${line(COLUMNS)}\r\n`,
    rowsOf: (session) => {
      const { id, startedAt, discipline, type, status, feeling, hand, sighters } = session;
      const scoring = session.decimal ? "decimal" : "whole";
      const head = line([id, localTime(startedAt), discipline, type, scoring, status]);
      const plan = line([localTime(startedAt).slice(0, 10), hand, session.plannedShots]);
      const once = [noteCell(session.note), utcTime(startedAt), utcTime(session.finishedAt)];
      return [...sighters, ...session.shots]
        .map((shot, row) => {
          const sighter = row < sighters.length;
          const place = row + 1 - (sighter ? 0 : sighters.length);
          const series = sighter ? "" : Math.ceil(place / SERIES_LENGTH);
          const [note, started, finished] = row === 0 ? once : [];
          const tail = line([series, plan, utcTime(shot.at), started, finished]);
          return `${line([head, sighter, place, shotCells(shot), feeling, note, tail])}\r\n`;
        })
        .join("");
    },
  };
};
