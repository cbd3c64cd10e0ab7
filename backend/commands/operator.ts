import { existsSync } from "node:fs";
import { millisecondsInDay } from "date-fns/constants";
import { oneLine } from "../../src/utils/typedText";
import { emailSchema } from "../../src/validation/forms/accountInput";
import { daySchema } from "../../src/validation/basics";
import { signOutEveryone } from "../accounts/signOutEveryone";
import { listOpenInvoices, markInvoicePaid } from "../billing/invoices";
import { type DatabaseAddress, openDatabase } from "../db/openDatabase";
import type { Db } from "../db/tables";
import { grantPremium } from "../premium/grantPremium";

/** Never starts a new file, which would only hide a wrong DATA_DIR. */
export const withDatabase = async (
  database: DatabaseAddress,
  work: (db: Db) => Promise<string>,
): Promise<string> => {
  if ("file" in database && !existsSync(database.file)) {
    throw new Error(`There is no ${database.file}. Use the server's DATA_DIR.`);
  }
  const db = await openDatabase(database);
  return work(db).finally(() => db.destroy());
};

export const grantUntil = async (db: Db, typedEmail: string, day: string): Promise<string> => {
  const email = emailSchema.safeParse(typedEmail).data;
  if (!email) throw new Error(`${typedEmail} is not an email address.`);
  if (!daySchema.safeParse(day).success || day < "1970" || day > "9999") {
    throw new Error(`${day} is not a day such as 2030-12-31.`);
  }
  await grantPremium(db, email, Date.parse(day) + millisecondsInDay);
  return `The paid tier of ${email} ends with ${day} (UTC).`;
};

export const signOutAll = async (db: Db): Promise<string> => {
  await signOutEveryone(db);
  return "Everyone has to sign in again.";
};

const dayOf = (instant: number): string => new Date(instant).toISOString().slice(0, 10);

export const listInvoices = async (db: Db): Promise<string> => {
  const lines = (await listOpenInvoices(db, Date.now())).map((invoice) =>
    [
      invoice.id,
      dayOf(invoice.periodStart),
      `${(invoice.amountCents / 100).toFixed(2)} EUR`,
      oneLine(invoice.billedEmail ?? "deleted account"),
      // A club names itself, and must not be able to steer the terminal.
      oneLine(invoice.clubName),
    ].join("\t"),
  );
  return lines.join("\n") || "No invoice is open.";
};

export const markPaid = async (db: Db, id: string): Promise<string> => {
  if (await markInvoicePaid(db, id, Date.now())) return `Invoice ${id} is paid.`;
  throw new Error(`There is no invoice ${id}. "shot-log invoices" lists the open ones.`);
};
