import type { Member } from "../accounts/tokens";
import type { Backend } from "../backend";
import { found } from "../http/refusal";
import { recordChange } from "../sync/recordChange";
import { findShooterOf } from "./findAthlete";

/** Takes the coach's own verdict off the server and, with their next sync, the athlete's phones. */
export const withdrawVerdict = async (
  { db, now }: Backend,
  { userId: coachId, clubId }: Member,
  id: string,
): Promise<void> => {
  const own = db.selectFrom("verdicts").where((row) => row.and({ id, coachId }));
  const { sessionId } = found(await own.select("sessionId").executeTakeFirst());
  const { userId } = await findShooterOf(db, clubId, sessionId);
  await db.transaction().execute(async (transaction) => {
    const change = { userId, recordId: id, editedAt: now(), deleted: true };
    await recordChange(transaction, { ...change, kind: "verdict" });
    await transaction.deleteFrom("verdicts").where("id", "=", id).execute();
  });
};
