import type { Page } from "@playwright/test";
import { touched, unhurried } from "./taps";

/** One finger on the page, placed and dragged in points. */
export const fingerOn = async (page: Page) => {
  const devtools = await page.context().newCDPSession(page);
  let point = { x: 0, y: 0 };
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    /** A `hurried` touch does not wait for a double tap's time to pass. */
    down: async (x: number, y: number, hurried = false) => {
      point = { x, y };
      if (!hurried) await unhurried(page, x, y);
      await send("touchStart", [point]);
      touched(page, x, y);
    },
    drag: (x: number, y: number) =>
      send("touchMove", [(point = { x: point.x + x, y: point.y + y })]),
    addSecond: () =>
      send("touchStart", [
        { ...point, id: 0 },
        { x: point.x + 40, y: point.y, id: 1 },
      ]),
    lift: () => send("touchEnd", []),
    cancel: () => send("touchCancel", []),
  };
};
