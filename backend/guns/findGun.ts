import type { Db, Tables } from "../db/tables";
import { found } from "../http/refusal";

export const findGun = async (db: Db, clubId: string, id: string): Promise<Tables["guns"]> =>
  found(
    await db
      .selectFrom("guns")
      .selectAll()
      .where((row) => row.and({ id, clubId }))
      .executeTakeFirst(),
  );
