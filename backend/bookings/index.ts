import { spanOn } from "../../src/rules/range/clubTime";
import { calls } from "../../src/validation/contract";
import { loadClubRow } from "../clubs/loadClubRow";
import { takeTurn } from "../clubs/takeTurn";
import { fetchPage } from "../db/fetchPage";
import { found, Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { bookLane } from "./bookLane";
import { cancelBookings } from "./cancelBookings";
import { bookingsOf, heldDuring } from "./queries";
import { loadTimetable, replaceTimetable } from "./timetable";

export const bookings: Resource = ({ route, db, now }) => {
  route(calls.getTimetable, ({ caller }) => loadTimetable(db, caller.clubId));

  route(calls.saveTimetable, ({ caller, body }) =>
    takeTurn(db, caller, (transaction) => replaceTimetable(transaction, caller.clubId, body)),
  );

  route(calls.listBookings, ({ caller, query: { when, offset } }) =>
    fetchPage(
      bookingsOf(db, caller.clubId)
        .where((row) => row.and({ userId: caller.userId, status: "booked" }))
        .where("end", when === "past" ? "<=" : ">", now())
        .orderBy("start", when === "past" ? "desc" : "asc")
        .orderBy("id"),
      offset,
    ),
  );

  route(calls.bookLane, ({ caller, body }) =>
    takeTurn(db, caller, async (transaction, club) => ({
      bookings: await bookLane(transaction, {
        club,
        userId: caller.userId,
        request: body,
        now: now(),
      }),
    })),
  );

  route(calls.cancelBooking, ({ caller, params, body }) =>
    takeTurn(db, caller, async (transaction) => {
      const inClub = bookingsOf(transaction, caller.clubId);
      const booking = found(await inClub.where("id", "=", params.id).executeTakeFirst());
      if (booking.userId !== caller.userId && caller.role !== "admin")
        throw new Refusal("forbidden");
      if (booking.end <= now()) throw new Refusal("bookingOver");
      const { recurrenceId, start } = booking;
      const cancelled =
        body.following && recurrenceId !== null
          ? await inClub
              .where("recurrenceId", "=", recurrenceId)
              .where("start", ">=", start)
              .execute()
          : [booking];
      await cancelBookings(transaction, cancelled, now());
      return {};
    }),
  );

  route(calls.getDayBoard, async ({ caller, query }) => {
    const { lanes, timezone } = await loadClubRow(db, caller.clubId);
    const held = bookingsOf(db, caller.clubId).where(heldDuring(spanOn(timezone, query.date)));
    return { lanes, bookings: await held.orderBy("lane").orderBy("start").execute() };
  });
};
