import type { Expression } from "kysely";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { found } from "../http/refusal";

/** The same lock on the club whose `column` matches, where there is one. */
export const lockClubBy = (
  transaction: Db,
  column: "id" | "inviteCode",
  value: string | Expression<string>,
): Promise<ClubRow | undefined> =>
  transaction
    .updateTable("clubs")
    .set((row) => ({ lanes: row.ref("lanes") }))
    .where(column, "=", value)
    .returningAll()
    .executeTakeFirst();

/**
 * Makes a club's racing transactions take turns, across processes, and gives the club as it is now.
 * It must be the transaction's first statement: SQLite refuses a write that follows a stale read.
 */
export const lockClub = async (transaction: Db, clubId: string): Promise<ClubRow> =>
  found(await lockClubBy(transaction, "id", clubId));
