import { bookingCalls, bookingRefusals } from "./bookings";
import { competitionCalls, competitionRefusals } from "./competitions";
import { feeCalls, feeRefusals } from "./fees";
import { gunCalls, gunRefusals } from "./guns";
import { timetableCalls, timetableRefusals } from "./timetable";

export const rangeCalls = {
  ...timetableCalls,
  ...bookingCalls,
  ...gunCalls,
  ...feeCalls,
  ...competitionCalls,
};

export const rangeRefusals = {
  ...timetableRefusals,
  ...bookingRefusals,
  ...gunRefusals,
  ...feeRefusals,
  ...competitionRefusals,
};

/** Refusals that only a call with `askFirst` gets. Without it, the same call is carried out. */
export const QUESTIONS = ["shutsOutBookings", "opensAlways", "relaysWhileClosed"] as const;
