export type RangeRoutes = {
  Timetable: undefined;
  DayBoard: undefined;
  Guns: undefined;
  Fees: undefined;
  Competitions: undefined;
};
