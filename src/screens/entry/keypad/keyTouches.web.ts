import type { DOMAttributes, PointerEvent } from "react";
import type { Point } from "../../../rules/shots/bearing";
import type { KeyTouch } from "./keyTouches";

const pointOf = ({ pageX, pageY }: PointerEvent): Point => ({ x: pageX, y: pageY });

/** Pointer events cover a mouse as well as each finger. */
export const keyTouches = ({ land, slide, lift, cancel }: KeyTouch): DOMAttributes<Element> => ({
  onPointerDown: (event) => {
    if (event.button !== 0 || event.ctrlKey) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    land(event.pointerId, pointOf(event), false);
  },
  onPointerMove: (event) => slide(event.pointerId, pointOf(event)),
  onPointerUp: (event) => lift(event.pointerId, pointOf(event)),
  onPointerCancel: (event) => cancel(event.pointerId),
});
