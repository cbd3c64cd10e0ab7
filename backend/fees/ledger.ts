import type { SelectQueryBuilder } from "kysely";
import { wallTimeAt } from "../../src/rules/range/clubTime";
import { awaitsPayment, feeReference, feeReminderAt, feeStatus } from "../../src/rules/range/fees";
import type { Charge, Charged, Fee, FeeSave } from "../../src/validation/contract/fees";
import type { Page } from "../../src/validation/contract/wire";
import { currentMembers } from "../clubs/currentMembers";
import { isInClub } from "../clubs/takeTurn";
import { fetchPage } from "../db/fetchPage";
import type { Db, Tables } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { found, Refusal } from "../http/refusal";
import { mergeSave } from "../http/seen";
import { dropReminders, putReminders } from "../sync/reminders";
import { planCharge } from "./planCharge";

type Row = Tables["fees"] & Pick<Fee, "userName">;
type Payment = Partial<Pick<Row, "paymentRef" | "reportedAt" | "paidAt">>;

/** A club's fees. With a `userId`, a method sees only that member's. */
export type Ledger = {
  list(offset: number | undefined, userId?: string): Promise<Page<Fee>>;
  find(id: string, userId?: string): Promise<Fee>;
  save(id: string, fee: FeeSave): Promise<Fee>;
  charge(charge: Charge): Promise<Charged>;
  recordPayment(id: string, payment: Payment): Promise<Fee>;
  remove(fee: Fee): Promise<void>;
};

export const openLedger = (db: Db, club: ClubRow, now: number): Ledger => {
  const today = wallTimeAt(club.timezone, now).date;

  const feeOf = (row: Row): Fee => ({
    ...row,
    currency: "EUR",
    status: feeStatus(row, today),
    reference: feeReference(row.id),
  });

  const rowsOf = (userId?: string): SelectQueryBuilder<Tables, "fees", Row> =>
    db
      .selectFrom("fees")
      .selectAll()
      .select(({ selectFrom }) =>
        selectFrom("users").whereRef("users.id", "=", "fees.userId").select("name").as("userName"),
      )
      .where((row) => row.and({ clubId: club.id, userId }));

  const find: Ledger["find"] = async (id, userId) =>
    feeOf(found(await rowsOf(userId).where("id", "=", id).executeTakeFirst()));

  const remind = (id: string, userId: string, dueDate: string): Promise<void> => {
    const fireAt = feeReminderAt(club.timezone, dueDate);
    return putReminders(db, [{ id, userId, fireAt, kind: "fee", sent: false }], now);
  };

  /** A fee has a reminder for as long as a current member has yet to pay it. */
  const withReminder = async (id: string): Promise<Fee> => {
    const fee = await find(id);
    const { userId, dueDate } = fee;
    await dropReminders(db, [id], now);
    if (userId && awaitsPayment(fee) && (await isInClub(db, club.id, userId)))
      await remind(id, userId, dueDate);
    return fee;
  };

  const save: Ledger["save"] = async (id, fee) => {
    const held = await rowsOf().where("id", "=", id).executeTakeFirst();
    if (held?.paidAt) throw new Refusal("feePaid");
    const input = mergeSave(held, fee);
    const sameMember = held?.userId === input.userId;
    if (!sameMember && !(await isInClub(db, club.id, input.userId))) throw new Refusal("notInClub");
    // A member's report is of the amount that they were asked for.
    const sameDebt = sameMember && held.amountCents === input.amountCents;
    const change = sameDebt ? input : { ...input, reportedAt: null, paymentRef: null };
    await db
      .insertInto("fees")
      .values({ ...input, id, clubId: club.id })
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet(change).where("fees.clubId", "=", club.id),
      )
      .execute();
    return sameDebt && held.dueDate === input.dueDate ? find(id) : withReminder(id);
  };

  const remove: Ledger["remove"] = async ({ id }) => {
    await dropReminders(db, [id], now);
    await db.deleteFrom("fees").where("id", "=", id).execute();
  };

  const addAll = async ({ fees, description, amountCents, dueDate }: Charge): Promise<void> => {
    const members = await currentMembers(db, club.id).select("userId").execute();
    const inClub = new Set(members.map(({ userId }) => userId));
    if (fees.some(({ userId }) => !inClub.has(userId))) throw new Refusal("notInClub");
    const added = await db
      .insertInto("fees")
      .values(fees.map((fee) => ({ ...fee, description, amountCents, dueDate, clubId: club.id })))
      .onConflict((conflict) => conflict.column("id").doNothing())
      .returning("id")
      .execute();
    if (added.length < fees.length) throw new Refusal("notFound");
    for (const { id, userId } of fees) await remind(id, userId, dueDate);
  };

  return {
    find,
    save,
    remove,

    list: async (offset, userId) => {
      const { items, next } = await fetchPage(
        rowsOf(userId)
          .orderBy("paidAt", (order) => order.desc().nullsFirst())
          .orderBy("reportedAt", (order) => order.asc().nullsLast())
          .orderBy("dueDate")
          .orderBy("userName")
          .orderBy("id"),
        offset,
      );
      return { items: items.map(feeOf), next };
    },

    charge: async (charge) => {
      const { fees, dropped = [], seen, ...terms } = charge;
      const ids = [...fees.map(({ id }) => id), ...dropped];
      const earlier = await rowsOf().where("id", "in", ids).execute();
      const others = await rowsOf()
        .where((row) => row.and({ amountCents: terms.amountCents, dueDate: terms.dueDate }))
        .where("id", "not in", ids)
        .execute();
      const plan = planCharge(charge, earlier.map(feeOf), others.map(feeOf));
      if (plan.add.length > 0) await addAll({ ...terms, fees: plan.add });
      for (const { id, userId } of plan.amend) await save(id, { ...terms, userId });
      for (const fee of plan.remove) await remove(fee);
      return {
        added: plan.add.length,
        leftOut: plan.leftOut.map(({ userName }) => userName),
        kept: plan.kept.map(({ userName }) => userName),
      };
    },

    recordPayment: async (id, payment) => {
      await db.updateTable("fees").set(payment).where("id", "=", id).execute();
      return withReminder(id);
    },
  };
};
