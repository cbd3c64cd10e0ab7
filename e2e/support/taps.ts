import { setTimeout as sleep } from "node:timers/promises";
import type { Locator, Page } from "@playwright/test";
import { DOUBLE_TAP_MS, DOUBLE_TAP_POINTS } from "../../src/components/tap-area/doubleTap";

const latest = new WeakMap<Page, { x: number; y: number; at: number }>();

export const touched = (page: Page, x: number, y: number) =>
  void latest.set(page, { x, y, at: performance.now() });

/** Waits until a touch here is not the second half of a double tap. */
export const unhurried = async (page: Page, x: number, y: number) => {
  const last = latest.get(page);
  if (last && Math.hypot(x - last.x, y - last.y) < 2 * DOUBLE_TAP_POINTS)
    await sleep(Math.max(0, last.at + DOUBLE_TAP_MS - performance.now()));
};

const centreOf = async (control: Locator) => {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
};

let paced = false;

/** A test taps faster than a hand, so each locator's `tap` and `click` is made to wait its turn. */
export const paceTaps = (page: Page) => {
  const locators = Object.getPrototypeOf(page.locator("body"));
  for (const action of paced ? [] : ["tap", "click"]) {
    const act = locators[action];
    locators[action] = async function (this: Locator, options) {
      await act.call(this, { ...options, trial: true });
      const centre = await centreOf(this);
      await unhurried(this.page(), ...centre);
      await act.call(this, options);
      touched(this.page(), ...centre);
    };
  }
  paced = true;
  return page;
};

/**
 * Two taps on one spot, stamped 200 ms apart however slow the machine. The second is sent once
 * `changed` has passed, so that it does meet whatever the first one brought.
 */
export const doubleTap = async (
  control: Locator,
  changed: () => Promise<unknown> = () => sleep(200),
) => {
  const page = control.page();
  await control.tap({ trial: true });
  const [x, y] = await centreOf(control);
  await unhurried(page, x, y);
  const devtools = await page.context().newCDPSession(page);
  const tapAt = async (ms: number) => {
    const timestamp = ms / 1000;
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x, y }],
      timestamp,
    });
    await devtools.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
      timestamp,
    });
  };
  const first = Date.now();
  await tapAt(first);
  await Promise.all([changed(), sleep(200)]);
  await tapAt(first + 200);
  touched(page, x, y);
  // Whatever the second tap would do has then been done.
  await sleep(300);
};
