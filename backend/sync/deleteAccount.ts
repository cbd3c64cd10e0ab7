import { redeemCode } from "../accounts/codes";
import { loadProfile } from "../accounts/users";
import type { Backend } from "../backend";
import { leaveClub } from "../clubs/leaveClub";
import { recordChange } from "./recordChange";

/** The user's own rows go with theirs. What they wrote for others stays, without their name. */
export const deleteAccount = async (
  backend: Backend,
  userId: string,
  code: string,
): Promise<void> => {
  const { db, now } = backend;
  const { email } = await loadProfile(db, userId);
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
    await transaction.deleteFrom("codeRequests").where("email", "=", email).execute();
    await transaction.deleteFrom("users").where("id", "=", userId).execute();
  });
};
