import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Text sizes in points, for the last shot and total, the subtotals, and the series' shots. */
export type FigureSizes = { counter: number; score: number; subtotal: number; shot: number };

const WIDEST = 480;
/** Between these heights, the figures grow from their least to their largest. */
const SHORT = 580;
const TALL = 780;

/** As large as the screen allows. A VT323 character is 0.4 of its size wide. */
export const useFigureSizes = (): FigureSizes => {
  const frame = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const width = Math.min(frame.width, WIDEST) - 16;
  const tallness = Math.min(1, Math.max(0, (frame.height - top - bottom - SHORT) / (TALL - SHORT)));
  return useMemo(() => {
    const size = (least: number, largest: number, widest: number): number =>
      Math.floor(Math.min(least + (largest - least) * tallness, widest));
    return {
      counter: size(32, 40, width / 9),
      // Ten characters, and the clock between them.
      score: size(48, 76, (width - 104) / 4),
      // Six of five characters, a space apart.
      subtotal: size(24, 30, width / 6 / 2.38),
      shot: size(24, 38, width / 5 / 2.1),
    };
  }, [tallness, width]);
};
