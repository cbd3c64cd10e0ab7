import { randomUUID } from "node:crypto";
import { bookingFault, weeklySlots } from "../../src/rules/range/booking";
import { type Span, spanOver } from "../../src/rules/range/clubTime";
import type { BookingRequest } from "../../src/validation/contract/bookings";
import { relayLanesDuring } from "../competitions/queries";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { findGun } from "../guns/findGun";
import { Refusal } from "../http/refusal";
import { isAmong } from "../http/seen";
import { dropReminders } from "../sync/reminders";
import { type BookingRow, bookingsOf, heldDuring } from "./queries";
import { remindOf } from "./reminders";
import { loadTimetable } from "./timetable";

type Order = { club: ClubRow; userId: string; request: BookingRequest; now: number };

const madeBy = (db: Db, { club, userId, request }: Order): Promise<BookingRow[]> =>
  bookingsOf(db, club.id)
    .where("userId", "=", userId)
    .where((row) => row.or({ id: request.id, recurrenceId: request.id }))
    .orderBy("start")
    .execute();

const refuseFaults = async (
  transaction: Db,
  { club, request, now }: Order,
  slots: readonly Span[],
): Promise<void> => {
  const { lane, gunId } = request;
  if (lane > club.lanes) throw new Refusal("noSuchLane", { lanes: club.lanes });
  if (gunId !== null && (await findGun(transaction, club.id, gunId)).status !== "ok")
    throw new Refusal("gunUnavailable");

  const span = spanOver(slots);
  const booked = await transaction
    .selectFrom("bookings")
    .select(["lane", "gunId", "start", "end"])
    .where("clubId", "=", club.id)
    .where(heldDuring(span))
    .where((row) => row.or(gunId === null ? { lane } : { lane, gunId }))
    .execute();
  const held = [...booked, ...(await relayLanesDuring(transaction, club.id, span, now))];
  const timetable = await loadTimetable(transaction, club.id);
  const fault = bookingFault(request, { zone: club.timezone, timetable, held, now });
  if (fault) throw new Refusal(fault.code, { dates: fault.dates });
};

const takeBack = async (transaction: Db, earlier: BookingRow[], now: number): Promise<void> => {
  if (earlier.some(({ end }) => end <= now)) throw new Refusal("bookingOver");
  const ids = earlier.map(({ id }) => id);
  await dropReminders(transaction, ids, now);
  await transaction.deleteFrom("bookings").where("id", "in", ids).execute();
};

/**
 * Books the whole series or none of it. A request that repeats an id gets what the first one made,
 * or replaces that if it asks for something else.
 */
export const bookLane = async (transaction: Db, order: Order): Promise<BookingRow[]> => {
  const { club, userId, request, now } = order;
  const slots = weeklySlots(club.timezone, request);
  const earlier = await madeBy(transaction, order);
  const wanted = slots.map(({ start, end }) => ({
    start,
    end,
    lane: request.lane,
    gunId: request.gunId,
  }));
  if (earlier.length === slots.length && earlier.every((row) => isAmong(row, wanted)))
    return earlier;
  if (earlier.length > 0) await takeBack(transaction, earlier, now);
  await refuseFaults(transaction, order, slots);

  const rows = slots.map(({ start, end }, week) => ({
    id: week === 0 ? request.id : randomUUID(),
    clubId: club.id,
    userId,
    lane: request.lane,
    start,
    end,
    gunId: request.gunId,
    recurrenceId: slots.length > 1 ? request.id : null,
    status: "booked" as const,
  }));
  const inserted = await transaction
    .insertInto("bookings")
    .values(rows)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .execute();
  if (inserted.length < rows.length) throw new Refusal("invalid", {}, "This id is in use");

  await remindOf(transaction, rows, now);
  return madeBy(transaction, order);
};
