import { MAX_TENTHS } from "../../validation/records/session";
import { wholeRings } from "../shots/scoring";

/** The most that a number of shots can score, in tenths. */
export const highestScore = (shots: number, decimal: boolean): number =>
  shots * (decimal ? MAX_TENTHS : wholeRings(MAX_TENTHS));
