import { randomUUID } from "node:crypto";
import { coveredUntil, periodsBegun, PLAN_CENTS_PER_MONTH } from "../../src/rules/club/clubPlan";
import { lockClub } from "../clubs/lockClub";
import { updateClub } from "../clubs/updateClub";
import type { Db } from "../db/tables";
import type { ClubRow, InvoiceRow } from "../db/tables/clubs";

/** The start of the oldest period that is owed, or Infinity. */
export const unpaidSince = async (db: Db, club: ClubRow): Promise<number> => {
  const oldest = await db
    .selectFrom("invoices")
    .select("periodStart")
    .where("clubId", "=", club.id)
    .where("paidAt", "is", null)
    .orderBy("periodStart")
    .executeTakeFirst();
  return oldest?.periodStart ?? Infinity;
};

/** Counts a period that has begun even before its invoice is written, so it needs no lock. */
export const hasOpenInvoice = async (db: Db, club: ClubRow, now: number): Promise<boolean> => {
  const invoices = await db
    .selectFrom("invoices")
    .select(["periodStart", "paidAt"])
    .where("clubId", "=", club.id)
    .execute();
  const written = new Set(invoices.map(({ periodStart }) => periodStart));
  return (
    invoices.some(({ paidAt }) => paidAt === null) ||
    periodsBegun(club, now).some(({ periodStart }) => !written.has(periodStart))
  );
};

const issueInvoices = async (transaction: Db, club: ClubRow, now: number): Promise<void> => {
  const invoices = periodsBegun(club, now).map((period) => ({
    ...period,
    id: randomUUID(),
    idempotencyKey: `${club.id}:${period.periodStart}`,
    clubId: club.id,
    billedTo: club.ownerId,
    amountCents: PLAN_CENTS_PER_MONTH,
  }));
  if (invoices.length === 0) return;
  await transaction
    .insertInto("invoices")
    .values(invoices)
    .onConflict((conflict) => conflict.column("idempotencyKey").doNothing())
    .execute();
};

/**
 * Bills each period that has begun, and extends the plan by what has been paid. Call it under the
 * club's lock.
 */
export const settleClub = async (transaction: Db, club: ClubRow, now: number): Promise<ClubRow> => {
  await issueInvoices(transaction, club, now);
  const subscribedUntil = coveredUntil(club, await unpaidSince(transaction, club), now);
  return updateClub(transaction, club.id, { subscribedUntil });
};

/** No timer runs, so whoever reads a club's invoices brings them up to date first. */
export const billClub = (db: Db, clubId: string, now: number): Promise<ClubRow> =>
  db
    .transaction()
    .execute(async (transaction) =>
      settleClub(transaction, await lockClub(transaction, clubId), now),
    );

type OpenInvoice = InvoiceRow & { clubName: string; billedEmail: string | null };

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
    .leftJoin("users", "users.id", "invoices.billedTo")
    .selectAll("invoices")
    .select(["clubs.name as clubName", "users.email as billedEmail"])
    .where("paidAt", "is", null)
    .orderBy("periodStart")
    .execute();
};

/** False when there is no such invoice. One that is paid already keeps its date. */
export const markInvoicePaid = async (db: Db, id: string, now: number): Promise<boolean> => {
  const invoice = await db
    .updateTable("invoices")
    .set(({ fn, val }) => ({ paidAt: fn.coalesce("paidAt", val(now)) }))
    .where("id", "=", id)
    .returning("clubId")
    .executeTakeFirst();
  if (!invoice) return false;
  await billClub(db, invoice.clubId, now);
  return true;
};
