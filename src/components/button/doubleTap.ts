import type { GestureResponderEvent } from "react-native";

type Tap = { at: number; x: number; y: number };

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_POINTS = 24;

let latest: Tap | undefined;
let previous: Tap | undefined;

export const latestTap = (): Tap | undefined => latest;

/** Remembers where a press landed. One from a keyboard or a screen reader has no place. */
export const noteTap = (event?: GestureResponderEvent): void => {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  previous = latest;
  latest = x && y ? { at: performance.now(), x, y } : undefined;
};

/** Whether the latest tap was only the second half of a double tap that began with `first`. */
export const repeats = (first: Tap | undefined): boolean =>
  first !== undefined &&
  first === previous &&
  latest !== undefined &&
  latest.at - first.at < DOUBLE_TAP_MS &&
  Math.hypot(latest.x - first.x, latest.y - first.y) < DOUBLE_TAP_POINTS;
