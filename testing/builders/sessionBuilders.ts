import { randomUUID } from "node:crypto";
import { positionFromMillimetres } from "../../src/utils/positions";
import { bearingOf, placed } from "../../src/rules/shots/bearing";
import { changeShots } from "../../src/rules/shots/shotChanges";
import type { Session } from "../../src/validation/records/session";
import { seededRandom } from "./seededRandom";

/** A score such as 10.4, or a position in millimetres. */
export type ShotSpec = number | [x: number, y: number];

export const shotInput = (shot: ShotSpec) =>
  typeof shot === "number"
    ? { source: "keypad" as const, tenths: Math.round(shot * 10) }
    : { source: "plot" as const, position: positionFromMillimetres(...shot) };

/** A finished session, scored by the real rules. */
export const buildSession = (shots: ShotSpec[], fields: Partial<Session> = {}): Session => {
  const startedAt = fields.startedAt ?? Date.now() - 3_600_000;
  const empty: Session = {
    id: randomUUID(),
    userId: randomUUID(),
    discipline: "rifle",
    type: "training",
    plannedShots: Math.max(10, shots.length),
    decimal: true,
    hand: "right",
    status: "finished",
    startedAt,
    finishedAt: startedAt + 3_000_000,
    feeling: null,
    note: "",
    shots: [],
    sighters: [],
    ...fields,
  };
  const changed = changeShots(
    empty,
    { list: "shots", index: 0, remove: 0, insert: shots.map(shotInput) },
    startedAt,
  );
  if (typeof changed === "string") throw new Error(changed);
  return {
    ...changed.session,
    shots: changed.session.shots.map((shot, index) => ({
      ...shot,
      at: startedAt + index * 41_237,
    })),
  };
};

/** The same shots as the keypad logs them with a direction: placed, and not measured. */
export const withDirections = (session: Session): Session => ({
  ...session,
  shots: session.shots.map((shot) => {
    const position = shot.position && placed(session, shot, bearingOf(shot.position));
    return position ? { ...shot, position, estimated: true } : { ...shot, position: null };
  }),
});

export { seededRandom };

/** A round, centred group whose standard deviation on each axis is `sigma` millimetres. */
export const scatter = (random: () => number, count: number, sigma: number): ShotSpec[] =>
  Array.from({ length: count }, () => {
    const radius = sigma * Math.sqrt(-2 * Math.log(1 - random()));
    const angle = 2 * Math.PI * random();
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });

/** Plotted 60-shot sessions, one a day up to yesterday, in both disciplines and types. */
export const buildHistory = (count: number, userId: string, seed = 1): Session[] => {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const rifle = random() < 0.6;
    return buildSession(scatter(random, 60, rifle ? 1.6 : 7), {
      userId,
      discipline: rifle ? "rifle" : "pistol",
      decimal: rifle,
      type: random() < 0.3 ? "match" : "training",
      startedAt: Date.now() - (count - index) * 86_400_000,
    });
  });
};
