import { install } from "@sinonjs/fake-timers";
import { standardDeviation, sum } from "../../src/utils/numbers";
import { LANGUAGES } from "../../src/validation/basics";
import { type Match, MATCH_SHOTS, playMatch } from "./playMatch";
import type { SpokenRow } from "./spokenRows";

export const FULL_RUN = 1000;

const LEAST_EXACT = 0.99;

const MODES = [
  { name: "decimal", decimal: true, mostQuestions: 25 },
  { name: "integer", decimal: false, mostQuestions: 50 },
];

/** It takes sixty calls, and one of a single shot to end on. */
const fillsMatch = (rows: SpokenRow[]): boolean =>
  rows.filter(({ shots }) => shots.length > 0).length >= MATCH_SHOTS &&
  rows.some(({ shots }) => shots.length === 1);

/** Plays and reports matches in each language and mode that has the rows. True where all meet the goals. */
export const playMatches = (all: SpokenRow[], count: number): boolean =>
  LANGUAGES.flatMap((language) =>
    MODES.map(({ name, decimal, mostQuestions }) => {
      const rows = all.filter((row) => row.language === language && row.decimal === decimal);
      if (count === 0 || !fillsMatch(rows)) return true;
      const matches = Array.from({ length: count }, (_, seed) => {
        const clock = install({ now: Date.now(), toFake: ["setTimeout", "clearTimeout", "Date"] });
        try {
          return playMatch(rows, { language, decimal }, seed, clock.tick);
        } finally {
          clock.uninstall();
        }
      });
      const total = (of: keyof Match): number => sum(matches.map((match) => Number(match[of])));
      const per100 = (of: keyof Match): number => (100 * total(of)) / total("calls");
      console.log(
        `${language} ${name}: ${total("exact")} of ${count} matches exact, ` +
          `${per100("questions").toFixed(1)} questions per 100 calls, ` +
          `${per100("keyed").toFixed(1)} keyed, ${total("strayDirections")} directions not called`,
      );
      // A smaller sample is allowed three standard errors more.
      const rates = matches.map(({ questions, calls }) => (100 * questions) / calls);
      const chance =
        count > 1 && count < FULL_RUN ? (3 * standardDeviation(rates)) / Math.sqrt(count) : 0;
      return (
        total("exact") >= LEAST_EXACT * count &&
        per100("questions") <= mostQuestions + chance &&
        total("strayDirections") === 0
      );
    }),
  ).every(Boolean);
