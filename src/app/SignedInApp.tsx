import type { InitialState } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useServices, useWorkspace } from "../hooks";
import type { RunningSession } from "../validation/records/runningSession";
import { BackgroundJobs } from "./jobs/BackgroundJobs";
import { Navigation, Stack } from "./Navigation";
import { STACK_SCREENS, type StackRoute } from "./stackScreens";

const screenOf = <Name extends StackRoute>(name: Name): ReactElement => (
  <Stack.Screen key={name} name={name} getComponent={STACK_SCREENS[name]} />
);

/** After a kill, the app reopens where the running session or a sign-in was. */
const resumeAt = (running: RunningSession | undefined, awaitsCode: boolean): InitialState => {
  const names: StackRoute[] = ["Home"];
  if (running?.stage === "debrief") names.push("ShotEntry", "Debrief");
  else if (running) names.push("ShotEntry");
  else if (awaitsCode) names.push("SignInAgain");
  return { index: names.length - 1, routes: names.map((name) => ({ name })) };
};

export const SignedInApp = (): ReactElement => {
  const { logbook } = useWorkspace();
  const { account } = useServices();
  const [initialState] = useState(() => resumeAt(logbook.running(), account.awaitsCode()));
  return (
    <>
      <Navigation initialState={initialState}>
        {(Object.keys(STACK_SCREENS) as StackRoute[]).map(screenOf)}
      </Navigation>
      <BackgroundJobs />
    </>
  );
};
