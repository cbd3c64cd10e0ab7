import { realSession } from "./support/checkData";
import { fingerOnFace } from "./support/face";
import {
  button,
  choose,
  finishSession,
  openTab,
  shown,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { expect, signedInTest as test } from "./support/test";

const showView = async (page, name) => {
  await tap(page, /^Zoom/);
  await choose(page, name);
};

test("a real pistol match goes in by plot and reads 564-17x with the snatch flag", async ({
  page,
}) => {
  test.skip(!process.env.CHECK_DATA, "needs CHECK_DATA");
  await startSession(page, "Pistol", "Match");
  await openTab(page, "Plot");
  const finger = await fingerOnFace(page, "pistol", "seven");
  for (const [index, { x_mm, y_mm }] of realSession("pistol-564").entries()) {
    await finger.tap(Number(x_mm), Number(y_mm));
    await expect(page.getByTestId("counter")).toHaveText(`${index + 1}/60`);
  }
  await expect(page.getByTestId("total")).toHaveText("564-17x");
  await snap(page, "plot-pistol");
  await finishSession(page);
  await expect(shown(page, "564-17x")).toBeVisible();
  await expect(shown(page, /snatch/i)).toBeVisible();
});

test("holding shows the loupe, dragging is geared, and a cancelled touch or a pinch stores nothing", async ({
  page,
}) => {
  await startSession(page);
  await openTab(page, "Plot");
  await snap(page, "plot-empty");
  const finger = await fingerOnFace(page, "rifle", "seven");
  const loupe = page.getByTestId("loupe");

  await finger.down(1.37, 0);
  await expect(loupe).toContainText("10.4*3 o'clock");
  await finger.drag(18, 0);
  await finger.drag(18, 0);
  await expect(loupe).toContainText("10.1");
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/loupe-360.png` });
  // The slip of a lifting finger would cross into 10.0.
  await page.waitForTimeout(150);
  await finger.drag(6.5, 0);
  await finger.lift();
  await expect(page.getByTestId("last")).toHaveText("10.1");
  await expect(loupe).toBeHidden();

  await finger.down(0, 5);
  await finger.drag(0, 30);
  await expect(loupe).toBeVisible();
  await finger.cancel();
  await expect(loupe).toBeHidden();
  await finger.down(0, 5);
  await finger.cancel();
  await finger.down(0, 5);
  await finger.addSecond();
  await finger.lift();
  await expect(page.getByTestId("total")).toHaveText("10.1");

  await finger.down(0, -3.1);
  await expect(loupe).toContainText("9.7");
  await finger.lift();
  await expect(page.getByTestId("total")).toHaveText("19.8");
  await choose(page, "9.9");
  await expect(page.getByTestId("total")).toHaveText("20.0");

  // A lift straight after crossing a line stores what the loupe then shows.
  await finger.down(-1.37, 0);
  await finger.drag(-12, 0);
  await finger.lift();
  await expect(page.getByTestId("last")).toHaveText("10.3*");
  await snap(page, "plot-rifle");
});

test("a shot can be plotted by numbers alone, and the view is remembered", async ({ page }) => {
  await startSession(page);
  await openTab(page, "Plot");
  await showView(page, "Whole face");
  await tap(page, "Plot by numbers");
  await page.getByRole("slider", { name: "Ring" }).press("ArrowDown");
  await tap(page, "Increase: Tenth");
  await tap(page, "Decrease: O'clock");
  await snap(page, "plot-by-numbers");
  await tap(page, "Add 9.1 at 11 o'clock");
  await page.reload();
  await expect(
    page.getByRole("img", { name: "Target face. Last shot 9.1 at 11 o'clock." }),
  ).toBeVisible();
  await expect(button(page, "Zoom: Whole face")).toBeVisible();
  await snap(page, "plot-whole");
});

test("the exact score goes to the stored last shot, also before the face is drawn again", async ({
  page,
}) => {
  await startSession(page);
  await openTab(page, "Plot");
  await (await fingerOnFace(page, "rifle", "seven")).tap(0, -3.1);
  await expect(page.getByTestId("total")).toHaveText("9.7");
  await page.getByRole("radio", { name: "9.8" }).evaluate((higher: HTMLElement) => {
    higher.click();
    higher.click();
  });
  await expect(page.getByTestId("total")).toHaveText("9.9");
});
