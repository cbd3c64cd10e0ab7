import type { Page } from "@playwright/test";
import { type PlotView, spanOf } from "../../src/rules/shots/plot";
import type { Discipline } from "../../src/validation/basics";
import { fingerOn } from "./finger";

/** One finger on the target face, placed in millimetres and dragged in points. */
export const fingerOnFace = async (page: Page, discipline: Discipline, view: PlotView) => {
  const box = (await page.getByTestId("face").boundingBox())!;
  const pointsPerMillimetre = box.width / 2 / (spanOf(discipline, view) / 100);
  const finger = await fingerOn(page);
  const down = (x: number, y: number) =>
    finger.down(
      box.x + box.width / 2 + x * pointsPerMillimetre,
      box.y + box.height / 2 - y * pointsPerMillimetre,
    );
  const tap = async (x: number, y: number) => {
    await down(x, y);
    await finger.lift();
  };
  return { ...finger, down, tap };
};
