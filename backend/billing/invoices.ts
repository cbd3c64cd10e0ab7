import { randomUUID } from "node:crypto";
import { periodsBegun, PLAN_CENTS_PER_MONTH } from "../../src/rules/clubPlan";
import { lockClub } from "../clubs/lockClub";
import type { Db } from "../db/tables";
import type { ClubRow, InvoiceRow } from "../db/tables/clubs";

/** Bills each period that has begun and has no invoice yet. Call it under the club's lock. */
export const issueInvoices = async (transaction: Db, club: ClubRow, now: number): Promise<void> => {
  const invoices = periodsBegun(club, now).map((period) => ({
    ...period,
    id: randomUUID(),
    idempotencyKey: `${club.id}:${period.periodStart}`,
    clubId: club.id,
    amountCents: PLAN_CENTS_PER_MONTH,
  }));
  if (invoices.length === 0) return;
  await transaction
    .insertInto("invoices")
    .values(invoices)
    .onConflict((conflict) => conflict.column("idempotencyKey").doNothing())
    .execute();
};

/** No timer runs, so whoever reads a club's invoices brings them up to date first. */
export const billClub = (db: Db, clubId: string, now: number): Promise<ClubRow> =>
  db.transaction().execute(async (transaction) => {
    const club = await lockClub(transaction, clubId);
    await issueInvoices(transaction, club, now);
    return club;
  });

type OpenInvoice = InvoiceRow & { clubName: string; ownerEmail: string | null };

/** Every club's unpaid invoices, the oldest first. */
export const listOpenInvoices = async (db: Db, now: number): Promise<OpenInvoice[]> => {
  const subscribers = await db
    .selectFrom("clubs")
    .select("id")
    .where("subscribedFrom", "<=", now)
    .execute();
  for (const { id } of subscribers) await billClub(db, id, now);
  return db
    .selectFrom("invoices")
    .innerJoin("clubs", "clubs.id", "invoices.clubId")
    .leftJoin("users", "users.id", "clubs.ownerId")
    .selectAll("invoices")
    .select(["clubs.name as clubName", "users.email as ownerEmail"])
    .where("paidAt", "is", null)
    .orderBy("periodStart")
    .execute();
};

/** False when there is no such invoice. One that is paid already keeps its date. */
export const markInvoicePaid = async (db: Db, id: string, now: number): Promise<boolean> => {
  const { numUpdatedRows } = await db
    .updateTable("invoices")
    .set(({ fn, val }) => ({ paidAt: fn.coalesce("paidAt", val(now)) }))
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};
