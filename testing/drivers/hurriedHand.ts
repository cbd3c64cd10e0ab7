import { seededRandom } from "../builders/sessionBuilders";

type Step<T = unknown> = T | Promise<T>;
type Scores = { sighters: number[]; shots: number[] };
type Change = "Sighters" | "Plot" | "Back" | "Finish";

/** Shot entry, as a hand meets it. */
export type Line = {
  down(thumb: number, key: string): Step;
  up(thumb: number, slide: number): Step;
  undo(): Step;
  wait(ms: number): Step;
  kill(): Step;
  /** Makes a change, and comes back to the keypad. `yes` answers any question. */
  change(change: Change, yes: boolean): Step;
  /** Whether a refusal or a caution has shown since this was last asked. */
  warned(): Step<boolean>;
  ringWaits(): Step<boolean>;
  /** The number and the score, in tenths, that the last shot shows with. */
  last(): Step<[number: number, tenths: number]>;
};

/**
 * Logs a match in a hurry, and gives the scores that the shooter believes are stored. They look at
 * the screen only after a warning, and then take in the last shot alone.
 */
export const shootInAHurry = async (line: Line, seed: number, decimal: boolean, count: number) => {
  const random = seededRandom(seed);
  const chance = (share: number) => random() < share;
  const believed: Scores = { sighters: [], shots: [] };
  const met = { overlaps: 0, forgotten: 0, kills: 0, warnings: 0 };

  const slide = () => (chance(0.15) ? 30 : 0);
  const key = async (keys: string[]) => {
    if (keys.length === 2 && chance(0.3)) {
      met.overlaps += 1;
      for (const thumb of [0, 1]) await line.down(thumb, keys[thumb]);
      for (const thumb of chance(0.5) ? [0, 1] : [1, 0]) await line.up(thumb, slide());
      return;
    }
    for (const one of keys) {
      await line.down(0, one);
      await line.up(0, slide());
    }
  };
  const keysOf = (tenths: number) => {
    const ring = String(Math.floor(tenths / 10));
    return decimal ? [ring, ...(ring === "1" ? ["."] : []), String(tenths % 10)] : [ring];
  };
  const fire = () => {
    const tenths = 109 - Math.floor(random() * (chance(0.9) ? 30 : 100));
    return decimal ? tenths : tenths - (tenths % 10);
  };

  const shoot = async (list: number[], room: number) => {
    await line.wait(20_000 + Math.round(40_000 * random()));
    // In whole rings, two thumbs catch up on two shots at once.
    const fired = !decimal && room > 1 && chance(0.3) ? [fire(), fire()] : [fire()];
    const keys = fired.flatMap(keysOf);
    const broken = decimal && chance(0.12);
    await key(broken ? keys.slice(0, -1) : keys);
    if (broken) met.forgotten += 1;
    const warned = await line.warned();
    if (!warned && !broken) list.push(...fired);

    if (warned) {
      met.warnings += 1;
      const [number, tenths] = await line.last();
      if (chance(0.5)) {
        if (number > list.length || (await line.ringWaits())) await line.undo();
        await key(keys);
        list.push(...fired);
      } else if (number > list.length) list.push(tenths);
    } else if (chance(broken ? 0.15 : 0.01)) {
      met.kills += 1;
      await line.kill();
      if (broken) await key(keys.slice(-1));
    } else if (chance(broken ? 0.3 : 0.03)) {
      await line.change(chance(0.5) ? "Plot" : "Back", chance(0.7));
    }
  };

  await line.change("Sighters", true);
  for (let sighter = 0; sighter < 2; sighter++) await shoot(believed.sighters, 2);
  await line.change("Sighters", true);
  while (believed.shots.length < count) await shoot(believed.shots, count - believed.shots.length);
  await line.change("Finish", true);
  return { believed, met };
};
