import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ClubRoutes } from "./routes.clubs";
import type { ProgressRoutes } from "./routes.progress";
import type { RangeRoutes } from "./routes.range";
import type { ReadRoutes } from "./routes.read";
import type { SyncRoutes } from "./routes.sync";
import type { ToolRoutes } from "./routes.tools";
import type { VoiceRoutes } from "./routes.voice";

export type TabName = "Log" | "History" | "Stats" | "Today" | "Book" | "Club" | "Settings";

export type Routes = {
  SignIn: undefined;
  SignInAgain: undefined;
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Profile: undefined;
  SessionSetup: undefined;
  ShotEntry: undefined;
  Corrections: { sessionId: string };
  Debrief: undefined;
} & ReadRoutes &
  VoiceRoutes &
  SyncRoutes &
  ProgressRoutes &
  ToolRoutes &
  ClubRoutes &
  RangeRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
