export type RangeRoutes = {
  Timetable: undefined;
  DayBoard: undefined;
  Guns: undefined;
  GunDetails: { gunId: string };
  GunForm: { gunId?: string };
  Fees: undefined;
  FeeDetails: { feeId: string };
  FeeForm: { feeId?: string };
  Competitions: undefined;
  CompetitionDetails: { competitionId: string };
  CompetitionForm: { competitionId?: string };
  Entrants: { competitionId: string };
  LiveScoreboard: { competitionId: string };
};
