import { openLine } from "../../scripts/voice/openLine";
import { bearingOf } from "../../src/rules/shots/bearing";

/** The real conversation and logbook, in English with decimal scoring unless told otherwise. */
export const talkingTo = ({ language = "en", decimal = true, shots = [], room = 60 }: any = {}) => {
  const line = openLine({ language, decimal }, room);
  shots.forEach((score) => line.key([score * 10]));
  const stored = () =>
    line.shots().map(({ tenths, innerTen, position }) => ({
      tenths,
      innerTen: innerTen && !decimal,
      bearing: position ? (Math.round(bearingOf(position) / 15) * 15) % 360 : undefined,
    }));
  return { ...line, stored };
};

/** "10.4@60 X 9": scores, each with its bearing if it has one. */
export const written = (shots) =>
  shots
    .map(
      ({ tenths, innerTen, bearing }) =>
        `${innerTen ? "X" : tenths / 10}${bearing === undefined ? "" : `@${bearing}`}`,
    )
    .join(" ");
