import { randomUUID } from "node:crypto";
import type { Backend } from "../backend";
import { leaveClub } from "../clubs/leaveClub";
import { forgetAllowances } from "../limits/allowance";
import { redeemCode } from "./codes";
import { loadProfile } from "./users";

/** Leaves the club and takes it back, so that a refusal comes before any code is spent. */
export const checkMayLeave = async ({ db, now }: Backend, userId: string): Promise<void> => {
  const rehearsal = await db.startTransaction().execute();
  await leaveClub(rehearsal, userId, now()).finally(() => rehearsal.rollback().execute());
};

/** After this one commit nobody can reach the account, and its email is free. `erase` does the rest. */
export const deleteAccount = async (
  backend: Backend,
  { userId, address }: { userId: string; address: string },
  code: string,
): Promise<void> => {
  const { db, now } = backend;
  const { email } = await loadProfile(db, userId);
  await checkMayLeave(backend, userId);
  await redeemCode(backend, { email, address }, code);
  await db.transaction().execute(async (transaction) => {
    await leaveClub(transaction, userId, now());
    await transaction
      .updateTable("users")
      .set({ email: userId, name: "" })
      .where("id", "=", userId)
      .execute();
    await transaction.deleteFrom("codes").where("email", "=", email).execute();
    await forgetAllowances(transaction, [email, userId]);
    await transaction
      .insertInto("deletedTokens")
      .columns(["hash"])
      .expression(transaction.selectFrom("tokens").select("hash").where("userId", "=", userId))
      .execute();
    await transaction.deleteFrom("tokens").where("userId", "=", userId).execute();
    await transaction
      .insertInto("erasures")
      .values({ id: randomUUID(), userId, at: now() })
      .execute();
  });
};
