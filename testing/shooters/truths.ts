import type { Session } from "../../src/validation/records/session";
import { scatter } from "../builders/sessionBuilders";

/** In millimetres from the middle of the target. */
export type Place = [x: number, y: number];

/** `sigma` is the standard deviation on each axis, in millimetres. */
export type Shooter = Pick<Session, "discipline" | "decimal" | "hand"> & {
  sigma: number;
  count: number;
};

/** Where the shots landed, and what was really wrong. `zero` is where wrong sights pointed, until `corrected`. */
export type Fired = {
  places: Place[];
  fault?: "trigger" | "sights" | "move" | "fade";
  zero?: Place;
  corrected?: true;
};

export type Truth = (random: () => number, shooter: Shooter) => Fired;

const between = (random: () => number, least: number, most: number) =>
  least + (most - least) * random();

const towards = (hour: number, distance: number): Place => [
  distance * Math.sin((hour * Math.PI) / 6),
  distance * Math.cos((hour * Math.PI) / 6),
];

const forHand = ({ hand }: Shooter, [x, y]: Place): Place => [hand === "left" ? -x : x, y];

const roundGroup = (random: () => number, { count, sigma }: Shooter) =>
  scatter(random, count, sigma) as Place[];

const sound: Truth = (random, shooter) => ({ places: roundGroup(random, shooter) });

/** One shot in ten is thrown. At a scatter of 6.5 mm, they land around (-18, -16). */
const snatching: Truth = (random, shooter) => {
  const places = roundGroup(random, shooter);
  const [toX, toY] = forHand(shooter, [(-18 / 6.5) * shooter.sigma, (-16 / 6.5) * shooter.sigma]);
  const thrown = new Set<number>();
  while (thrown.size < shooter.count / 10) thrown.add(Math.floor(random() * shooter.count));
  return {
    fault: "trigger",
    places: places.map(([x, y], shot) =>
      thrown.has(shot) ? [toX + 0.6 * x, toY + 0.6 * y] : [x, y],
    ),
  };
};

/** The sights point at `zero`, after `centred` shots with sights that were right. */
export const zeroAt =
  (zero: Place, centred = 0): Truth =>
  (random, shooter) => ({
    fault: centred > 0 ? "move" : "sights",
    zero,
    places: roundGroup(random, shooter).map(([x, y], shot) =>
      shot < centred ? [x, y] : [x + zero[0], y + zero[1]],
    ),
  });

const sightsOff =
  (from: number, to: number): Truth =>
  (random, shooter) => {
    const zero = towards(between(random, from, to), between(random, 0.5, 1.5) * shooter.sigma);
    return zeroAt(forHand(shooter, zero))(random, shooter);
  };

const zeroMoves: Truth = (random, shooter) =>
  zeroAt(
    towards(between(random, 0, 12), between(random, 1.2, 2.2) * shooter.sigma),
    Math.round(between(random, 0.3, 0.7) * shooter.count),
  )(random, shooter);

/** The shooter turns the sights, and does not say so. */
const zeroComesBack: Truth = (random, shooter) => {
  const fired = zeroMoves(random, shooter);
  return { ...fired, places: fired.places.reverse(), corrected: true };
};

/** The scatter grows through the middle third of the session, to 1.8 times what it was. */
const fading: Truth = (random, shooter) => ({
  fault: "fade",
  places: roundGroup(random, shooter).map(([x, y], shot) => {
    const growth = 1 + 0.8 * Math.min(1, Math.max(0, (3 * shot) / shooter.count - 1));
    return [growth * x, growth * y];
  }),
});

export const TRUTHS = {
  sound,
  snatching,
  "sights off": sightsOff(0, 12),
  "sights off, to the snatch": sightsOff(6.5, 8.5),
  "zero moves": zeroMoves,
  "zero comes back": zeroComesBack,
  fading,
};
