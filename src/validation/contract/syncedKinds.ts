import { z } from "zod";
import { badgeCodeSchema, badgeSchema } from "../records/badge";
import { goalSchema } from "../records/goal";
import { reminderSchema } from "../records/reminder";
import { sessionSchema } from "../records/session";
import { verdictSchema } from "../records/verdict";
import { idParams } from "./wire";
import { wireBadge, wireGoal, wireReminder, wireSession, wireVerdict } from "./wireRecords";

/**
 * Every kind of record that syncs, in the order of upload. Its REST calls, its place in a pull and
 * its collection on the phone follow from its entry; the server adds a shelf in `backend/sync`.
 * `key` is the field that names a record. A kind without `upload` only comes down.
 */
export const SYNCED_KINDS = {
  session: {
    schema: sessionSchema,
    wire: wireSession,
    key: "id",
    upload: { params: idParams, noun: "a finished session" },
  },
  verdict: { schema: verdictSchema, wire: wireVerdict, key: "id" },
  goal: {
    schema: goalSchema,
    wire: wireGoal,
    key: "id",
    upload: { params: idParams, noun: "a goal" },
  },
  badge: {
    schema: badgeSchema,
    wire: wireBadge,
    key: "code",
    upload: { params: z.object({ code: badgeCodeSchema }), noun: "a badge" },
  },
  reminder: {
    schema: reminderSchema,
    wire: wireReminder,
    key: "id",
    upload: { params: idParams, noun: "a reminder" },
  },
} as const;

export type Kinds = typeof SYNCED_KINDS;
export type RecordKind = keyof Kinds;
export type RecordOf = { [Kind in RecordKind]: z.output<Kinds[Kind]["schema"]> };

/** What a phone can change. */
export type UploadedKind = {
  [Kind in RecordKind]: Kinds[Kind] extends { upload: object } ? Kind : never;
}[RecordKind];

export const RECORD_KINDS = Object.keys(SYNCED_KINDS) as RecordKind[];

export const isUploaded = (kind: RecordKind): kind is UploadedKind =>
  "upload" in SYNCED_KINDS[kind];

export const UPLOADED_KINDS = RECORD_KINDS.filter(isUploaded);

export const idOf = (kind: RecordKind, record: RecordOf[RecordKind]): string =>
  String(Reflect.get(record, SYNCED_KINDS[kind].key));
