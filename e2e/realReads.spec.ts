import { expect, test } from "@playwright/test";
import { wordFacts } from "../src/components/read-view/words/wordFacts";
import { formatFor } from "../src/i18n/format";
import { isSortedBestFirst } from "../src/rules/read/firingOrder";
import { makeRead } from "../src/rules/read/makeRead";
import type { Discipline } from "../src/validation/basics";
import type { Session } from "../src/validation/records/session";
import { buildSession } from "../testing/builders/sessionBuilders";
import { i18n } from "../testing/setup/english";
import { realSession } from "./support/checkData";

test.skip(!process.env.CHECK_DATA, "CHECK_DATA names no folder of real sessions");

const reader = { t: i18n.t, format: formatFor("en") };
const SETS_APART = {
  "rifle-616.4": "Shots 42 to 59 were all tens: 18 in a row.",
  "rifle-beginner": "Shot 1 was the best: 9.8, which is 3.6 above the average.",
  "pistol-551": "11 shots of 8 or lower cost 20.8 points against the 9.53 that the rest averaged",
  "pistol-562": "No two series were more than 3 apart",
  "pistol-564": "Series 4 was the best: 99, which is 6.0 above the average of the others.",
  "pistol-566": "The group sat off centre (2.7 mm left, 0.3 mm high)",
  "pistol-568": "2 shots of 8 or lower cost 3.0 points",
  "pistol-570": "A weak finish. Series 6 was the weakest: 91",
};
const NAMES = Object.keys(SETS_APART);

const logged = (name: string, plotted = true) => {
  const rows = realSession(name);
  const discipline = rows[0].discipline as Discipline;
  return buildSession(
    rows.map((row) => (plotted ? [Number(row.x_mm), Number(row.y_mm)] : Number(row.score))),
    { discipline, decimal: discipline === "rifle" },
  );
};
const sentences = (session: Session) =>
  (["held", "slipped"] as const).flatMap((part) =>
    wordFacts(reader, session, makeRead(session, []), part),
  );

test("each real session's read names what sets it apart", () => {
  for (const [name, sentence] of Object.entries(SETS_APART))
    expect(sentences(logged(name))).toContainEqual(expect.stringContaining(sentence));
});

test("keyed or plotted, no two reads share a sentence", () => {
  for (const plotted of [false, true]) {
    const all = NAMES.flatMap((name) => sentences(logged(name, plotted)));
    expect(new Set(all).size).toBe(all.length);
  }
});

test("every plotted pistol session meets the snatch rule, and none is blamed on the trigger", () =>
  expect(NAMES.map((name) => makeRead(logged(name), []).snatchCause)).toEqual([
    null,
    ...["chance", "chance", "chance", "chance", "offCentre", "chance", "chance"],
  ]));

test("the five paper sessions are known for what they are", () =>
  expect(NAMES.filter((name) => isSortedBestFirst(logged(name).shots))).toEqual(NAMES.slice(3)));
