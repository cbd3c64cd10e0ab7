import { z } from "zod";
import { readTypedNumber } from "../../utils/typedNumbers";

type Range = {
  places: number;
  /** The bounds, counted in the smallest unit. */
  min: number;
  max: number;
  /** The code of the message that states the bounds. */
  outOfRange: string;
};

/** A form's text field that gives an exact count of the number's smallest unit. */
export const typedNumberSchema = ({
  places,
  min,
  max,
  outOfRange,
}: Range): z.ZodType<number, string> =>
  z.string().transform((typed, context) => {
    const value = readTypedNumber(typed, places);
    if (typeof value === "number" && value >= min && value <= max) return value;
    context.addIssue(typeof value === "number" ? outOfRange : value);
    return z.NEVER;
  });
