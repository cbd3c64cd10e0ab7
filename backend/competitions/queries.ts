import type { SelectQueryBuilder } from "kysely";
import type { Competition } from "../../src/validation/contract/competitions";
import type { Db, Tables } from "../db/tables";
import { found } from "../http/refusal";

export const competitionsOf = (
  db: Db,
  clubId: string,
): SelectQueryBuilder<Tables, "competitions", Competition> =>
  db
    .selectFrom("competitions")
    .selectAll()
    .select(({ selectFrom, fn }) =>
      selectFrom("entries")
        .whereRef("entries.competitionId", "=", "competitions.id")
        .select(fn.countAll<number>().as("count"))
        .$asScalar()
        .$notNull()
        .as("entrants"),
    )
    .where("clubId", "=", clubId);

export const findCompetition = async (db: Db, clubId: string, id: string): Promise<Competition> =>
  found(await competitionsOf(db, clubId).where("id", "=", id).executeTakeFirst());

export const moveTo = async (
  transaction: Db,
  competition: Competition,
  status: Competition["status"],
): Promise<Competition> => {
  await transaction
    .updateTable("competitions")
    .set({ status })
    .where("id", "=", competition.id)
    .execute();
  return { ...competition, status };
};
