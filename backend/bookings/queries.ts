import type { ExpressionBuilder, Expression, SelectQueryBuilder, SqlBool } from "kysely";
import { MINUTE, type Span } from "../../src/rules/range/clubTime";
import type { Booking } from "../../src/validation/contract/bookings";
import { RANGE_LIMITS } from "../../src/validation/rangeBasics";
import type { Db, Tables } from "../db/tables";

/** A club's bookings, with the names of their member and gun. */
export const bookingsOf = (
  db: Db,
  clubId: string,
): SelectQueryBuilder<Tables, "bookings", Booking> =>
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
