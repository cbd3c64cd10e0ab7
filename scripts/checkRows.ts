import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";

export type Row = Record<string, string>;

type NumberedRow = { record: Row; info: { lines: number } };

const readRows = (file: string | undefined, columns: string[]): NumberedRow[] => {
  if (file === undefined) throw new Error(`Name a CSV file with the columns ${columns.join(", ")}`);
  const text = readFileSync(file, "utf8");
  const rows = parse<NumberedRow, Row>(text, {
    bom: true,
    info: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    // The header has no free text, so its separator is the file's.
    delimiter: /[,;\t]/.exec(text)?.[0] ?? ",",
    columns: (header: string[]) => {
      const names = header.map((name) => name.toLowerCase());
      const missing = columns.filter((column) => !names.includes(column));
      if (missing.length > 0)
        throw new Error(`The first line lacks the columns ${missing.join(", ")}`);
      return names;
    },
  });
  if (rows.length === 0) throw new Error(`${file} has no rows`);
  return rows;
};

/** Runs a check on the CSV named on the command line. It exits with 1 on a miss, and 2 on a bad file. */
export const withRows = (columns: string[], passes: (rows: NumberedRow[]) => boolean): void => {
  try {
    process.exitCode = passes(readRows(process.argv[2], columns)) ? 0 : 1;
  } catch (error) {
    console.error((error as Error).message);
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
