import { readFileSync } from "node:fs";
import { join } from "node:path";
import { bearingOf } from "../../src/rules/shots/bearing";
import { SERIES_LENGTH } from "../../src/rules/shots/scoring";
import { usual } from "../../src/rules/spoken/examples";
import type { Reading } from "../../src/rules/spoken/readCall";
import { awaitsWords, type Held } from "../../src/rules/spoken/turn";
import { VOCABULARIES } from "../../src/rules/spoken/vocabulary";
import { openCallCutter } from "../../src/services/voice/callCutter";
import { seededRandom } from "../../testing/builders/seededRandom";
import { openLine } from "./openLine";
import { describe, type SpokenRow } from "./spokenRows";

export const MATCH_SHOTS = 60;

const TRIES = 3;
const CHANCES = { pause: 0.15, misspoken: 0.03, talk: 0.25 };

/** Model-written English, one utterance a line. */
const TALK = readFileSync(join(__dirname, "rangeTalk.txt"), "utf8").trim().split(/\r?\n/);

export type Match = {
  exact: boolean;
  /** Shots with a direction that the shooter did not call. */
  strayDirections: number;
  calls: number;
  questions: number;
  keyed: number;
};

/** Every hypothesis breaks after the same number of words. */
const cutAfter = (texts: string[], words: number): string[][] =>
  [[0, words], [words]].map((range) =>
    texts.map((text) =>
      text
        .split(" ")
        .slice(...range)
        .join(" "),
    ),
  );

/** "Low" is half of "low left", and so was called. */
const isPartOf = (bearing: number, called: number): boolean =>
  Math.abs(((bearing - called + 540) % 360) - 180) < (called % 90 === 45 ? 50 : 5);

/**
 * One match by a shooter whose calls are rows of one language and mode. The shooter feels each shot
 * go in and reads each question, but never looks at a logged score. `wait` moves the clock on.
 */
export const playMatch = (
  rows: SpokenRow[],
  reading: Reading,
  seed: number,
  wait: (ms: number) => void,
): Match => {
  const random = seededRandom(seed);
  const pick = <T>(from: T[]): T | undefined => from[Math.floor(random() * from.length)];
  const pause = (least: number, most: number): void =>
    wait(Math.round(1000 * (least + random() * (most - least))));
  const words = VOCABULARIES[reading.language];
  const rowsOf = (expected: string): SpokenRow[] => rows.filter((row) => row.expected === expected);

  const { conversation, told, shots, key } = openLine(reading, MATCH_SHOTS);
  const cutter = openCallCutter({
    ...conversation,
    onCall: (texts) => conversation.onCall(texts, false),
  });
  const counts = { calls: 0, questions: 0, keyed: 0 };
  const truth: { tenths: number; bearings: number[] }[] = [];
  /** The scores of the call in hand, and where they begin in the log. */
  let wanted: { tenths: number }[] = [];
  let base = 0;
  let regrets = false;
  const missing = (): { tenths: number }[] => wanted.slice(shots().length - base);

  const utter = (texts: string[]): void => {
    cutter.hear(texts.slice(0, 1), false);
    pause(0.5, 1.2);
    cutter.hear(texts, true);
  };

  const isTrue = ({ aim, shots: asked }: Held): boolean =>
    aim === "new"
      ? describe(asked) === describe(missing())
      : regrets &&
        shots().length > base &&
        (aim === "undo" || describe(asked) === describe(wanted));

  const answer = (): void => {
    while (awaitsWords(conversation.lastCall().held)) wait(500);
    const { held } = conversation.lastCall();
    if (held?.awaits !== "answer") return;
    counts.questions += 1;
    pause(1, 3);
    utter([usual(isTrue(held) ? words.yes : words.no)]);
  };

  /** Says it, perhaps with a pause and with talk after it, and gives whether its end had this outcome. */
  const say = (texts: string[], outcomes: string[], chanceOfPause = CHANCES.pause): boolean => {
    const length = texts.find(Boolean)?.split(" ").length ?? 0;
    const paused = length > 1 && random() < chanceOfPause;
    let since = 0;
    for (const part of paused
      ? cutAfter(texts, 1 + Math.floor(random() * (length - 1)))
      : [texts]) {
      pause(1.5, 4);
      since = told.length;
      utter(part);
    }
    if (random() < CHANCES.talk) {
      if (!awaitsWords(conversation.lastCall().held)) answer();
      pause(1.5, 8);
      utter([pick(TALK) ?? ""]);
    }
    answer();
    return told.slice(since).some(({ outcome = "" }) => outcomes.includes(outcome));
  };

  const persist = (attempt: (tries: number) => boolean, byHand: () => void): void => {
    for (let tries = 0; tries < TRIES; tries += 1) {
      if (attempt(tries)) return;
      // The shooter glances at the screen.
      pause(0, 2);
    }
    counts.keyed += 1;
    byHand();
  };
  const tenthsOf = (scores: { tenths: number }[]): number[] => scores.map(({ tenths }) => tenths);

  const call = (first: SpokenRow): void =>
    persist(
      (tries) => {
        const row = tries === 0 ? first : pick(rowsOf(describe(missing())));
        if (!row) return false;
        noteBearings(row);
        return say(row.texts, ["logged"]) || missing().length === 0;
      },
      () => key(tenthsOf(missing())),
    );

  const noteBearings = (row: SpokenRow): void =>
    truth.slice(-row.shots.length).forEach(({ bearings }) => bearings.push(...row.bearings));

  const correct = (right: SpokenRow): void =>
    persist(
      () => {
        const row = pick(rowsOf(right.expected)) ?? right;
        noteBearings(row);
        const texts = row.texts.map((text) => `${usual(words.correction)} ${text}`.trim());
        return say(texts, ["corrected", "logged"]);
      },
      () => key(tenthsOf(wanted), base),
    );

  const undo = (): void =>
    persist(
      () => say((random() < 0.5 && pick(rowsOf("undo"))?.texts) || [usual(words.undo)], ["undo"]),
      () => key([], base),
    );

  while (truth.length < MATCH_SHOTS) {
    const room = MATCH_SHOTS - truth.length;
    const row = pick(rows.filter(({ shots: { length } }) => length > 0 && length <= room));
    if (!row) break;
    const series = Math.floor(truth.length / SERIES_LENGTH);
    truth.push(...row.shots.map(({ tenths }) => ({ tenths, bearings: [] })));
    [wanted, base] = [row.shots, shots().length];
    counts.calls += 1;
    pause(25, 55);

    const slip =
      random() < CHANCES.misspoken &&
      pick(
        rows.filter((one) => one.shots.length === wanted.length && one.expected !== row.expected),
      );
    if (slip) noteBearings(slip);
    regrets = Boolean(slip && say(slip.texts, ["logged"], 0));
    const corrects = regrets && random() < 0.5;
    if (corrects) correct(row);
    else if (regrets) undo();
    regrets = false;
    if (!corrects) call(row);

    const total = Math.floor(truth.length / SERIES_LENGTH) > series && pick(rowsOf("none"));
    if (total) {
      pause(0, 6);
      say(total.texts, []);
    }
  }

  const logged = shots();
  const sameScores = describe(logged) === describe(truth);
  const strayDirections = logged.filter(
    ({ position }, index) =>
      sameScores &&
      position &&
      !truth[index]?.bearings.some((one) => isPartOf(bearingOf(position), one)),
  ).length;
  const exact = sameScores && strayDirections === 0;
  return { ...counts, exact, strayDirections };
};
