import { spanOn, wallTimeAt } from "../../src/rules/range/clubTime";
import { openingTimes } from "../../src/rules/range/openingTimes";
import { calls } from "../../src/validation/contract";
import { loadClubRow } from "../clubs/loadClubRow";
import { takeTurn } from "../clubs/takeTurn";
import { relayLanesDuring } from "../competitions/queries";
import { fetchPage } from "../db/fetchPage";
import { found, Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { bookLane } from "./bookLane";
import { cancelBookings } from "./cancelBookings";
import { clashesWithTimetable, flagClashes } from "./clashes";
import { bookingsOf, heldDuring } from "./queries";
import { saveTimetable } from "./saveTimetable";
import { loadTimetable } from "./timetable";

export const bookings: Resource = ({ route, db, now }) => {
  route(calls.getTimetable, async ({ caller }) => {
    const club = await loadClubRow(db, caller.clubId);
    const timetable = await loadTimetable(db, club.id);
    const admin = caller.role === "admin";
    return {
      ...timetable,
      clashes: admin ? await clashesWithTimetable(db, club, timetable, now()) : [],
    };
  });

  route(calls.saveTimetable, ({ caller, body }) =>
    takeTurn(db, caller, async (transaction, club) => {
      const timetable = await saveTimetable(transaction, club, body, now());
      return {
        ...timetable,
        clashes: await clashesWithTimetable(transaction, club, timetable, now()),
      };
    }),
  );

  route(calls.listBookings, async ({ caller, query: { when, offset } }) => {
    const club = await loadClubRow(db, caller.clubId);
    const { items, next } = await fetchPage(
      bookingsOf(db, club.id)
        .where("userId", "=", caller.userId)
        .where((row) => row("status", "=", "booked").or("cancelledByClubAt", "is not", null))
        .where("end", when === "past" ? "<=" : ">", now())
        .orderBy("start", when === "past" ? "desc" : "asc")
        .orderBy("id"),
      offset,
    );
    return { items: await flagClashes(db, club, items, now()), next };
  });

  route(calls.bookLane, ({ caller, body }) =>
    takeTurn(db, caller, async (transaction, club) => {
      const order = { club, userId: caller.userId, request: body, now: now() };
      const made = await bookLane(transaction, order);
      return { bookings: await flagClashes(transaction, club, made, now()) };
    }),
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
      await cancelBookings(transaction, cancelled, now(), booking.userId !== caller.userId);
      return {};
    }),
  );

  route(calls.getDayBoard, async ({ caller, query }) => {
    const club = await loadClubRow(db, caller.clubId);
    const day = spanOn(query.timezone ?? club.timezone, query.date);
    const held = bookingsOf(db, club.id).where(heldDuring(day)).orderBy("lane").orderBy("start");
    const { closedOn } = openingTimes(club.timezone, await loadTimetable(db, club.id));
    const clubDates = [day.start, day.end - 1].map((at) => wallTimeAt(club.timezone, at).date);
    return {
      lanes: club.lanes,
      bookings: await flagClashes(db, club, await held.execute(), now()),
      relayLanes: await relayLanesDuring(db, club.id, day, now()),
      closedDates: [...new Set(clubDates)].filter(closedOn),
    };
  });
};
