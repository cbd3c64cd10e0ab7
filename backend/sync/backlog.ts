import type { Db, Tables } from "../db/tables";

type Rows = Tables["changes"][];
type Scope = { db: Db; userId: string; upTo: number };

/** `next` is where the following page begins, and is left out after the last. */
type Part = { rows: Rows; next?: string };

const sessionsBefore = async (
  { db, userId, upTo }: Scope,
  size: number,
  last?: { startedAt: number; id: string },
): Promise<Part & { room: number }> => {
  let query = db.selectFrom("sessions").select(["startedAt", "id"]).where("userId", "=", userId);
  if (last) {
    query = query
      .where("startedAt", "<=", last.startedAt)
      .where((row) => row("startedAt", "<", last.startedAt).or("id", "<", last.id));
  }
  const found = await query
    .orderBy("startedAt", "desc")
    .orderBy("id", "desc")
    .limit(size + 1)
    .execute();
  const ids = found.slice(0, size).map(({ id }) => id);
  if (ids.length === 0) return { rows: [], room: size };
  const changes = await db
    .selectFrom("changes")
    .selectAll()
    .where((row) => row.and({ userId, kind: "session" }))
    .where("recordId", "in", ids)
    .execute();
  const end = found.length > size ? found[size - 1] : undefined;
  return {
    rows: ids.flatMap((id) =>
      changes.filter(({ recordId, seq }) => recordId === id && seq <= upTo),
    ),
    next: end && `${end.startedAt}.${end.id}`,
    room: size - ids.length,
  };
};

const othersAfter = async (
  { db, userId, upTo }: Scope,
  size: number,
  seq: number,
): Promise<Part> => {
  const found = await db
    .selectFrom("changes")
    .selectAll()
    .where("userId", "=", userId)
    .where("seq", ">", seq)
    .where("seq", "<=", upTo)
    .where((row) => row("kind", "!=", "session").or("deleted", "=", 1))
    .orderBy("seq")
    .limit(size + 1)
    .execute();
  const rows = found.slice(0, size);
  return { rows, next: found.length > size ? String(rows.at(-1)?.seq ?? seq) : undefined };
};

/**
 * A page of everything that changed up to a cursor: the sessions from the newest back, and then the
 * rest. A record that changes meanwhile moves past the cursor, and so comes after the backlog.
 * `place` is `all`, the last session's `<start>.<id>`, or the last other change's number.
 */
export const backlogPage = async (scope: Scope, size: number, place: string): Promise<Part> => {
  const [number, id] = place.split(".");
  if (place !== "all" && !id) return othersAfter(scope, size, Number(number));
  const sessions = await sessionsBefore(
    scope,
    size,
    id ? { startedAt: Number(number), id } : undefined,
  );
  if (sessions.next) return sessions;
  const others = await othersAfter(scope, sessions.room, 0);
  return { rows: [...sessions.rows, ...others.rows], next: others.next };
};
