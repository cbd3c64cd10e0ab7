import { MAX_TENTHS } from "../../validation/session";
import { wholeRings } from "../scoring";

/** The most that a number of shots can score, in tenths. */
export const highestScore = (shots: number, decimal: boolean): number =>
  shots * (decimal ? MAX_TENTHS : wholeRings(MAX_TENTHS));
