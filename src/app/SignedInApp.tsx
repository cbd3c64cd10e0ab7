import type { InitialState } from "@react-navigation/native";
import { type ComponentType, type ReactElement, useState } from "react";
import { useWorkspace } from "../hooks";
import * as screens from "../screens";
import type { Routes } from "../types/routes";
import type { RunningSession } from "../validation/runningSession";
import { BackgroundJobs } from "./BackgroundJobs";
import { HomeTabs, TABS } from "./HomeTabs";
import { Navigation, Stack } from "./Navigation";

const { SignIn, ProfileSetup, ...others } = screens;
const stacked = Object.entries(others).filter(([name]) => !(name in TABS)) as [
  keyof Routes,
  ComponentType,
][];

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
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="SignInAgain" component={SignIn} />
        <Stack.Screen name="Profile" component={ProfileSetup} />
        {stacked.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Navigation>
      <BackgroundJobs />
    </>
  );
};
