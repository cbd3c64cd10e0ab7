import { withoutInvisibles } from "./typedText";

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits together, from 0 to 9. */
const valueOf = (digit: string): string => {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before += 1;
  return String(before % 10);
};

/** Rewrites full-width forms, and the digits of any script. A power or a fraction stays no digit. */
export const toAsciiDigits = (text: string): string =>
  text.replace(/\P{No}+/gu, (run) => run.normalize("NFKC")).replace(/(?![0-9])\p{Nd}/gu, valueOf);

export type NumberFault =
  "required" | "number" | "ambiguousNumber" | "wholeNumber" | "tooManyDecimals";

/** A euro sign or name before or after an amount, or as its decimal mark; and the dash of "25,-". */
export const withoutEuros = (typed: string): string =>
  toAsciiDigits(withoutInvisibles(typed))
    .replace(/(\d) ?€ ?(?=\d\d\s*$)/, "$1,")
    .replace(/^\s*(€|euros?|eur)|(€|euros?|eur)\s*$/i, "")
    .replace(/[.,] ?[-–]{1,2}\s*$/, "");

/** Thousands in threes, or lakhs in twos, and then perhaps decimals after the other mark. */
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?!\2)(?:[.,](\d*))?$/;

/**
 * Reads a number as people type it, as an exact count of its smallest unit:
 * "12,50" with two places is 1250.
 */
export const readTypedNumber = (typed: string, places: number): number | NumberFault => {
  const text = toAsciiDigits(withoutInvisibles(typed))
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[\u066b\u3002]/g, ".")
    .replace(/ ?([.,]) ?/g, "$1")
    .replace(/(\d)[ '’\u066c](?=\d{3}(\D|$))/g, "$1");
  if (text === "") return "required";
  // "1,250" is a thousand and more to some people, and one and a quarter to others.
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return "ambiguousNumber";
  const plain = text.replace(
    GROUPED,
    (_, groups: string, _mark, decimals = "") => `${groups.replace(/\D/g, "")}.${decimals}`,
  );
  const [, whole = "", fraction = ""] = /^(\d{0,9})(?:[.,](\d*))?$/.exec(plain) ?? [];
  if (whole === "" && fraction === "") return "number";
  if (/[1-9]/.test(fraction.slice(places))) return places === 0 ? "wholeNumber" : "tooManyDecimals";
  return Number(whole + fraction.slice(0, places).padEnd(places, "0"));
};
