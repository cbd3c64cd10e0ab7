import type { RecordKind } from "../../../src/validation/contract/syncedKinds";
import type { Badge } from "../../../src/validation/records/badge";
import type { Goal } from "../../../src/validation/records/goal";
import type { Reminder } from "../../../src/validation/records/reminder";
import type { SessionSummary, Shot } from "../../../src/validation/records/session";
import type { Verdict } from "../../../src/validation/records/verdict";

/**
 * A column for every field, so that a new one fails to compile until it is written and read. SQLite
 * has no booleans, so both databases hold 0 or 1, and any other field that is left out is null.
 */
type Columns<T> = {
  [Key in keyof Required<T>]: Required<T>[Key] extends boolean
    ? number
    : Required<T>[Key] | (undefined extends T[Key] ? null : never);
};

export type RecordTables = {
  sessions: Columns<SessionSummary>;
  shots: Columns<Omit<Shot, "position">> & {
    sessionId: string;
    sighter: number;
    index: number;
    x: number | null;
    y: number | null;
  };
  verdicts: Omit<Verdict, "coachName">;
  goals: Columns<Goal>;
  badges: Columns<Badge>;
  reminders: Columns<Reminder>;
  /** The latest change to each of a user's records. A deleted record leaves only this row. */
  changes: {
    userId: string;
    kind: RecordKind;
    recordId: string;
    seq: number;
    editedAt: number;
    /** When each part was edited, as JSON. Null where `editedAt` dates the whole record. */
    edits: string | null;
    deleted: number;
    /** What the record takes of its account's quota. Only uploads write it. */
    bytes?: number;
  };
  /** Each place in `changes` that a phone was told of. A backup lacks those given out after it. */
  cursors: { id: string; userId: string; seq: number };
};
