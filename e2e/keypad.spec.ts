import { button, choose, field, keyShots, shown, snap, startSession, tap } from "./support/steps";
import { readStorage } from "./support/storeSessions";
import { expect, signedInTest as test } from "./support/test";

const total = (page) => page.getByTestId("total");

test("acceptance 2", async ({ page }) => {
  await startSession(page, "Decimal");
  await keyShots(page, ["9.4"]);
  for (const key of ["1", "1", "Decimal point", "0"]) await tap(page, key);
  await expect(shown(page, /the highest score is 10\.9/)).toBeVisible();
  await expect(total(page)).toHaveText("9.4");
  await expect(page.getByTestId("pending")).toBeHidden();
  await snap(page, "entry-rejected");
});

test("sixty shots of 10.1 survive a kill and total 606.0, and the last can be undone", async ({
  page,
  backend,
}) => {
  await startSession(page);
  await keyShots(page, Array(37).fill("10.1"));
  await expect(total(page)).toHaveText("373.7");
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(backend.url);
  await expect(reopened.getByTestId("counter")).toHaveText("37/60");
  await tap(reopened, "Back");
  await snap(reopened, "log-running");
  await tap(reopened, "Continue");

  await keyShots(reopened, Array(24).fill("10.1"));
  await expect(shown(reopened, /more than the planned shots/)).toBeVisible();
  await expect(total(reopened)).toHaveText("606.0");
  await tap(reopened, "Undo");
  await expect(total(reopened)).toHaveText("595.9");
  await keyShots(reopened, ["10.1"]);
  await snap(reopened, "entry-full");

  await tap(reopened, "Finish");
  await choose(reopened, "4");
  await field(reopened, "Note (optional)").fill("Calm");
  await reopened.reload();
  await expect(field(reopened, "Note (optional)")).toHaveValue("Calm");
  await expect(reopened.getByRole("radio", { name: "4" })).toBeChecked();
  await snap(reopened, "debrief");
  await tap(reopened, "Back");
  await expect(total(reopened)).toHaveText("606.0");
});

test("presses inside one frame all count, and Start and Finish act once", async ({ page }) => {
  const inOneFrame = async (...names: string[]) => {
    const controls = await Promise.all(names.map((name) => button(page, name).elementHandle()));
    await page.evaluate(
      (elements) => elements.forEach((element) => (element as HTMLElement).click()),
      controls,
    );
  };
  await tap(page, "New session");
  await inOneFrame("Start", "Start");
  await inOneFrame("10", "4", "9", "9");
  await expect(total(page)).toHaveText("20.3");
  await inOneFrame("Finish", "Finish");
  await inOneFrame("Finish session", "Finish session");
  await expect(shown(page, "20.3")).toBeVisible();
  await tap(page, "Back");
  await expect(button(page, "New session")).toBeVisible();
  expect(
    Object.keys(await readStorage(page)).filter((key) => key.includes("/session/")),
  ).toHaveLength(1);
});

test("choosing an earlier start brings its date and time into view", async ({ page }) => {
  await tap(page, "New session");
  await choose(page, "Earlier");
  await expect(field(page, "Time")).toBeInViewport({ ratio: 1 });
});

test("a shot is corrected on the same keypad, and 11.0 is rejected there too", async ({ page }) => {
  await startSession(page);
  await page.getByRole("switch", { name: "Sighters" }).tap();
  await keyShots(page, ["8.1", "9.6"]);
  await snap(page, "entry-sighters");
  await page.getByRole("switch", { name: "Sighters" }).tap();
  await keyShots(page, [...Array(11).fill("10.0"), "9.4"]);
  await tap(page, /^Correct a shot/);
  await snap(page, "corrections");
  await tap(page, "Shot 12: 9.4");
  await snap(page, "corrections-editing");
  for (const key of ["1", "1", "0"]) await tap(page, key);
  await expect(shown(page, /the highest score is 10\.9/)).toBeVisible();
  await keyShots(page, ["10.4"]);
  // One tap, while the message still shows.
  await page.touchscreen.tap(28, 28);
  await expect(total(page)).toHaveText("120.4");
});

test("a hardware keyboard logs shots, with either decimal mark", async ({ page }) => {
  await startSession(page);
  await page.keyboard.type("10.4 9,8 104");
  await expect(total(page)).toHaveText("30.6");
  await page.keyboard.press("Backspace");
  await expect(total(page)).toHaveText("20.2");
});

test("in whole rings, a typed 10 is one shot and a typed tenth is none", async ({ page }) => {
  await startSession(page, "Pistol");
  await page.keyboard.type("10 x 9.4");
  await expect(shown(page, /the tenth is left out/)).toBeVisible();
  await expect(total(page)).toHaveText("29-1x");
});

test("two tabs add to one session without overwriting each other, or keeping a stale ring", async ({
  page,
  backend,
}) => {
  await startSession(page, "Pistol", "Decimal");
  await tap(page, "9");
  const other = await page.context().newPage();
  await other.goto(backend.url);
  for (const name of ["Session", "Edit session"]) await tap(other, name);
  await choose(other, "Whole rings");
  await tap(other, "Save");
  await expect(shown(page, /^The 9 was not logged/)).toBeVisible();
  await expect(page.getByTestId("pending")).toBeHidden();
  await button(other, "Edit session").waitFor();
  await tap(other, "Back");
  await keyShots(other, ["X"]);
  await expect(total(page)).toHaveText("10-1x");
  await keyShots(page, ["9"]);
  await expect(total(other)).toHaveText("19-1x");
});

test("a write that fails is shown, and the shot is not", async ({ page }) => {
  await startSession(page, "Pistol");
  await keyShots(page, ["9"]);
  await readStorage(page);
  // As on a full disk, which fails a transaction after its writes were accepted.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value) {
      const request = put.call(this, value);
      request.addEventListener("success", () => this.transaction.abort());
      return request;
    };
  });
  await keyShots(page, ["8"]);
  await expect(shown(page, /Not saved: storage is full/)).toBeVisible();
  await expect(total(page)).toHaveText("9-0x");
});
