import type { RecordKind } from "../../validation/records/recordKind";

export type Version = { editedAt: number; deleted: boolean };

/** Badges and reminders can come back under the same id; these cannot. */
const DELETED_FOR_GOOD: readonly RecordKind[] = ["session", "goal"];

/** Whether a phone's version of a record beats the server's. Both sides decide by this alone. */
export const beatsServer = (kind: RecordKind, phone: Version, server: Version): boolean =>
  DELETED_FOR_GOOD.includes(kind) && phone.deleted !== server.deleted
    ? phone.deleted
    : phone.editedAt > server.editedAt;
