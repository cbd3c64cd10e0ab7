import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { found } from "../http/refusal";

export const loadClubRow = async (db: Db, clubId: string): Promise<ClubRow> =>
  found(await db.selectFrom("clubs").selectAll().where("id", "=", clubId).executeTakeFirst());
