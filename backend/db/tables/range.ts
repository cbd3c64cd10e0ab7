import type { Discipline } from "../../../src/validation/basics";

/** Days are `YYYY-MM-DD` and times are `HH:mm`, on the club's clock. A null user is a deleted one. */
export type RangeTables = {
  openHours: { clubId: string; weekday: number; opens: string; closes: string };
  closedDates: { clubId: string; date: string };
  guns: {
    id: string;
    clubId: string;
    label: string;
    kind: Discipline;
    serial: string;
    status: "ok" | "service" | "retired";
  };
  maintenanceLogs: {
    id: string;
    gunId: string;
    date: string;
    work: string;
    byUserId: string | null;
    createdAt: number;
  };
  bookings: {
    id: string;
    clubId: string;
    userId: string | null;
    lane: number;
    start: number;
    end: number;
    gunId: string | null;
    /** The id of the first booking of a weekly series. */
    recurrenceId: string | null;
    status: "booked" | "cancelled";
    /** Set where an admin cancelled another member's booking, which that member has yet to learn. */
    cancelledByClubAt: number | null;
  };
  fees: {
    id: string;
    clubId: string;
    userId: string | null;
    description: string | null;
    amountCents: number;
    dueDate: string;
    paymentRef: string | null;
    /** When the member said that they had paid. */
    reportedAt: number | null;
    /** When an admin confirmed it. */
    paidAt: number | null;
  };
  feeInstructions: { clubId: string; text: string };
  competitions: {
    id: string;
    clubId: string;
    name: string;
    date: string;
    firstStart: string;
    discipline: Discipline;
    relaySize: number;
    status: "draft" | "seeded" | "live" | "closed";
  };
  entries: {
    id: string;
    competitionId: string;
    userId: string | null;
    relay: number | null;
    lane: number | null;
    startTime: number | null;
    /** What the entrant was seeded by, in hundredths of a point a shot. */
    average: number | null;
    /** In tenths. */
    total: number | null;
  };
};
