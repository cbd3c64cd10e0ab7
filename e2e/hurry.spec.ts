import type { Page } from "@playwright/test";
import { type Line, shootInAHurry } from "../testing/drivers/hurriedHand";
import { button, openTab, startSession, tap } from "./support/steps";
import { unhurried } from "./support/taps";
import { expect, signedInTest as test } from "./support/test";

/** Counts the messages that come up. Each refusal and each caution is one. */
const countMessages = () => {
  const counter = Object.assign(window, { messages: 0 });
  let before: string | undefined;
  new MutationObserver(() => {
    const text = document.querySelector("[role=alert]")?.textContent;
    if (text && text !== before) counter.messages += 1;
    before = text;
  }).observe(document, { childList: true, characterData: true, subtree: true });
};

/** Shot entry under two thumbs. The page's date runs ahead in place of waiting. */
const lineOn = async (page: Page): Promise<Line> => {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  const thumbs = new Map<number, { id: number; x: number; y: number }>();
  const boxes = {};
  let time = await page.evaluate(() => Date.now());
  await page.evaluate(countMessages);
  const atTheKeys = async () => {
    await button(page, "10").tap({ trial: true });
    await unhurried(page);
  };
  return {
    down: async (id, key) => {
      const box = (boxes[key] ??= await button(
        page,
        key === "." ? "Decimal point" : key,
      ).boundingBox());
      thumbs.set(id, { id, x: box.x + 20 + 40 * id, y: box.y + box.height / 2 });
      await send("touchStart", [...thumbs.values()]);
    },
    up: async (id, slide) => {
      const thumb = thumbs.get(id)!;
      thumb.x += slide;
      if (slide) await send("touchMove", [...thumbs.values()]);
      thumbs.delete(id);
      await send("touchEnd", [thumb]);
    },
    undo: () => tap(page, "Undo"),
    wait: (ms) => page.evaluate(`Date.now = () => ${(time += ms)}`),
    kill: async () => {
      await page.reload();
      await page.evaluate(`Date.now = () => ${time}`);
      await page.evaluate(countMessages);
      await atTheKeys();
    },
    change: async (change, yes) => {
      const asks = await page.getByTestId("pending").isVisible();
      const role = ({ Sighters: "switch", Plot: "tab" } as const)[change] ?? "button";
      await page.getByRole(role, { name: change, exact: true }).tap();
      if (asks) await page.getByRole("dialog").getByRole("button").nth(Number(yes)).tap();
      if (change === "Finish") return tap(page, "Finish session");
      if (change === "Plot") await openTab(page, "Keypad");
      if (change === "Back" && (yes || !asks)) await tap(page, "Continue");
      await atTheKeys();
    },
    warned: () => page.evaluate("[messages > 0, (messages = 0)][0]"),
    ringWaits: () => page.getByTestId("pending").isVisible(),
    last: async () => [
      Number((await page.getByTestId("lastLabel").innerText()).replace(/\D/g, "")),
      Math.round(10 * parseFloat(await page.getByTestId("last").innerText())),
    ],
  };
};

test("hurried matches by touch end with no shot that was neither keyed nor warned of", async ({
  page,
  user,
}) => {
  const all = { overlaps: 0, forgotten: 0, kills: 0, warnings: 0 };
  for (const [done, seed] of [7, 320, 370].entries()) {
    const decimal = done > 0;
    await startSession(page, "Match", "10", decimal ? "Decimal" : "Whole rings");
    const { believed, met } = await shootInAHurry(await lineOn(page), seed, decimal, 10);
    const listed = async () => (await user.api.listSessions({ query: {} })).items;
    await expect.poll(listed).toHaveLength(done + 1);
    const { shots, sighters } = await user.api.getSession({
      params: { id: (await listed())[0].id },
    });
    const stored = [sighters, shots].map((list) => list.map(({ tenths }) => tenths));
    expect(stored).toEqual([believed.sighters, believed.shots]);
    for (const slip in all) all[slip] += met[slip];
    await tap(page, "Done");
  }
  expect(Math.min(...Object.values(all))).toBeGreaterThan(0);
});
