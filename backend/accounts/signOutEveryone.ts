import type { Db } from "../db/tables";

/** Ends every way in but a new code. */
export const signOutEveryone = async (db: Db): Promise<void> => {
  await db.deleteFrom("codes").execute();
  await db.deleteFrom("billingVisits").execute();
  await db.updateTable("tokens").set({ revoked: 1 }).execute();
};
