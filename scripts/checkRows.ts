import { readFileSync } from "node:fs";
import { plainWord, readTable } from "../src/services/import/readTable";
import { Refusal } from "../src/services/import/refusal";

export type Row = Record<string, string>;

type NumberedRow = { record: Row; info: { lines: number } };

const readRows = (file: string | undefined, columns: string[]): NumberedRow[] => {
  if (file === undefined) throw new Refusal("columns");
  const { names, parts } = readTable(readFileSync(file, "utf8"), (header) =>
    columns.every((column) => header.includes(plainWord(column))),
  );
  const keys = names.map((name) => columns.find((column) => plainWord(column) === name) ?? name);
  const rows = [...parts].flatMap((part) => part.rows);
  if (rows.length === 0) throw new Error(`${file} has no rows`);
  return rows.map(({ number, cells }) => ({
    record: Object.fromEntries(keys.map((key, index) => [key, cells[index]?.trim() ?? ""])),
    info: { lines: number },
  }));
};

const explain = (error: Error, columns: string[]): string => {
  if (!(error instanceof Refusal)) return error.message;
  return error.fault === "cells"
    ? `line ${error.place.row}: its separators or quotes do not fit the header`
    : `Name a UTF-8 CSV file with the columns ${columns.join(", ")}`;
};

/** Runs a check on the CSV named on the command line. It exits with 1 on a miss, and 2 on a bad file. */
export const withRows = (columns: string[], passes: (rows: NumberedRow[]) => boolean): void => {
  try {
    process.exitCode = passes(readRows(process.argv[2], columns)) ? 0 : 1;
  } catch (error) {
    console.error(explain(error as Error, columns));
    process.exitCode = 2;
  }
};

/** Checks each row by itself. `disagreement` says what is wrong, if anything. */
export const checkRows = (
  columns: string[],
  disagreement: (row: Row) => string | undefined,
): void =>
  withRows(columns, (rows) => {
    const faults = rows.flatMap(({ record, info }) => {
      const fault = disagreement(record);
      return fault === undefined ? [] : [`line ${info.lines}: ${fault}`];
    });
    console.log([...faults, `${rows.length - faults.length} of ${rows.length} agree`].join("\n"));
    return faults.length === 0;
  });
