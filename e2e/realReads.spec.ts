import { wordFacts } from "../src/components/read-view/words/wordFacts";
import { formatFor } from "../src/i18n/format";
import { isSortedBestFirst } from "../src/rules/read/firingOrder";
import { makeRead } from "../src/rules/read/makeRead";
import type { Discipline } from "../src/validation/basics";
import type { Session } from "../src/validation/records/session";
import { buildSession, withDirections } from "../testing/builders/sessionBuilders";
import { i18n } from "../testing/setup/english";
import { worstSixth } from "../testing/shooters/habits";
import { realSession } from "./support/checkData";
import { fingerOn } from "./support/finger";
import { button, finishSession, shown, startSession } from "./support/steps";
import { unhurried } from "./support/taps";
import { expect, signedInTest as test } from "./support/test";

test.skip(!process.env.CHECK_DATA, "CHECK_DATA names no folder of real sessions");

const reader = { t: i18n.t, format: formatFor("en") };
const SETS_APART = {
  "rifle-616.4": "11 nines cost 7.6 points",
  "rifle-beginner": "Shot 1 was the best: 9.8, which is 3.6 above the average.",
  "pistol-551": "The 11 lowest shots (8 or less) cost 20.8 points",
  "pistol-562": "No two series were more than 3 apart",
  "pistol-564": "Series 4 was the best: 99, which is 6.0 above the average of the others.",
  "pistol-566": "The group sat off centre (2.7\u00a0mm left, 0.3\u00a0mm high)",
  "pistol-568": "2 eights cost 3.0 points",
  "pistol-570": "A weak finish. Series 6 was the weakest: 91",
};
const NAMES = Object.keys(SETS_APART);

const plotted = (name: string) => {
  const rows = realSession(name);
  const discipline = rows[0].discipline as Discipline;
  return buildSession(
    rows.map((row) => [Number(row.x_mm), Number(row.y_mm)]),
    { discipline, decimal: discipline === "rifle" },
  );
};
const worstSixthSlid = (session: Session) => {
  const worst = worstSixth(session.shots);
  return withDirections({
    ...session,
    shots: session.shots.map((shot) => (worst.includes(shot) ? shot : { ...shot, position: null })),
  });
};
const sentences = (session: Session) =>
  (["slipped", "held"] as const).flatMap((part) =>
    wordFacts(reader, session, makeRead(session, []), part),
  );

test("each real session's read names what sets it apart, and none blames the trigger", () => {
  for (const [name, sentence] of Object.entries(SETS_APART))
    expect(sentences(plotted(name))).toContainEqual(expect.stringContaining(sentence));
  const all = NAMES.flatMap((name) => sentences(plotted(name)));
  expect(new Set(all).size).toBe(all.length);
  expect(NAMES.map((name) => makeRead(plotted(name), []).snatchCause)).not.toContain("trigger");
  expect(NAMES.filter((name) => !isSortedBestFirst(plotted(name).shots))).toEqual([
    "rifle-616.4",
    "pistol-551",
  ]);
});

test("directions on the worst sixth name no cause that all positions do not", () => {
  const causes = (session: Session) =>
    JSON.stringify(makeRead(session, [])).match(/offCentre|centred|moved|tall|wide|trigger/g) ?? [];
  for (const session of NAMES.map(plotted))
    expect(causes(session)).toEqual(expect.arrayContaining([...causes(worstSixthSlid(session))]));
});

// One session shows that the screens log what the test above assumes. ALL_REAL_READS=1 logs all eight.
for (const name of process.env.ALL_REAL_READS ? NAMES : ["pistol-566"]) {
  test(`${name}, keyed with directions on the worst sixth, gets that read`, async ({ page }) => {
    const session = worstSixthSlid(plotted(name));
    await startSession(page, session.decimal ? "Rifle" : "Pistol");
    const finger = await fingerOn(page);
    const boxes = new Map();
    await unhurried(page);
    for (const { tenths, innerTen, position } of session.shots) {
      const ring = String(Math.floor(tenths / 10));
      const point = ring === "1" ? ["Decimal point"] : [];
      const keys = session.decimal
        ? [ring, ...point, String(tenths % 10)]
        : [innerTen ? "Inner ten" : ring];
      for (const [index, key] of keys.entries()) {
        if (!boxes.has(key)) boxes.set(key, await button(page, key).boundingBox());
        const { x, y, width, height } = boxes.get(key);
        await finger.down(x + width / 2, y + height / 2, true);
        if (position && index === keys.length - 1) {
          const bearing = Math.atan2(position.x, position.y);
          await finger.drag(40 * Math.sin(bearing), -40 * Math.cos(bearing));
        }
        await finger.lift();
      }
    }
    await finishSession(page);
    const [costliest, ...others] = sentences(session);
    await expect(shown(page, costliest)).toBeInViewport({ ratio: 1 });
    for (const sentence of others) await expect(shown(page, sentence)).toBeVisible();
  });
}
