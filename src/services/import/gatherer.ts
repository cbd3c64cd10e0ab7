import { type Hand, LIMITS } from "../../validation/basics";
import type { Session } from "../../validation/records/session";
import type { Row } from "./readTable";

/** A session of a file. */
export type Found = Omit<Session, "id" | "userId"> & { origin: string };

/** `splitDays` counts the days that had too many shots for one session. */
export type Gathered = { sessions: Found[]; splitDays: number };

/** What the phone knows and a file may leave out. The region is a country code. */
export type Circumstances = { hand: Hand; region: string | null; now: number };

/** Makes sessions of one kind of file. Either call may throw a refusal. */
export type Gatherer = { add(row: Row): void; end(): Gathered };

/** The plan of a session whose file states none, or too small a one. */
export const planFor = (shots: unknown[], stated?: number | null): number =>
  Math.max(shots.length, stated ?? LIMITS.minPlannedShots);
