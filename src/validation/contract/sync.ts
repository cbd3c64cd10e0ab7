import { z } from "zod";
import { codeSchema } from "../forms/accountInput";
import { badgeCodeSchema } from "../records/badge";
import { idSchema } from "../basics";
import type { RecordKind } from "../records/recordKind";
import type { RestCall } from "./restCall";
import { emptyReply, idParams, pageOf, pageQuery, wireInstant } from "./wire";
import {
  wireBadge,
  wireGoal,
  wireReminder,
  wireSession,
  wireSessionSummary,
  wireVerdict,
} from "./wireRecords";

/** Orders the versions of one record: milliseconds since 1970, and above the version before. */
const editedAt = z
  .int()
  .min(0)
  .max(2 ** 50);

/* eslint-disable @typescript-eslint/explicit-function-return-type -- the API's types are inferred from these */
const upload = <Params extends z.ZodType, Body extends z.ZodType>(
  path: string,
  noun: string,
  params: Params,
  record: Body,
) =>
  ({
    method: "PUT",
    path,
    summary: `Store ${noun}, unless the server holds a version that beats it`,
    access: "user",
    params,
    body: z.object({ editedAt, record }),
    response: emptyReply,
  }) as const;

const removal = <Params extends z.ZodType>(path: string, noun: string, params: Params) =>
  ({
    method: "DELETE",
    path,
    summary: `Delete ${noun}, also ahead of its upload`,
    access: "user",
    params,
    query: z.object({ editedAt: z.coerce.number().pipe(editedAt).optional() }),
    response: emptyReply,
  }) as const;

/** A null record is a deletion. */
const changeOf = <Kind extends RecordKind, Body extends z.ZodType>(kind: Kind, record: Body) =>
  z.object({ kind: z.literal(kind), id: z.string(), editedAt: z.int(), record: record.nullable() });
/* eslint-enable @typescript-eslint/explicit-function-return-type */

const changeSchema = z.discriminatedUnion("kind", [
  changeOf("session", wireSession),
  changeOf("verdict", wireVerdict),
  changeOf("goal", wireGoal),
  changeOf("badge", wireBadge),
  changeOf("reminder", wireReminder),
]);

const pullQuerySchema = z.object({
  cursor: idSchema.optional(),
  /** The cursor of the latest page that the phone holds any part of. */
  seen: idSchema.optional(),
});

const changePageSchema = z.object({
  changes: z.array(changeSchema),
  /** Where the next pull goes on. */
  cursor: idSchema,
  more: z.boolean(),
  /** A cursor was unknown, as after a restored backup, so this is the first page. */
  restarted: z.boolean(),
  serverTime: wireInstant,
});

export type Change = z.output<typeof changeSchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type ChangePage = z.output<typeof changePageSchema>;
export type RecordOf = {
  [Kind in RecordKind]: NonNullable<Extract<Change, { kind: Kind }>["record"]>;
};

const badgeParams = z.object({ code: badgeCodeSchema });

export const syncCalls = {
  listSessions: {
    method: "GET",
    path: "/sessions",
    summary: "List the caller's sessions, newest first",
    access: "user",
    query: pageQuery,
    response: pageOf(wireSessionSummary),
  },
  getSession: {
    method: "GET",
    path: "/sessions/:id",
    summary: "Read one of the caller's sessions, with its shots and read",
    access: "user",
    params: idParams,
    response: wireSession,
  },
  putSession: upload("/sessions/:id", "a finished session", idParams, wireSession),
  deleteSession: removal("/sessions/:id", "a session with its shots, read and verdicts", idParams),
  putGoal: upload("/goals/:id", "a goal", idParams, wireGoal),
  deleteGoal: removal("/goals/:id", "a goal", idParams),
  putBadge: upload("/badges/:code", "a badge", badgeParams, wireBadge),
  deleteBadge: removal("/badges/:code", "a badge", badgeParams),
  putReminder: upload("/reminders/:id", "a reminder", idParams, wireReminder),
  deleteReminder: removal("/reminders/:id", "a reminder", idParams),
  pullChanges: {
    method: "GET",
    path: "/changes",
    summary: "Read a page of the caller's records that changed after a cursor",
    access: "user",
    query: pullQuerySchema,
    response: changePageSchema,
  },
  deleteAccount: {
    method: "POST",
    path: "/me/deletion",
    summary: "Delete the account and all its records, confirmed by a fresh code",
    access: "user",
    body: z.object({ code: codeSchema }),
    response: emptyReply,
  },
} as const satisfies Record<string, RestCall>;

export const syncRefusals = {} as const;
