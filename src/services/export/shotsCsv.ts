import { formatISO } from "date-fns/formatISO";
import { unparse } from "papaparse";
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
];

/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_TAKEN_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/%-]+$/;

/** Without it, Excel reads the file in the system's old code page. */
const BYTE_ORDER_MARK = "\ufeff";

const cells = (values: unknown[]): string =>
  unparse([values], { escapeFormulae: NOT_TAKEN_AS_TEXT });

export const CSV_HEAD = `${BYTE_ORDER_MARK}${cells(COLUMNS)}\r\n`;

/** None of these needs quoting, and checking each for it was most of a long export's time. */
const shotCells = (shot: Shot, index: number, sighter: boolean): string => {
  const { at, tenths, innerTen, position, estimated = false, sightsMoved = false, source } = shot;
  const place = position ? `${position.x / 100},${position.y / 100}` : ",";
  return `${sighter},${index + 1},${formatISO(at)},${tenths / 10},${innerTen},${place},${estimated},${sightsMoved},${source}`;
};

/** A row for each shot, sighters first. The note, which can be long, is on the first row only. */
export const csvRowsOf = (session: Session): string => {
  const { id, startedAt, discipline, type, decimal, status, feeling, note } = session;
  const scoring = decimal ? "decimal" : "whole";
  const head = cells([id, formatISO(startedAt), discipline, type, scoring, status]);
  const [firstTail, tail] = [cells([feeling, note]), cells([feeling, null])];
  return [
    ...session.sighters.map((shot, index) => shotCells(shot, index, true)),
    ...session.shots.map((shot, index) => shotCells(shot, index, false)),
  ]
    .map((shot, row) => `${head},${shot},${row === 0 ? firstTail : tail}\r\n`)
    .join("");
};
