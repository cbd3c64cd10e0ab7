import { sql } from "kysely";
import { hashOf } from "../accounts/tokens";
import type { Backend } from "../backend";
import type { Db } from "../db/tables";

/**
 * How much one email, address, account or club may do. A period starts with the first use, and
 * starts again with the last that it allows, so what is used up stays so for one whole period.
 */
export type Limit = { name: string; most: number; periodMs: number };

export type Allowance = {
  /** Checks and counts in one statement, so that calls made at once cannot all pass. */
  spend(amount?: number): Promise<boolean>;
  refund(amount?: number): Promise<void>;
  isUsedUp(): Promise<boolean>;
};

export const allowanceOf = (
  { db, now }: Backend,
  { name, most, periodMs }: Limit,
  holder: string,
): Allowance => {
  const key = { holderHash: hashOf(holder), name };
  return {
    spend: async (amount = 1) => {
      await db.deleteFrom("allowances").where("until", "<=", now()).execute();
      const until = now() + periodMs;
      const spent = sql<number>`allowances.spent + ${amount}`;
      const allowed = await db
        .insertInto("allowances")
        .values({ ...key, spent: amount, until })
        .onConflict((conflict) =>
          conflict
            .columns(["holderHash", "name"])
            .doUpdateSet({
              spent,
              until: sql`case when ${spent} < ${most} then allowances.until else ${until} end`,
            })
            .where(spent, "<=", most),
        )
        .returning("name")
        .executeTakeFirst();
      return allowed !== undefined;
    },
    refund: async (amount = 1) => {
      await db
        .updateTable("allowances")
        .set((row) => ({ spent: row("spent", "-", amount) }))
        .where((row) => row.and(key))
        .where("spent", ">=", amount)
        .execute();
    },
    isUsedUp: async () =>
      (await db
        .selectFrom("allowances")
        .select("name")
        .where((row) => row.and(key))
        .where("spent", ">=", most)
        .where("until", ">", now())
        .executeTakeFirst()) !== undefined,
  };
};

export const forgetAllowances = async (db: Db, holders: string[]): Promise<void> => {
  await db.deleteFrom("allowances").where("holderHash", "in", holders.map(hashOf)).execute();
};
