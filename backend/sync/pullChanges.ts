import { randomUUID } from "node:crypto";
import type { Change, ChangePage, PullQuery } from "../../src/validation/contract/sync";
import { idOf, type RecordKind, type RecordOf } from "../../src/validation/contract/syncedKinds";
import { SYNC_LIMITS } from "../../src/validation/records/edits";
import type { Db, Tables } from "../db/tables";
import { backlogPage } from "./backlog";
import { datesOfRow, lockUser } from "./recordChange";
import { shelves } from "./shelves";

/** A phone checks and stores a page in one go, and a key press must not wait long for that. */
const CHANGES_PER_PAGE = 10;

const withRecords = async (
  db: Db,
  userId: string,
  rows: Tables["changes"][],
): Promise<Change[]> => {
  const live = rows.filter((row) => !row.deleted);
  const records = new Map<string, RecordOf[RecordKind]>();
  for (const kind of new Set(live.map((row) => row.kind))) {
    const ids = live.filter((row) => row.kind === kind).map((row) => row.recordId);
    for (const record of await shelves[kind].load(db, ids, userId))
      records.set(`${kind}/${idOf(kind, record)}`, record);
  }
  return rows.map((row) => {
    const { kind, recordId: id } = row;
    return { kind, id, ...datesOfRow(row), record: records.get(`${kind}/${id}`) ?? null } as Change;
  });
};

const cursorAt = async (transaction: Db, userId: string, seq: number): Promise<string> => {
  // Cursors must not pile up without end. A phone that is this far behind pulls everything.
  await transaction
    .deleteFrom("cursors")
    .where("userId", "=", userId)
    .where("seq", "<", seq - SYNC_LIMITS.records)
    .execute();
  const { id } = await transaction
    .insertInto("cursors")
    .values({ id: randomUUID(), userId, seq })
    .onConflict((conflict) => conflict.columns(["userId", "seq"]).doUpdateSet({ seq }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
};

/** The next page of a user's changes, each with its record as it is now. */
export const pullChanges = (
  db: Db,
  userId: string,
  { cursor, seen, backlog }: PullQuery,
): Promise<Omit<ChangePage, "serverTime">> =>
  db.transaction().execute(async (transaction) => {
    const latest = await lockUser(transaction, userId);
    const named = [...new Set([cursor, seen])].filter((id) => id !== undefined);
    const known =
      named.length === 0
        ? []
        : await transaction
            .selectFrom("cursors")
            .select(["id", "seq"])
            .where("id", "in", named)
            .where("userId", "=", userId)
            .execute();
    const restarted = known.length < named.length;
    const from = restarted ? undefined : known.find(({ id }) => id === cursor);
    if (backlog && !restarted) {
      const upTo = from?.seq ?? latest;
      const scope = { db: transaction, userId, upTo };
      const { rows, next } = await backlogPage(scope, CHANGES_PER_PAGE, from ? backlog : "all");
      return {
        changes: await withRecords(transaction, userId, rows),
        cursor: from?.id ?? (await cursorAt(transaction, userId, upTo)),
        backlog: next,
        more: next !== undefined || upTo < latest,
        restarted,
      };
    }
    const rows = await transaction
      .selectFrom("changes")
      .selectAll()
      .where("userId", "=", userId)
      .where("seq", ">", from?.seq ?? 0)
      .orderBy("seq")
      .limit(CHANGES_PER_PAGE + 1)
      .execute();
    const page = rows.slice(0, CHANGES_PER_PAGE);
    const last = page.at(-1);
    return {
      changes: await withRecords(transaction, userId, page),
      cursor: from && !last ? from.id : await cursorAt(transaction, userId, last?.seq ?? 0),
      more: rows.length > page.length,
      restarted,
    };
  });
