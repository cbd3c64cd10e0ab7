import type { Shot } from "../../validation/records/session";
import type { Slipped } from "../../validation/records/sessionRead";
import { clockOf } from "../shots/group";
import { binomialTail } from "./chance";
import { type Finding, TEN } from "./findings";
import { priceOf } from "./price";
import { highestOf } from "./weakShots";

type Direction = Extract<Slipped, { code: "direction" }>;

/** With the hours of its sector, and how often a sound group would fill that so. */
export type SharedDirection = Finding<Direction> & { hours: number[]; chance: number };

const HOURS = 12;
const FEWEST = 3;
/** By the hours that a sector spans, the share of the shots that it must exceed. */
const MOST: Record<number, number> = { 2: 1 / 2, 3: 1 / 2, 4: 2 / 3, 5: 2 / 3 };
/** A sector that any group fills this often says nothing. */
const TELLING_CHANCE = 0.06;

/** Of two sectors that hold the same shots, the narrower is rarer, and so is the one named. */
const SECTORS: [way: Direction["way"], hours: number[]][] = [
  ["highRight", [1, 2]],
  ["lowRight", [4, 5]],
  ["lowLeft", [7, 8]],
  ["highLeft", [10, 11]],
  ["high", [11, 12, 1]],
  ["right", [2, 3, 4]],
  ["low", [5, 6, 7]],
  ["left", [8, 9, 10]],
  ["highRight", [12, 1, 2, 3]],
  ["lowRight", [3, 4, 5, 6]],
  ["lowLeft", [6, 7, 8, 9]],
  ["highLeft", [9, 10, 11, 12]],
  ["high", [10, 11, 12, 1, 2]],
  ["right", [1, 2, 3, 4, 5]],
  ["low", [4, 5, 6, 7, 8]],
  ["left", [7, 8, 9, 10, 11]],
];

/** The sector that most of the `weak` shots share, or most of the shots outside the ten ring. */
export const sharedDirection = (
  shots: readonly Shot[],
  weak: readonly Shot[],
): SharedDirection | undefined => {
  const outside = shots.filter(({ tenths }) => tenths < TEN);
  const candidates = [weak, 2 * outside.length <= shots.length ? outside : []].flatMap((some) => {
    const clocks = some.map(({ position }) => (position ? clockOf(position) : 0));
    return SECTORS.flatMap(([way, hours]) => {
      const there = some.filter((_, index) => hours.includes(clocks[index] ?? 0));
      if (there.length < FEWEST || there.length <= some.length * (MOST[hours.length] ?? 1))
        return [];
      const chance = binomialTail(there.length, some.length, hours.length / HOURS);
      return chance <= TELLING_CHANCE ? [{ some, there, way, hours, chance }] : [];
    });
  });
  const [rarest] = candidates.sort((a, b) => a.chance - b.chance);
  if (!rarest) return undefined;
  const { some, there, way, hours, chance } = rarest;
  return {
    fact: {
      code: "direction",
      count: there.length,
      of: some.length,
      tenths: highestOf(some),
      way,
      from: hours[0] ?? HOURS,
      to: hours.at(-1) ?? HOURS,
    },
    worth: priceOf(there, shots).cost,
    hours,
    chance,
  };
};
