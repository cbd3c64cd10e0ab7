import { bearingOf, placed } from "../../src/rules/shots/bearing";
import type { Session, Shot } from "../../src/validation/records/session";

/** Turns a fully plotted session into the shots that someone with this habit would have logged. */
export type Habit = (session: Session, random: () => number) => Shot[];

/** A slide is up to an hour out, either way. */
const SLIDE_ERROR = 30;
const COPYING_MS = 3000;

/** Every shot is keyed, and those chosen are slid. */
const sliding =
  (choose: (shots: Shot[], random: () => number) => Shot[]): Habit =>
  (session, random) => {
    const chosen = new Set(choose(session.shots, random));
    return session.shots.map((shot) => {
      const position =
        chosen.has(shot) &&
        placed(session, shot, bearingOf(shot.position!) + SLIDE_ERROR * (2 * random() - 1));
      return position ? { ...shot, position, estimated: true } : { ...shot, position: null };
    });
  };

/** Paper cards are copied afterwards, each best first. Half of the shooters plot them. */
const copying =
  (size: number): Habit =>
  ({ shots, startedAt }, random) => {
    const plots = random() < 0.5;
    return shots
      .map((shot, index) => ({ shot, card: Math.floor(index / size) }))
      .sort((a, b) => a.card - b.card || b.shot.tenths - a.shot.tenths)
      .map(({ shot }, index) => ({
        ...shot,
        position: plots ? shot.position : null,
        at: startedAt + index * COPYING_MS,
      }));
  };

export const worstSixth = <S extends { tenths: number }>(shots: S[]) =>
  [...shots].sort((a, b) => a.tenths - b.tenths).slice(0, Math.round(shots.length / 6));

export const HABITS = {
  plotted: ({ shots }) => shots,
  slid: sliding((shots) => shots),
  "below 10": sliding((shots) => shots.filter(({ tenths }) => tenths < 100)),
  "below 9": sliding((shots) => shots.filter(({ tenths }) => tenths < 90)),
  "worst sixth": sliding(worstSixth),
  "first 15": sliding((shots) => shots.slice(0, 15)),
  half: sliding((shots, random) => shots.filter(() => random() < 0.5)),
  none: sliding(() => []),
  "cards of 5": copying(5),
  "cards of 10": copying(10),
} satisfies Record<string, Habit>;

export type HabitName = keyof typeof HABITS;
