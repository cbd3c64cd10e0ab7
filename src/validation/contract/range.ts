import { bookingCalls, bookingRefusals } from "./bookings";
import { competitionCalls, competitionRefusals } from "./competitions";
import { feeCalls, feeRefusals } from "./fees";
import { gunCalls, gunRefusals } from "./guns";
import { timetableCalls } from "./timetable";

export const rangeCalls = {
  ...timetableCalls,
  ...bookingCalls,
  ...gunCalls,
  ...feeCalls,
  ...competitionCalls,
};

export const rangeRefusals = {
  ...bookingRefusals,
  ...gunRefusals,
  ...feeRefusals,
  ...competitionRefusals,
};
