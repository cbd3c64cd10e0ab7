import { expect, test } from "@playwright/test";
import { wordFacts, wordFlag } from "../src/components/read-view/readWords";
import { i18n } from "../testing/setup/english";
import { formatFor } from "../src/i18n/format";
import type { Discipline } from "../src/validation/basics";
import type { Session } from "../src/validation/records/session";
import { buildSession } from "../testing/builders/sessionBuilders";
import { realSession } from "./support/checkData";

test.skip(!process.env.CHECK_DATA, "CHECK_DATA names no folder of real sessions");

const PISTOLS = [551, 562, 564, 566, 568, 570].map((total) => `pistol-${total}`);
const reader = { t: i18n.t, format: formatFor("en") };

const logged = (name: string, plotted = true) => {
  const rows = realSession(name);
  const discipline = rows[0].discipline as Discipline;
  return buildSession(
    rows.map((row) => (plotted ? [Number(row.x_mm), Number(row.y_mm)] : Number(row.score))),
    { discipline, decimal: discipline === "rifle" },
  );
};
const sentences = (session: Session) =>
  (["held", "slipped"] as const).flatMap((part) => wordFacts(reader, session, session.read!, part));

test("of the real pistol sessions, 551, 562 and 564 are flagged for a snatch", () => {
  const flagged = (plotted: boolean) =>
    PISTOLS.filter((name) => logged(name, plotted).read!.flags.includes("snatch"));
  expect(flagged(true)).toEqual(["pistol-551", "pistol-562", "pistol-564"]);
  expect(flagged(false)).toEqual([]);
});

test("the read of the 564", () => {
  const session = logged("pistol-564");
  expect(sentences(session)).toEqual([
    "Series 4 was your best: 99, with 9 tens.",
    "Your group is centred, 0.8 mm left.",
    "54 of your 60 shots were 9 or better.",
    "6 shots of 8 or lower cost 13 of the 36 points you dropped.",
  ]);
  expect(session.read!.keyShotIdxs.map((index) => index + 1)).toEqual([20, 10, 29]);
  expect(wordFlag(reader, session, "snatch").shots).toMatch(/10\s\(8\), 20.*29.*50\s\(8\)$/);
});

for (const [name, sentence] of Object.entries({
  "rifle-616.4": "11 shots of 9.9 or lower cost 13.1 of the 37.6 points you dropped.",
  "rifle-beginner": "Shot 1 was your best: 9.8, which is 3.6 above your average.",
  "pistol-551": "Shot 58 (5) alone cost 5 of the 49 points you dropped.",
  "pistol-562": "All 6 series stayed between 92 and 95.",
  "pistol-566": "Your group sits 2.7 mm left",
  "pistol-568": "Nothing slipped",
  "pistol-570": "You faded: series 6 (91) was 7 below series 1 (98).",
})) {
  test(`the read of ${name} names what sets it apart`, () =>
    expect(sentences(logged(name))).toContainEqual(expect.stringContaining(sentence)));
}

test("without positions, the eight reads still differ and have key shots", () => {
  const sessions = [...PISTOLS, "rifle-616.4", "rifle-beginner"].map((name) => logged(name, false));
  expect(new Set(sessions.map((session) => sentences(session).join())).size).toBe(8);
  for (const { read } of sessions) expect(read!.keyShotIdxs.length).toBeGreaterThan(1);
});
