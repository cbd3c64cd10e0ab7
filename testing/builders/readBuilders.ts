import { makeRead } from "../../src/rules/read/makeRead";
import type { Session } from "../../src/validation/records/session";
import { buildSession, type ShotSpec } from "./sessionBuilders";

export const PISTOL = { discipline: "pistol", decimal: false } as const;

/** The shots, repeated so many times. */
export const times = <T>(count: number, ...shots: T[]) => Array<T[]>(count).fill(shots).flat();

/** A position at an hour of the clock, so many millimetres from the centre. */
export const at = (hour: number, distance: number): ShotSpec => [
  distance * Math.sin((hour * Math.PI) / 6),
  distance * Math.cos((hour * Math.PI) / 6),
];

export const moved = (shots: ShotSpec[], move: (x: number, y: number) => ShotSpec) =>
  (shots as [number, number][]).map(([x, y]) => move(x, y));

export const readOf = (shots: ShotSpec[], fields: Partial<Session> = {}, earlier: Session[] = []) =>
  makeRead(buildSession(shots, fields), earlier);

export const codes = (facts: { code: string }[]) => facts.map((fact) => fact.code);
