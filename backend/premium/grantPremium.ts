import { emailSchema } from "../../src/validation/forms/accountInput";
import type { Db } from "../db/tables";

/** Sets when an account's paid tier ends; an instant in the past withdraws it. */
export const grantPremium = async (db: Db, email: string, until: number): Promise<void> => {
  const { numUpdatedRows } = await db
    .updateTable("users")
    .set({ premiumUntil: until })
    .where("email", "=", emailSchema.parse(email))
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) === 0) throw new Error(`No account has the email ${email}`);
};
