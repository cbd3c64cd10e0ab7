import type { Backend } from "../backend";
import { leaveClub } from "../clubs/leaveClub";
import { recordChange } from "../sync/recordChange";
import { redeemCode } from "./codes";
import { loadProfile } from "./users";

/** Leaves the club and takes it back, so that a refusal comes before any code is spent. */
export const checkMayLeave = async ({ db, now }: Backend, userId: string): Promise<void> => {
  const rehearsal = await db.startTransaction().execute();
  await leaveClub(rehearsal, userId, now()).finally(() => rehearsal.rollback().execute());
};

/** The user's own rows go with theirs. What they wrote for others stays, without their name. */
export const deleteAccount = async (
  backend: Backend,
  userId: string,
  code: string,
): Promise<void> => {
  const { db, now } = backend;
  const { email } = await loadProfile(db, userId);
  await checkMayLeave(backend, userId);
  await redeemCode(backend, email, code);
  await db.transaction().execute(async (transaction) => {
    await leaveClub(transaction, userId, now());
    const verdicts = await transaction
      .selectFrom("verdicts")
      .innerJoin("sessions", "sessions.id", "verdicts.sessionId")
      .select(["sessions.userId", "verdicts.id as recordId"])
      .where("verdicts.coachId", "=", userId)
      .orderBy("sessions.userId")
      .execute();
    for (const verdict of verdicts)
      await recordChange(transaction, { ...verdict, kind: "verdict", editedAt: now() });
    for (const table of ["codes", "codeRequests"] as const)
      await transaction.deleteFrom(table).where("email", "=", email).execute();
    const tokens = await transaction
      .deleteFrom("tokens")
      .where("userId", "=", userId)
      .returning("hash")
      .execute();
    for (const { hash } of tokens)
      await transaction.insertInto("deletedTokens").values({ hash, scrubbed: 0 }).execute();
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
  });
};
