import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";

export type Row = Record<string, string>;

const readRows = (
  file: string | undefined,
  columns: string[],
): { record: Row; info: { lines: number } }[] => {
  if (file === undefined) throw new Error(`Name a CSV file with the columns ${columns.join(", ")}`);
  const text = readFileSync(file, "utf8");
  const rows = parse<{ record: Row; info: { lines: number } }, Row>(text, {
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

/** Checks each row of the CSV named on the command line. `disagreement` says what is wrong, if anything. */
export const checkRows = (
  columns: string[],
  disagreement: (row: Row) => string | undefined,
): void => {
  try {
    const rows = readRows(process.argv[2], columns);
    const faults = rows.flatMap(({ record, info }) => {
      const fault = disagreement(record);
      return fault === undefined ? [] : [`line ${info.lines}: ${fault}`];
    });
    console.log([...faults, `${rows.length - faults.length} of ${rows.length} agree`].join("\n"));
    process.exitCode = faults.length === 0 ? 0 : 1;
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 2;
  }
};
