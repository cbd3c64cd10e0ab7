import { realSession } from "./support/checkData";
import { fingerOn } from "./support/finger";
import {
  button,
  finishSession,
  keyShots,
  openTab,
  shown,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { unhurried } from "./support/taps";
import { expect, signedInTest as test } from "./support/test";

const centreOf = async (page, name: string) => {
  const { x, y, width, height } = (await button(page, name).boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
};
const degrees = (x: number, y: number) => (Math.atan2(x, y) * 180) / Math.PI;

test("a real rifle match goes in with its directions in 120 touches, and reaches the server", async ({
  page,
  user,
}) => {
  test.skip(!process.env.CHECK_DATA, "needs CHECK_DATA");
  const rows = realSession("rifle-616.4");
  await startSession(page, "Match");
  const finger = await fingerOn(page);
  const keys = [];
  for (let key = 0; key <= 10; key++) keys.push(await centreOf(page, String(key)));
  await unhurried(page);
  await page.evaluate("touches = 0; addEventListener('touchstart', () => touches++, true)");

  for (const [index, { score, x_mm, y_mm }] of rows.entries()) {
    const [ring, tenth] = score.split(".").map((key) => keys[key]);
    await finger.down(ring[0], ring[1], true);
    await finger.lift();
    await finger.down(tenth[0], tenth[1], true);
    // A thumb's slide is bent: it sets off 40 degrees wide, and ends up to 10 degrees off.
    const aim = Math.atan2(Number(x_mm), Number(y_mm)) + 0.17 * Math.sin(index);
    for (const bend of [0.7, -0.7])
      await finger.drag(22 * Math.sin(aim + bend), -22 * Math.cos(aim + bend));
    await finger.lift();
    if (index === 36) await snap(page, "entry-match");
  }
  await expect(page.getByTestId("total")).toHaveText("616.4");
  expect(await page.evaluate("touches")).toBe(120);
  for (const [index, total] of ["102.3", "103.4", "102.9", "101.0", "102.4", "104.4"].entries())
    await expect(page.getByRole("switch").nth(index)).toHaveAccessibleName(
      `Series ${index + 1} alone: ${total}`,
    );
  const lastSeries = rows.slice(50).map(({ score }) => score);
  await expect(button(page, /^Correct a shot/)).toHaveAccessibleName(
    `Correct a shot. This series: ${lastSeries.join(" ")}`,
  );
  await expect(page.getByRole("heading")).toHaveAccessibleName("Shots 60/60");

  await finishSession(page);
  await expect(shown(page, "616.4")).toBeVisible();
  const listed = async () => (await user.api.listSessions({ query: {} })).items;
  await expect.poll(listed).toHaveLength(1);
  const { shots } = await user.api.getSession({ params: { id: (await listed())[0].id } });
  expect(shots).toHaveLength(60);
  for (const [index, shot] of shots.entries()) {
    const { score, x_mm, y_mm } = rows[index];
    const off = degrees(shot.position!.x, shot.position!.y) - degrees(Number(x_mm), Number(y_mm));
    expect(shot).toMatchObject({ tenths: Math.round(10 * Number(score)), estimated: true });
    expect(Math.abs(((off + 540) % 360) - 180)).toBeLessThan(20);
  }
});

test("a slide shows its hour and survives a kill; a smear, a mouse and Enter each press once", async ({
  page,
}) => {
  await startSession(page, "Pistol");
  const finger = await fingerOn(page);
  await finger.down(...(await centreOf(page, "9")));
  await finger.drag(-60, 100);
  await expect(page.getByTestId("prompt")).toHaveText("7 o'clock");
  await snap(page, "entry-sliding");
  await finger.lift();
  await page.reload();
  await expect(page.getByTestId("status")).toContainText("6.2 left, 10.3 low");

  await finger.down(...(await centreOf(page, "8")));
  await finger.drag(18, 0);
  await finger.lift();
  await button(page, "7").click();
  await button(page, "6").press("Enter");
  await expect(page.getByTestId("total")).toHaveText("30-0x");
  await expect(page.getByTestId("status")).not.toContainText("left");

  await tap(page, /^Give the last shot a direction/);
  await snap(page, "entry-direction");
  await tap(page, "3 o'clock");
  await expect(button(page, "3 o'clock")).toBeHidden();
});

test("the first tap after a flick counts", async ({ page }) => {
  await startSession(page, "Pistol");
  const finger = await fingerOn(page);
  await finger.down(...(await centreOf(page, "9")));
  await finger.drag(0, -36);
  await finger.lift();
  await expect(page.getByTestId("counter")).toHaveText("1/60");
  await tap(page, "Undo");
  await expect(page.getByTestId("counter")).toHaveText("0/60");
});

test("on the smallest phone every control has 48 pt, and Undo stays put", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startSession(page);
  await keyShots(page, ["10.4", "9.8"]);
  const undo = await button(page, "Undo").boundingBox();
  for (const mode of ["Keypad", "Plot", "Voice"]) {
    await openTab(page, mode);
    await expect.poll(() => button(page, "Undo").boundingBox()).toEqual(undo);
    for (const control of await page
      .locator("button, [role=tab], [role=switch]")
      .filter({ visible: true })
      .all()) {
      const { x, y, width, height } = (await control.boundingBox())!;
      expect(
        Math.min(width, height) >= 48 && x >= 0 && x + width <= 320 && y + height <= 568,
        `${mode}: ${await control.getAttribute("aria-label")}`,
      ).toBe(true);
    }
  }
});
