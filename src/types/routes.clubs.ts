export type ClubRoutes = {
  ClubForm: undefined;
  Members: undefined;
  ClubScoreboard: undefined;
  Plan: undefined;
  Athlete: { userId: string };
  AthleteSession: { sessionId: string };
  VerdictEditor: { sessionId: string };
};
