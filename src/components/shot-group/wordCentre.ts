import type { TFunction } from "i18next";
import type { Format } from "../../i18n/format";
import type { Position } from "../../validation/records/session";

/** In hundredths of a millimetre: anything less would read as 0.0. */
const LEAST = 5;

/** Where a group's centre lies, in millimetres and as sights are moved: "1.9 right, 1.4 high". */
export const wordCentre = (
  t: TFunction,
  format: Format,
  { x, y }: Position,
  wordLength = (hundredths: number): string => format.number(hundredths / 100, 1),
  ways: "plot.offset" | "read.moves" = "plot.offset",
): string => {
  const word = (hundredths: number, way: "left" | "right" | "high" | "low"): string =>
    Math.abs(hundredths) < LEAST
      ? ""
      : t(`${ways}.${way}`, { distance: wordLength(Math.abs(hundredths)) });
  const across = word(x, x < 0 ? "left" : "right");
  const upright = word(y, y < 0 ? "low" : "high");
  if (across && upright) return t("plot.offset.both", { across, upright });
  return across || upright || t("plot.offset.none");
};
