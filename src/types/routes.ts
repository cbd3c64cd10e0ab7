import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { SessionPlan } from "../validation/records/session";
import type { GuideTopic } from "./guide";

export type TabName = "Log" | "History" | "Stats" | "Today" | "Book" | "Club" | "Settings";

/** What shows before the app itself opens. */
export type GateRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  BringThem: undefined;
  AccountDeleted: { userId: string };
};

export type Routes = GateRoutes & {
  SignInAgain: undefined;
  Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Profile: undefined;
  /** A plan fills the form in, and is not remembered as the usual one. */
  SessionSetup: { plan?: Partial<SessionPlan> } | undefined;
  SessionMenu: { sessionId: string };
  EditSession: { sessionId: string };
  SessionNote: undefined;
  ShotEntry: undefined;
  Corrections: { sessionId: string };
  Debrief: undefined;
  Guide: undefined;
  GuidePage: { topic: GuideTopic };
  SessionRead: { sessionId: string };
  VoiceSettings: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
  Goals: undefined;
  /** Without a goal, it makes a new one. */
  GoalForm: { goalId: string } | undefined;
  Achievements: undefined;
  Subscription: undefined;
  Simulator: undefined;
  Reminders: undefined;
  ClubForm: undefined;
  Members: undefined;
  ClubScoreboard: undefined;
  ClubPlan: undefined;
  Athlete: { userId: string; discipline?: SessionPlan["discipline"] };
  AthleteSession: { sessionId: string };
  VerdictEditor: { sessionId: string };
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

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
