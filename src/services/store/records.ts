import { type Badge, badgeSchema } from "../../validation/records/badge";
import { type Goal, goalSchema } from "../../validation/records/goal";
import { type Reminder, reminderSchema } from "../../validation/records/reminder";
import type { Session } from "../../validation/records/session";
import { type Verdict, verdictSchema } from "../../validation/records/verdict";
import { type Collection, openCollection, unpacked } from "./collection";
import { sessionPacking, type StoredSession } from "./sessionPacking";
import type { Store } from "./store";

/** All that one account keeps on the phone and syncs. */
export type Records = {
  /** Finished sessions only; the logbook holds the running one. */
  sessions: Collection<Session, StoredSession>;
  verdicts: Collection<Verdict>;
  goals: Collection<Goal>;
  badges: Collection<Badge>;
  reminders: Collection<Reminder>;
};

const byId = (record: { id: string }): string => record.id;

export const openRecords = (store: Store, now: () => number): Records => ({
  sessions: openCollection(store, sessionPacking, now),
  verdicts: openCollection(store, unpacked<Verdict>("verdict", verdictSchema, byId), now),
  goals: openCollection(store, unpacked<Goal>("goal", goalSchema, byId), now),
  badges: openCollection(
    store,
    unpacked("badge", badgeSchema, (badge) => badge.code),
    now,
  ),
  reminders: openCollection(store, unpacked<Reminder>("reminder", reminderSchema, byId), now),
});
