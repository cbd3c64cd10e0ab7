/** Where 0 sits in Arabic, Persian, Devanagari, Bengali and Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

/** Rewrites full-width digits, and those of other scripts, as 0 to 9. */
export const toAsciiDigits = (text: string): string =>
  text.normalize("NFKC").replace(/[\u0660-\u0e59]/g, (character) => {
    const point = character.charCodeAt(0);
    const zero = ZEROS.find((start) => point >= start && point <= start + 9);
    return zero === undefined ? character : String(point - zero);
  });

export type NumberFault =
  "required" | "number" | "ambiguousNumber" | "wholeNumber" | "tooManyDecimals";

/**
 * Reads a number as people type it, as an exact count of its smallest unit:
 * "12,50" with two places is 1250.
 */
export const readTypedNumber = (typed: string, places: number): number | NumberFault => {
  const text = toAsciiDigits(typed)
    .trim()
    .replace(/[,\u066b\u3002]/g, ".")
    .replace(/ *\. */g, ".")
    .replace(/(\d)[ '’](?=\d{3}(\D|$))/g, "$1");
  if (text === "") return "required";
  // "1,250" is a thousand and more to some people, and one and a quarter to others.
  if (/^[1-9]\d{0,2}(\.\d{3})+(\.\d+)?$/.test(text)) return "ambiguousNumber";
  const [, whole = "", fraction = ""] = /^(\d{0,9})(?:\.(\d*))?$/.exec(text) ?? [];
  if (whole === "" && fraction === "") return "number";
  if (/[1-9]/.test(fraction.slice(places))) return places === 0 ? "wholeNumber" : "tooManyDecimals";
  return Number(whole + fraction.slice(0, places).padEnd(places, "0"));
};
