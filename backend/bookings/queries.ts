import type { ExpressionBuilder, Expression, SelectQueryBuilder, SqlBool } from "kysely";
import { MINUTE, type Span } from "../../src/rules/range/clubTime";
import type { Booking } from "../../src/validation/contract/bookings";
import { RANGE_LIMITS } from "../../src/validation/rangeBasics";
import type { Db, Tables } from "../db/tables";

export type BookingRow = Omit<Booking, "clash">;

/** A club's bookings, with the names of their member and gun. */
export const bookingsOf = (
  db: Db,
  clubId: string,
): SelectQueryBuilder<Tables, "bookings", BookingRow> =>
  db
    .selectFrom("bookings")
    .selectAll()
    .select(({ selectFrom }) => {
      const gun = selectFrom("guns").whereRef("guns.id", "=", "bookings.gunId");
      const user = selectFrom("users").whereRef("users.id", "=", "bookings.userId");
      return [
        user.select("users.name").as("userName"),
        gun.select("guns.label").as("gunLabel"),
        gun.select("guns.status").as("gunStatus"),
      ];
    })
    .where("clubId", "=", clubId);

/** The bound on a booking's length lets the index on `start` skip the club's past. */
export const heldDuring =
  ({ start, end }: Span) =>
  (row: ExpressionBuilder<Tables, "bookings">): Expression<SqlBool> =>
    row.and([
      row("status", "=", "booked"),
      row("start", ">", start - RANGE_LIMITS.maxBookingMinutes * MINUTE),
      row("start", "<", end),
      row("end", ">", start),
    ]);

/** The bookings that touch a span, soonest first. */
export const bookingsDuring = (db: Db, clubId: string, span: Span): Promise<BookingRow[]> =>
  bookingsOf(db, clubId).where(heldDuring(span)).orderBy("start").orderBy("lane").execute();
