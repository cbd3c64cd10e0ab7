import type { Page } from "@playwright/test";
import { type PlotView, spanOf } from "../../src/rules/shots/plot";
import type { Discipline } from "../../src/validation/basics";
import { touched, unhurried } from "./taps";

/** One finger on the target face, placed in millimetres and dragged in points. */
export const fingerOnFace = async (page: Page, discipline: Discipline, view: PlotView) => {
  const box = (await page.getByTestId("face").boundingBox())!;
  const pointsPerMillimetre = box.width / 2 / (spanOf(discipline, view) / 100);
  const devtools = await page.context().newCDPSession(page);
  let point = { x: 0, y: 0 };
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const finger = {
    down: async (x: number, y: number) => {
      point = {
        x: box.x + box.width / 2 + x * pointsPerMillimetre,
        y: box.y + box.height / 2 - y * pointsPerMillimetre,
      };
      await unhurried(page, point.x, point.y);
      await send("touchStart", [point]);
      touched(page, point.x, point.y);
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
    tap: async (x: number, y: number) => {
      await finger.down(x, y);
      await finger.lift();
    },
  };
  return finger;
};
