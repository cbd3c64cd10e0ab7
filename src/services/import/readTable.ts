import Papa, { type ParseResult } from "papaparse";
import { withoutInvisibles } from "../../utils/typedText";
import { Refusal } from "./refusal";

/** Far longer than any row, and short enough to parse between two frames. */
const PART_LENGTH = 128 * 1024;
const MOST_LINES_ABOVE_THE_HEADER = 100;
const DELIMITERS = [",", ";", "\t", "|"];

export type Row = { number: number; cells: string[] };

/** `done` is the share of the file that has been read, from 0 to 1. */
type Part = { rows: Row[]; done: number };

export type Table = {
  /** The header's cells, as `plainWord` gives them. */
  names: string[];
  /** The rows that hold anything, parsed a part at a time. */
  parts: Iterable<Part>;
};

type Header = {
  names: string[];
  delimiter: string;
  newline: "\n" | "\r";
  /** Each separator has a space after it. */
  spaced: boolean;
  row: number;
  end: number;
};

/** A word without its case, accents, spaces and punctuation. */
export const plainWord = (text: string): string =>
  withoutInvisibles(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s\p{P}]/gu, "");

const findHeader = (text: string, isHeader: (names: string[]) => boolean): Header => {
  const top = text.slice(0, PART_LENGTH);
  let row = 0;
  for (const { 0: whole, 1: line = "", 2: ending, index } of top.matchAll(
    /([^\r\n]*)(\r*\n|\r|$)/g,
  )) {
    if (row++ > MOST_LINES_ABOVE_THE_HEADER) break;
    const newline = ending === "\r" ? "\r" : "\n";
    for (const delimiter of DELIMITERS) {
      const names = (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map(plainWord);
      const spaced = line.includes(`${delimiter} `);
      if (isHeader(names))
        return { names, delimiter, newline, spaced, row, end: index + whole.length };
    }
  }
  throw new Refusal(/[\0\ufffd]/.test(top) ? "unreadable" : "columns");
};

const holdsAnything = (cells: string[]): boolean => cells.some((cell) => cell.trim() !== "");

/** An unquoted 10,4 between commas moves every later cell, and the last may be empty. */
const overflows = (cells: string[], { names, delimiter }: Header): boolean =>
  cells.length > names.length &&
  (holdsAnything(cells.slice(names.length)) ||
    (delimiter === "," && /(^|,) *\d+,\d+,/.test(cells.join())));

/** Line ends may be mixed, so a row ends at its line feed, and its last cell holds the return. */
const tidied = (cells: string[], { spaced }: Header): string[] => {
  cells.push((cells.pop() ?? "").replace(/\r$/, ""));
  return spaced ? cells.map((cell) => cell.trimStart()) : cells;
};

function* partsAfter(text: string, header: Header): Generator<Part> {
  const { delimiter, newline } = header;
  let { row, end: start } = header;
  while (start < text.length) {
    const more = start + PART_LENGTH < text.length;
    const { data, errors, meta }: ParseResult<string[]> = new Papa.Parser({
      delimiter,
      newline,
      // Its fast mode counts the row that it leaves into the cursor.
      fastMode: false,
    }).parse(text.slice(start, start + PART_LENGTH), 0, more);
    // The row that a part cuts through is left for the next part, with its errors.
    const misquoted = errors.find((error) => (error.row ?? 0) < data.length)?.row;
    const broken = misquoted ?? data.findIndex((cells) => overflows(cells, header));
    if (broken >= 0 || data.length === 0)
      throw new Refusal("cells", { row: row + 1 + Math.max(broken, 0) });
    const rows = data.map((cells) => ({ number: ++row, cells: tidied(cells, header) }));
    start = more ? start + meta.cursor : text.length;
    yield { rows: rows.filter(({ cells }) => holdsAnything(cells)), done: start / text.length };
  }
}

/** The one reader of CSV. The header is the first line that fits, and its separator is the file's. */
export const readTable = (text: string, isHeader: (names: string[]) => boolean): Table => {
  const header = findHeader(text, isHeader);
  return { names: header.names, parts: partsAfter(text, header) };
};
