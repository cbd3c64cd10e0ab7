import { formatISO } from "date-fns/formatISO";
import { unparse } from "papaparse";
import type { Session } from "../../validation/records/session";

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

const lines = (rows: unknown[][]): string =>
  rows.length > 0 ? `${unparse(rows, { escapeFormulae: NOT_TAKEN_AS_TEXT })}\r\n` : "";

export const CSV_HEAD = BYTE_ORDER_MARK + lines([COLUMNS]);

/** A row for each shot, sighters first. The note, which can be long, is on the first row only. */
export const csvRowsOf = (session: Session): string => {
  const { id, startedAt, discipline, type, decimal, status, feeling, note } = session;
  const head = [id, formatISO(startedAt), discipline, type, decimal ? "decimal" : "whole", status];
  const rows = (["sighters", "shots"] as const).flatMap((list) =>
    session[list].map(
      ({ at, tenths, innerTen, position, estimated, sightsMoved, source }, index) => [
        ...head,
        list === "sighters",
        index + 1,
        formatISO(at),
        tenths / 10,
        innerTen,
        position && position.x / 100,
        position && position.y / 100,
        estimated ?? false,
        sightsMoved ?? false,
        source,
        feeling,
      ],
    ),
  );
  return lines(rows.map((row, index) => [...row, index === 0 ? note : null]));
};
