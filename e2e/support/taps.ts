import { setTimeout as sleep } from "node:timers/promises";
import type { Locator, Page } from "@playwright/test";
import { DOUBLE_TAP_MS } from "../../src/components/tap-area/doubleTap";

/**
 * Makes sure that the next touch is not the second half of a double tap. In place of waiting, the
 * page stamps the start of each later touch or click that much later.
 */
export const unhurried = (page: Page) =>
  page
    .evaluate((pause) => {
      const own = window as { pausedMs?: number };
      if (own.pausedMs === undefined)
        for (const type of ["touchstart", "mousedown"])
          addEventListener(
            type,
            (event) =>
              Object.defineProperty(event, "timeStamp", { value: event.timeStamp + own.pausedMs! }),
            true,
          );
      own.pausedMs = (own.pausedMs ?? 0) + pause;
    }, DOUBLE_TAP_MS)
    // A page that is being replaced leaves no touch behind.
    .catch(() => {});

let paced = false;

/** A test taps faster than a hand, so each locator's `tap` and `click` is made unhurried. */
export const paceTaps = (page: Page) => {
  const locators = Object.getPrototypeOf(page.locator("body"));
  for (const action of paced ? [] : ["tap", "click"]) {
    const act = locators[action];
    locators[action] = async function (this: Locator, options) {
      await unhurried(this.page());
      await act.call(this, options);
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
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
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
  // Whatever the second tap would do has then been done.
  await sleep(300);
};
