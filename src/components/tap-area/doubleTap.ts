import type { GestureResponderEvent } from "react-native";

type Touch = { at: number; x: number; y: number };

export const DOUBLE_TAP_MS = 500;
export const DOUBLE_TAP_POINTS = 24;
/** For a control that logs a shot by itself: nobody fires twice this quickly. */
export const BETWEEN_SHOTS_MS = 300;

/** The latest touch, until a control claims it. */
let unclaimed: Touch | undefined;
let counted: (Touch & { target: string }) | undefined;

/**
 * The `onStartShouldSetResponderCapture` of each window's root view. It keeps the touch's own time,
 * since a slow phone may handle a second tap long after it was made.
 */
export const noteTouch = ({ nativeEvent }: GestureResponderEvent): false => {
  unclaimed = { at: nativeEvent.timestamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  return false;
};

/**
 * Whether a control may act on the latest touch. The second half of a double tap may not, unless it
 * finds the same `target` under the finger and comes `restMs` or more after the first. A press from
 * a keyboard or a screen reader has no touch, and always counts.
 */
export const tapCounts = (target: string, restMs = 0): boolean => {
  const touch = unclaimed;
  unclaimed = undefined;
  if (!touch) return true;
  if (
    counted &&
    touch.at - counted.at < (target === counted.target ? restMs : DOUBLE_TAP_MS) &&
    Math.hypot(touch.x - counted.x, touch.y - counted.y) < DOUBLE_TAP_POINTS
  )
    return false;
  counted = { ...touch, target };
  return true;
};
