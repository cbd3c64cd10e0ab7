import { randomUUID } from "node:crypto";
import type { ExpressionBuilder, Expression, SqlBool } from "kysely";
import { coveredUntil, periodsBegun, PLAN_CENTS_PER_MONTH } from "../../src/rules/club/clubPlan";
import { lockClub } from "../clubs/lockClub";
import { updateClub } from "../clubs/updateClub";
import type { Db, Tables } from "../db/tables";
import type { ClubRow, InvoiceRow } from "../db/tables/clubs";

/** The club's own invoices, and those that its owner left open in another club. */
export const owedFor =
  ({ id, ownerId }: ClubRow) =>
  (row: ExpressionBuilder<Tables, "invoices">): Expression<SqlBool> =>
    row.or([row("clubId", "=", id), row("billedTo", "=", ownerId).and("paidAt", "is", null)]);

/** The start of the oldest period that is owed, or Infinity. */
export const unpaidSince = async (db: Db, club: ClubRow): Promise<number> => {
  const oldest = await db
    .selectFrom("invoices")
    .select("periodStart")
    .where(owedFor(club))
    .where("paidAt", "is", null)
    .orderBy("periodStart")
    .executeTakeFirst();
  return oldest?.periodStart ?? Infinity;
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
  const invoice = await db
    .updateTable("invoices")
    .set(({ fn, val }) => ({ paidAt: fn.coalesce("paidAt", val(now)) }))
    .where("id", "=", id)
    .returning(["clubId", "billedTo"])
    .executeTakeFirst();
  if (!invoice) return false;
  const waiting = await db
    .selectFrom("clubs")
    .select("id")
    .where((row) => row("id", "=", invoice.clubId).or("ownerId", "=", invoice.billedTo))
    .execute();
  for (const club of waiting) await billClub(db, club.id, now);
  return true;
};
