import { z } from "zod";
import { idSchema } from "../basics";
import { type Edits, editsSchema } from "../records/edits";
import type { RestCall } from "./restCall";
import { RECORD_KINDS, type RecordKind, type RecordOf, SYNCED_KINDS } from "./syncedKinds";
import { uploadCalls } from "./uploadCalls";
import { idParams, pageOf, pageQuery, wireInstant } from "./wire";
import { wireSessionSummary, wireSessionWithRead } from "./wireRecords";

/** A null record is a deletion. */
export type Change<Kind extends RecordKind = RecordKind> = {
  [Each in Kind]: {
    kind: Each;
    id: string;
    editedAt: number;
    edits?: Edits;
    record: RecordOf[Each] | null;
  };
}[Kind];

const changeOf = (kind: RecordKind): z.ZodObject =>
  z.object({
    kind: z.literal(kind),
    id: z.string(),
    editedAt: z.int(),
    edits: editsSchema.optional(),
    record: SYNCED_KINDS[kind].wire.nullable(),
  });

const changeSchema = z.discriminatedUnion(
  "kind",
  RECORD_KINDS.map(changeOf) as [z.ZodObject],
) as z.ZodType as z.ZodType<Change>;

const backlogSchema = z.string().regex(/^(all|\d{1,15}(\.[\w-]{36})?)$/);

const pullQuerySchema = z.object({
  cursor: idSchema.optional(),
  /** The cursor of the latest page that the phone holds any part of. */
  seen: idSchema.optional(),
  /** `all` with no cursor asks for everything, newest sessions first. After that, as answered. */
  backlog: backlogSchema.optional(),
});

const changePageSchema = z.object({
  changes: z.array(changeSchema),
  /** Where the next pull goes on. */
  cursor: idSchema,
  /** Where the next pull goes on among what came before the cursor. */
  backlog: backlogSchema.optional(),
  more: z.boolean(),
  /** A cursor was unknown, as after a restored backup, so this is the first page. */
  restarted: z.boolean(),
  serverTime: wireInstant,
});

export type PullQuery = z.output<typeof pullQuerySchema>;
export type ChangePage = z.output<typeof changePageSchema>;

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
    response: wireSessionWithRead,
  },
  ...uploadCalls,
  pullChanges: {
    method: "GET",
    path: "/changes",
    summary: "Read a page of the caller's records that changed after a cursor",
    access: "user",
    query: pullQuerySchema,
    response: changePageSchema,
  },
} as const satisfies Record<string, RestCall>;

export const syncRefusals = { changedSince: 409, accountFull: 409 } as const;
