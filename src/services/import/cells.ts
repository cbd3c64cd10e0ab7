import { readTypedNumber } from "../../utils/typedNumbers";
import { type Discipline, disciplineSchema, longTextSchema } from "../../validation/basics";
import { MAX_TENTHS } from "../../validation/records/session";
import type { Score } from "../../rules/shots/scoring";
import { unescapeNote } from "../export/shotsCsv";
import { plainWord, type Row } from "./readTable";
import { Refusal } from "./refusal";
import { DISCIPLINE_NAMES, NO, OTHER_EVENTS, YES } from "./words";

const SHOWN_LENGTH = 40;
const MOST_REMEMBERED = 20_000;

export type Column = {
  /** The cell as it stands. A column that the table lacks is empty. */
  text(row: Row): string;
  refuse(row: Row, fault?: Refusal["fault"]): never;
};

/** The first of these names that the header has. */
export const columnOf = (header: string[], ...names: string[]): Column => {
  const name = names.find((each) => header.includes(plainWord(each)));
  const index = name === undefined ? -1 : header.indexOf(plainWord(name));
  if (name !== undefined && index !== header.lastIndexOf(plainWord(name)))
    throw new Refusal("columns");
  const text = ({ cells }: Row): string => (index < 0 ? "" : (cells[index] ?? ""));
  return {
    text,
    refuse: (row, fault = "value") => {
      const value = text(row).trim().slice(0, SHOWN_LENGTH);
      const cause = isGarbled(text(row)) ? "unreadable" : fault;
      throw new Refusal(cause, { row: row.number, column: name ?? names[0], value });
    },
  };
};

const isGarbled = (text: string): boolean => text.includes("\ufffd");

/** Reads a column, and refuses a cell that gives undefined. Cells repeat, so answers are kept. */
export const reader = <T>(
  column: Column,
  read: (text: string) => T | undefined,
  fault?: Refusal["fault"],
): ((row: Row) => T) => {
  const known = new Map<string, T>();
  return (row) => {
    const text = column.text(row);
    const remembered = known.get(text);
    if (remembered !== undefined) return remembered;
    const value = read(text);
    if (value === undefined) return column.refuse(row, fault);
    if (known.size < MOST_REMEMBERED) known.set(text, value);
    return value;
  };
};

/** Makes an empty cell null. */
export const optional =
  <T>(read: (text: string) => T | undefined) =>
  (text: string): T | null | undefined =>
    text.trim() === "" ? null : read(text);

/** A number within its limits, as a count of its last place. */
export const numberIn =
  (least: number, most: number, places = 0) =>
  (text: string): number | undefined => {
    const [, sign, digits = ""] = /^\s*'?(?:\+|([-−–]))?([^]*)/.exec(text) ?? [];
    const plain = /^[\d.,]+e[+-]\d+\s*$/i.test(digits)
      ? String(Number(digits.replace(",", ".")))
      : digits;
    // No number here reaches a thousand, so 10.400 has only been padded.
    const size = readTypedNumber(plain.trim().replace(/([.,]\d\d)0+$/, "$1"), places);
    if (typeof size === "string") return undefined;
    const value = sign ? 0 - size : size;
    return value >= least && value <= most ? value : undefined;
  };

export const oneOf =
  <T extends string>(options: readonly T[]) =>
  (text: string): T | undefined =>
    options.find((option) => option === plainWord(text));

export const readFlag = (text: string): boolean | undefined => {
  const word = plainWord(text);
  if (YES.includes(word)) return true;
  return word === "" || NO.includes(word) ? false : undefined;
};

export const readDiscipline = (text: string): Discipline | undefined => {
  const word = plainWord(text);
  const named = disciplineSchema.options.filter((discipline) => {
    const { parts, short } = DISCIPLINE_NAMES[discipline];
    return short.test(word) || parts.some((part) => word.includes(part));
  });
  return named.length === 1 && !OTHER_EVENTS.test(word) ? named[0] : undefined;
};

/** X, 10x and 10* are inner tens. */
export const readScore = (text: string): Score | undefined => {
  const bare = text.trim().replace(/[x*]$/i, "");
  const innerTen = bare !== text.trim();
  const tenths = plainWord(text) === "x" ? 100 : numberIn(0, MAX_TENTHS, 1)(bare);
  return tenths === undefined || (innerTen && tenths < 100) ? undefined : { tenths, innerTen };
};

export const readNote = (text: string): string | undefined =>
  isGarbled(text) ? undefined : longTextSchema.safeParse(unescapeNote(text)).data;
