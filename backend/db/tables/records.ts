import type { Badge } from "../../../src/validation/records/badge";
import type { Goal } from "../../../src/validation/records/goal";
import type { RecordKind } from "../../../src/validation/records/recordKind";
import type { Reminder } from "../../../src/validation/records/reminder";
import type { SessionSummary, Shot } from "../../../src/validation/records/session";
import type { Verdict } from "../../../src/validation/records/verdict";

/** SQLite has no booleans, so both databases hold 0 or 1. */
type Flags<T> = { [Key in keyof T]: T[Key] extends boolean ? number : T[Key] };

export type RecordTables = {
  sessions: Flags<SessionSummary>;
  shots: Flags<Omit<Shot, "position">> & {
    sessionId: string;
    sighter: number;
    index: number;
    x: number | null;
    y: number | null;
  };
  /** `content` is the read as JSON. */
  reads: { sessionId: string; content: string };
  verdicts: Omit<Verdict, "coachName">;
  goals: Flags<Goal>;
  badges: Badge;
  reminders: Flags<Reminder>;
  /** The latest change to each of a user's records. A deleted record leaves only this row. */
  changes: {
    userId: string;
    kind: RecordKind;
    recordId: string;
    seq: number;
    editedAt: number;
    deleted: number;
  };
  /** Each place in `changes` that a phone was told of. A backup lacks those given out after it. */
  cursors: { id: string; userId: string; seq: number };
};
