import type { GestureResponderEvent, ViewProps } from "react-native";
import type { Point } from "../../../rules/shots/bearing";

export type KeyTouch = {
  /** An `astray` finger was reported to this key, and may have landed anywhere. */
  land(id: number, at: Point, astray: boolean): void;
  slide(id: number, to: Point): void;
  lift(id: number, at: Point): void;
  cancel(id: number): void;
};

// Android reports every finger to the view that the first one landed on.
const forEachFinger =
  (tell: KeyTouch["land"]) =>
  ({ nativeEvent: { changedTouches, touches } }: GestureResponderEvent): void =>
    changedTouches.forEach(({ identifier, pageX, pageY }) =>
      tell(Number(identifier), { x: pageX, y: pageY }, touches.length > 1),
    );

/** The responder follows one finger only, so it just keeps other controls out of the gesture. */
export const keyTouches = ({ land, slide, lift, cancel }: KeyTouch): ViewProps => ({
  onStartShouldSetResponder: () => true,
  onResponderTerminationRequest: () => false,
  onTouchStart: forEachFinger(land),
  onTouchMove: forEachFinger(slide),
  onTouchEnd: forEachFinger(lift),
  onTouchCancel: forEachFinger(cancel),
});
