import type { InitialState } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWorkspace } from "../hooks";
import type { RunningSession } from "../validation/records/runningSession";
import { BackgroundJobs } from "./jobs/BackgroundJobs";
import { Navigation, Stack } from "./Navigation";
import { STACK_SCREENS, type StackRoute } from "./stackScreens";

const screenOf = <Name extends StackRoute>(name: Name): ReactElement => (
  <Stack.Screen key={name} name={name} component={STACK_SCREENS[name]} />
);

/** After a kill, the app reopens where the running session was. */
const resumeAt = (running: RunningSession | undefined): InitialState | undefined => {
  if (!running) return undefined;
  const names = ["Home", "ShotEntry", ...(running.stage === "debrief" ? ["Debrief"] : [])];
  return { index: names.length - 1, routes: names.map((name) => ({ name })) };
};

export const SignedInApp = (): ReactElement => {
  const { logbook } = useWorkspace();
  const [initialState] = useState(() => resumeAt(logbook.running()));
  return (
    <>
      <Navigation initialState={initialState}>
        {(Object.keys(STACK_SCREENS) as StackRoute[]).map(screenOf)}
      </Navigation>
      <BackgroundJobs />
    </>
  );
};
