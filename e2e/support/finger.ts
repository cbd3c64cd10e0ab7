import type { Page } from "@playwright/test";
import { unhurried } from "./taps";

/** One finger on the page, placed and dragged in points. */
export const fingerOn = async (page: Page) => {
  const devtools = await page.context().newCDPSession(page);
  let point = { x: 0, y: 0 };
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    /** A `hurried` touch may be the second half of a double tap. */
    down: async (x: number, y: number, hurried = false) => {
      point = { x, y };
      if (!hurried) await unhurried(page);
      await send("touchStart", [point]);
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
