import { HABITS } from "../testing/shooters/habits";
import { TRUTHS } from "../testing/shooters/truths";
import {
  type Cell,
  CELLS,
  CLEAR_FAULTS,
  LEAST_FOUND,
  MOST_FALSE,
  type Outcome,
  simulate,
} from "../testing/shooters/yardstick";

const FEWEST_SESSIONS = 100;
const MOST_SESSIONS = 2000;
const WORST_SHOWN = 10;

const seed = Number(process.argv[2] ?? 1);
if (!Number.isInteger(seed)) {
  console.error("Usage: npm run check:reads -- [a whole number as the seed]");
  process.exit(2);
}

type Row = Cell & Outcome;

/** A cell stops early once it lies two standard errors under the limit. */
const isSettled = ({ sessions, wrong }: Outcome): boolean =>
  sessions === MOST_SESSIONS ||
  (sessions % FEWEST_SESSIONS === 0 &&
    wrong < MOST_FALSE - 2 * Math.sqrt((MOST_FALSE * (1 - MOST_FALSE)) / sessions));

const run = (cells: Cell[], enough: typeof isSettled): Row[] =>
  cells.map((cell, index) => ({ ...cell, ...simulate(cell, seed * CELLS.length + index, enough) }));

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

const nameOf = ({ name, habit, discipline, sigma, count, sessions }: Row): string =>
  `of ${sessions}: ${name}; ${habit}; ${discipline}, scatter ${sigma} mm, ${count} shots`;

const rows = run(CELLS, isSettled);
const clear = run(CLEAR_FAULTS, ({ sessions }) => sessions === MOST_SESSIONS);

const printTruthByHabit = (title: string, figureOf: (some: Row[]) => number): void => {
  const habits = Object.keys(HABITS);
  const line = (head: string, cells: string[]): void =>
    console.log(head.padEnd(26) + cells.map((cell) => cell.padStart(12)).join(""));
  console.log(`\n${title}`);
  line("", habits);
  for (const name of Object.keys(TRUTHS)) {
    const own = rows.filter((row) => row.name === name);
    line(
      name,
      habits.map((habit) => percent(figureOf(own.filter((row) => row.habit === habit)))),
    );
  }
};

printTruthByHabit("A false cause or false advice, at the worst level and length", (some) =>
  Math.max(...some.map(({ wrong }) => wrong)),
);
printTruthByHabit("The fault found in 60 shots, averaged over the levels", (some) => {
  const long = some.filter(({ count }) => count === 60);
  return long.reduce((total, { found }) => total + found, 0) / long.length;
});

const worst = [...rows, ...clear].sort((a, b) => b.wrong - a.wrong);
console.log(`\nThe worst of ${worst.length} cells (at most ${percent(MOST_FALSE)})`);
for (const row of worst.slice(0, WORST_SHOWN))
  console.log(percent(row.wrong), nameOf(row), JSON.stringify(row.falseClaims));
console.log(`\nClear faults found (at least ${percent(LEAST_FOUND)})`);
for (const row of clear) console.log(percent(row.found), nameOf(row));

const failed =
  worst.filter(({ wrong }) => wrong > MOST_FALSE).length +
  clear.filter(({ found }) => found < LEAST_FOUND).length;
console.log(failed > 0 ? `\nCells that fail: ${failed}` : "\nEvery cell passes.");
process.exitCode = failed > 0 ? 1 : 0;
