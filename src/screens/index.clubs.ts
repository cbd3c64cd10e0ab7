export * from "./athlete/Athlete";
export * from "./athlete-session/AthleteSession";
export * from "./club-form/ClubForm";
export * from "./club-scoreboard/ClubScoreboard";
export * from "./members/Members";
export * from "./plan/Plan";
export * from "./verdict-editor/VerdictEditor";
