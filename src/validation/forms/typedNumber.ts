import { z } from "zod";
import { readTypedNumber, withoutEuros } from "../../utils/typedNumbers";
import { typedText } from "../basics";

type Range = {
  places: number;
  /** The bounds, counted in the smallest unit. */
  min: number;
  max: number;
  /** The code of the message that states the bounds. */
  outOfRange: string;
  /** An amount of money, which may be typed with its sign. */
  euros?: boolean;
};

/** A form's text field that gives an exact count of the number's smallest unit. */
export const typedNumberSchema = ({
  places,
  min,
  max,
  outOfRange,
  euros,
}: Range): z.ZodType<number, string> =>
  typedText("number").transform((typed, context) => {
    const value = readTypedNumber(euros ? withoutEuros(typed) : typed, places);
    if (typeof value === "number" && value >= min && value <= max) return value;
    context.addIssue(typeof value === "number" ? outOfRange : value);
    return z.NEVER;
  });
