import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";

export const updateClub = (db: Db, id: string, changes: Partial<ClubRow>): Promise<ClubRow> =>
  db
    .updateTable("clubs")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
