// An imported session needs a new id: the server knows the old one as deleted, or as someone
// else's. So that it is still known again, even after an edit, its id is a UUID of version 8 whose
// last twelve digits say where it came from.
const VERSION_PLACE = 14;
const DIGITS = 12;

/** The largest prime of twelve hexadecimal digits. */
const MODULUS = 2 ** 48 - 59;

export const originOfText = (text: string): string => {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (hash * 31 + text.charCodeAt(index)) % MODULUS;
  return hash.toString(16).padStart(DIGITS, "0");
};

export const originOf = (id: string): string =>
  id[VERSION_PLACE] === "8" ? id.slice(-DIGITS) : originOfText(id);

export const idFrom = (origin: string, randomId: string): string =>
  `${randomId.slice(0, VERSION_PLACE)}8${randomId.slice(VERSION_PLACE + 1, -DIGITS)}${origin}`;
