import { MONDAY } from "../testing/builders/rangeBuilders";
import { panelRows } from "../testing/builders/panels";
import { foundClub, openFromClub } from "./support/clubSteps";
import { photographPanel, showToCamera } from "./support/panelPhoto";
import {
  button,
  choose,
  field,
  keyShots,
  openTab,
  shown,
  signIn,
  startSession,
  tap,
} from "./support/steps";
import { doubleTap } from "./support/taps";
import { expect, signedInTest, test } from "./support/test";

const gone = (control) => () => control.waitFor({ state: "hidden" });
/** Double-taps a button that its first tap takes away. */
const leaveBy = (page, name) => doubleTap(button(page, name), gone(button(page, name)));

signedInTest("on the keypad, only keys that stay put count twice", async ({ page }) => {
  await tap(page, "New session");
  await leaveBy(page, "Start");
  await doubleTap(button(page, "9"));
  await expect(page.getByTestId("total")).toHaveText("9.9");

  await tap(page, "9");
  await tap(page, "Finish");
  await leaveBy(page, "Cancel");
  await expect(page.getByTestId("total")).toHaveText("9.9");
  await tap(page, "4");
  await expect(page.getByTestId("total")).toHaveText("19.3");

  await tap(page, "Finish");
  await leaveBy(page, "Finish session");
  await expect(shown(page, "Not enough comparable sessions")).toBeVisible();
});

signedInTest("a double tap never presses a key of Corrections", async ({ page }) => {
  await tap(page, "New session");
  await choose(page, "Pistol");
  await leaveBy(page, "Start");
  await keyShots(page, ["9", "9"]);
  await tap(page, /^Correct a shot/);
  await doubleTap(button(page, "Add shot"));
  await expect(button(page, "Cancel")).toBeVisible();
  await tap(page, "Back");
  await expect(page.getByTestId("total")).toHaveText("18-0x");
});

signedInTest("in Plot, a double tap logs one shot", async ({ page }) => {
  await startSession(page);
  await openTab(page, "Plot");
  await doubleTap(page.getByTestId("face"));
  await expect(page.getByTestId("total")).toHaveText("10.9");
  await doubleTap(page.getByRole("radio", { name: "10.5" }));
  await expect(page.getByTestId("total")).toHaveText("10.5");
  await tap(page, "Undo");
  await doubleTap(button(page, "Miss"));
  await tap(page, "Undo");
  await expect(page.getByTestId("last")).toHaveText(/^10\.9/);

  await tap(page, "Plot by numbers");
  await leaveBy(page, "Close");
  await expect(page.getByTestId("total")).toHaveText("10.9");
  await tap(page, "Plot by numbers");
  await leaveBy(page, /^Add/);
  await expect(page.getByTestId("total")).toHaveText(/^2[01]\.\d$/);
  await tap(page, "Undo");
  await expect(page.getByTestId("total")).toHaveText("10.9");
});

signedInTest(
  "a goal's Save, the simulator's Start and Scan's Confirm act once",
  async ({ page }) => {
    await tap(page, "Goals");
    await tap(page, "New goal");
    await field(page, "Target, at least").fill("620,5");
    await leaveBy(page, "Save");
    await expect(button(page, /^620\.5 in 60 shots/)).toBeVisible();
    await tap(page, "Back");

    await showToCamera(
      page,
      await photographPanel(page, panelRows([104, 98, 86, 109, 100, 93, 101, 89, 105, 99])),
    );
    await openTab(page, "Settings");
    await page.getByRole("switch", { name: /^Scan/ }).tap();
    await openTab(page, "Log");
    await startSession(page);
    await openTab(page, "Scan");
    await tap(page, "Allow camera");
    await page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
    await tap(page, "Read screen");
    await button(page, "Confirm").waitFor({ timeout: 60_000 });
    await leaveBy(page, "Confirm");
    await expect(page.getByTestId("total")).toHaveText("98.4");
    await expect(button(page, "Read screen")).toBeEnabled();
    await expect(shown(page, /camera|Could not read/i)).toBeHidden();
    await tap(page, "Back");

    await tap(page, "Simulator");
    await leaveBy(page, "Start");
    await expect(button(page, "Pause")).toBeVisible();
  },
);

test("Done does not seed, and Delete removes one row of the timetable", async ({
  page,
  backend,
}) => {
  const { owner } = await foundClub(backend, ["Entrant"]);
  const hours = [1, 2, 3].map((weekday) => ({ weekday, opens: "17:00", closes: "22:00" }));
  await owner.api.saveTimetable({ body: { hours, closedDates: [] } });
  await signIn(page, backend, owner.email);
  await openFromClub(page, "Timetable");
  await leaveBy(page, /^Delete.*Monday/);
  await expect(button(page, /^Delete/)).toHaveCount(2);
  await tap(page, "Back");

  await tap(page, "Competitions");
  await tap(page, "Add competition");
  await field(page, "Name").fill("Cup");
  await field(page, "Date").fill(MONDAY);
  await tap(page, "Save");
  await tap(page, "Register entrants");
  await page.getByRole("checkbox", { name: "Entrant" }).tap();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(1);
  await leaveBy(page, "Done");
  await expect(shown(page, "Status: Draft")).toBeVisible();
});
