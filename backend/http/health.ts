import { randomBytes, randomUUID } from "node:crypto";
import type { Db } from "../db/tables";
import { Outage } from "./outage";
import type { Resource } from "./route";

/** About what an uploaded session takes, and random, since PostgreSQL would compress it. */
const BALLAST = randomBytes(8192).toString("hex");

/** Commits a write that leaves nothing behind. A full or read-only database still answers reads. */
const tryDatabase = (db: Db): Promise<void> =>
  db.transaction().execute(async (transaction) => {
    const email = randomUUID();
    await transaction
      .insertInto("codes")
      .values({ email, slot: 0, digits: 0, salt: "", hash: BALLAST, expiresAt: 0 })
      .execute();
    await transaction.deleteFrom("codes").where("email", "=", email).execute();
    await transaction.selectFrom("users").select("id").limit(1).execute();
  });

export const health: Resource = ({ server, db }) => {
  server.get("/health", async () => {
    try {
      await tryDatabase(db);
    } catch (error) {
      throw new Outage("databaseFailed", "The database cannot be read and written", error);
    }
    return { status: "ok" };
  });
};
