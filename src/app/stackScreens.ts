import type { ComponentType } from "react";
import * as screens from "../screens";
import type { GateRoutes, Routes, ScreenProps } from "../types/routes";
import { Home } from "./Home";
import { needingAccount } from "./needingAccount";

export type StackRoute = Exclude<keyof Routes, keyof GateRoutes>;

/**
 * A route without a screen, or a screen that expects other parameters, is a type error. Each screen
 * stands in a function, so that its code first runs when it is opened.
 */
export const STACK_SCREENS: { [Name in StackRoute]: () => ComponentType<ScreenProps<Name>> } = {
  Home: () => Home,
  SignInAgain: () => screens.SignIn,
  Profile: () => screens.ProfileSetup,
  SessionSetup: () => screens.SessionSetup,
  SessionMenu: () => screens.SessionMenu,
  EditSession: () => screens.EditSession,
  SessionNote: () => screens.SessionNote,
  ShotEntry: () => screens.ShotEntry,
  Corrections: () => screens.Corrections,
  Debrief: () => screens.Debrief,
  Guide: () => screens.Guide,
  GuidePage: () => screens.GuidePage,
  SessionRead: () => screens.SessionRead,
  VoiceSettings: () => screens.VoiceSettings,
  SyncStatus: () => screens.SyncStatus,
  DeleteAccount: () => screens.DeleteAccount,
  Goals: () => screens.Goals,
  GoalForm: () => screens.GoalForm,
  Achievements: needingAccount(() => screens.Achievements, "achievements.title", "paid"),
  Subscription: needingAccount(() => screens.Subscription, "settings.subscription", "paid"),
  Simulator: () => screens.Simulator,
  Reminders: () => screens.Reminders,
  ClubForm: () => screens.ClubForm,
  Members: () => screens.Members,
  ClubScoreboard: () => screens.ClubScoreboard,
  ClubPlan: () => screens.ClubPlan,
  Athlete: () => screens.Athlete,
  AthleteSession: () => screens.AthleteSession,
  VerdictEditor: () => screens.VerdictEditor,
  Timetable: () => screens.Timetable,
  DayBoard: () => screens.DayBoard,
  Guns: () => screens.Guns,
  GunDetails: () => screens.GunDetails,
  GunForm: () => screens.GunForm,
  Fees: () => screens.Fees,
  FeeDetails: () => screens.FeeDetails,
  FeeForm: () => screens.FeeForm,
  Competitions: () => screens.Competitions,
  CompetitionDetails: () => screens.CompetitionDetails,
  CompetitionForm: () => screens.CompetitionForm,
  Entrants: () => screens.Entrants,
  LiveScoreboard: () => screens.LiveScoreboard,
};
