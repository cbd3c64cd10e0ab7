import type { Locator, Page } from "@playwright/test";
import { accessibilityFaults, cutOffText } from "./support/inspect";
import { button, keyShots, shown, startSession, tap } from "./support/steps";
import { expect, signedInTest as test } from "./support/test";

/** Collects what lands in a live region, which is what a screen reader says unasked. */
const listen = async (page: Page) => {
  await page.evaluate(() => {
    const said: string[] = [];
    Object.assign(window, { said });
    const live = "[role=status], [role=alert], [aria-live]";
    new MutationObserver((changes) => {
      for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
        const region =
          node instanceof Element
            ? (node.closest(live) ?? node.querySelector(live))
            : node.parentElement?.closest(live);
        if (region) said.push(region.textContent!);
      }
    }).observe(document.body, { childList: true, subtree: true });
  });
  return () => page.evaluate<string[]>("said");
};

const use = (control: Locator) => control.press("Enter");

test("a whole session is logged by role and name alone, and each shot is announced once", async ({
  page,
}) => {
  await use(button(page, "New session"));
  await use(page.getByRole("radio", { name: "10", exact: true }));
  await use(button(page, "Start"));
  const said = await listen(page);
  for (const key of ["Decimal point", ...Array(5).fill(["9", "4"]).flat()])
    await use(button(page, key));
  await use(page.getByRole("tab", { name: "Plot" }));
  for (let shot = 0; shot < 5; shot++) {
    await use(button(page, "Plot by numbers"));
    await page.getByRole("slider", { name: "Tenth" }).press("ArrowUp");
    await use(button(page, "Add 10.1 at 12 o'clock"));
  }
  const totals = [9.4, 18.8, 28.2, 37.6, 47, 57.1, 67.2, 77.3, 87.4, 97.5];
  expect(await said()).toEqual([
    "Key the ring first, then the tenth.",
    ...totals.map(
      (total, index) =>
        `Shot ${index + 1}: ${index < 5 ? "9.4" : "10.1, 12 o'clock"}. Total ${total.toFixed(1)}.`,
    ),
  ]);
  await use(button(page, "Finish"));
  await use(button(page, "Finish session"));
  await expect(page.getByRole("heading", { name: "Held" })).toBeVisible();
});

for (const [reducedMotion, moves] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`with motion set to ${reducedMotion}, a rejection ${moves ? "shakes" : "stands still"} and says why`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.reload();
    await startSession(page);
    await page.evaluate(() => {
      const places = new Set<number>();
      Object.assign(window, { places });
      const total = document.querySelector("[data-testid=total]")!;
      const note = () => places.add(total.getBoundingClientRect().x) && requestAnimationFrame(note);
      note();
    });
    await tap(page, "Decimal point");
    await expect(shown(page, "Key the ring first")).toBeVisible();
    await page.waitForTimeout(500);
    await expect.poll(() => page.evaluate("places.size > 1")).toBe(moves);
  });
}

test("the checks on every screen do notice a nameless button and clipped text", async ({
  page,
}) => {
  await startSession(page);
  await keyShots(page, ["10.4"]);
  await page.getByTestId("total").evaluate((total) => {
    total.style.width = "20px";
    total.style.whiteSpace = "nowrap";
    total.after(document.createElement("button"));
  });
  expect((await accessibilityFaults(page)).join()).toContain("button-name");
  expect((await cutOffText(page)).join()).toContain("10.4");
});
