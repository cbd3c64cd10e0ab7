import type { TFunction } from "i18next";
import type { Format } from "../../../i18n/format";
import type { Position } from "../../../validation/records/session";
import { wordCentre } from "../../shot-group/wordCentre";

/** The read never says "your", so the athlete and their coaches share its words. */
export type Reader = { t: TFunction; format: Format };

/** A longer list is folded. */
export const LONGEST_LIST = 10;

/** "3, 8 and 12", or the first `most` "and 4 more". */
export const wordList = (
  { t }: Reader,
  items: readonly (string | number)[],
  most = LONGEST_LIST,
): string => {
  const joined = (count: number): string => items.slice(0, count).join(t("read.list.separator"));
  if (items.length > most + 1)
    return t("read.list.more", { list: joined(most), number: items.length - most });
  return items.length === 1
    ? joined(1)
    : t("read.list.and", { list: joined(items.length - 1), last: items.at(-1) });
};

export const wordMillimetres = ({ t, format }: Reader, hundredths: number): string =>
  t("read.group.millimetres", { distance: format.number(hundredths / 100, 1) });

/** "1.9 mm right, 1.4 mm high" for a place, and "1.4 mm up" for a move. */
export const wordOffset = (reader: Reader, offset: Position, ways?: "read.moves"): string =>
  wordCentre(reader.t, reader.format, offset, (length) => wordMillimetres(reader, length), ways);

/** Sentences one after another. Not every script puts a space between them. */
export const wordInTurn = ({ t }: Reader, sentences: (string | false | null)[]): string =>
  sentences
    .flatMap((sentence) => sentence || [])
    .reduce((first, second) => t("read.list.sentences", { first, second }));
