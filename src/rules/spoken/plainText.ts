import { toAsciiDigits } from "../../utils/typedNumbers";

/** Soft hyphens, joiners and direction marks. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Accents, and the dot under a Hindi letter. Recognisers differ on both. */
const MARKS = /[\u0300-\u036f]|\u093c/g;

/** A comma that cannot be a decimal mark, though no space follows it: 九点四,十点二 or "9.4,10.2". */
const LISTING_COMMA = /[^\d ],|,(?=[^\d ])|\d[.点・]\d,/g;

/** A transcript without what carries no meaning: case, accents, digit script, outer punctuation. */
export const plainText = (transcript: string): string =>
  toAsciiDigits(transcript.replace(INVISIBLE, ""))
    .toLowerCase()
    .normalize("NFD")
    .replace(MARKS, "")
    .normalize("NFC")
    .replace(/ı/g, "i")
    .replace(/\u0901/g, "\u0902")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u00b7\u066b]/g, ".")
    .replace(/(\d)['’](?=\d)/g, "$1.")
    .replace(LISTING_COMMA, "$& ")
    .replace(/["'«»‘’“”„「」¡¿]/g, " ")
    .replace(/[;!?、。।]/g, ", ")
    .replace(/\s+/g, " ")
    .replace(/ ,(?= )/g, ",")
    .replace(/[ .,:]+$/, "")
    .trim();
