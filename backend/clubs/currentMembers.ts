import type { SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "../db/tables";

/** The start of any query over those who are in a club now. */
export const currentMembers = (
  db: Db,
  clubId: string,
): SelectQueryBuilder<Tables, "memberships" | "users", object> =>
  db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .where("memberships.clubId", "=", clubId)
    .where("memberships.leftAt", "is", null);
