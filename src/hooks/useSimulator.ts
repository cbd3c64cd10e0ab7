import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { i18n } from "../i18n";
import type { Moment } from "../rules/simulator/run";
import { holdAwake } from "../services/device/holdAwake";
import { speaker } from "../services/device/speaker";
import { openSimulator, type Simulator } from "../services/simulator/simulator";
import type { Workspace } from "../services/workspace";
import { useWorkspace } from "./useServices";
import { unheard } from "./useStored";

const simulators = new WeakMap<Workspace, Simulator>();

/** The account's one simulator, which outlives every screen. */
export const useSimulator = (): Simulator => {
  const workspace = useWorkspace();
  const simulator =
    simulators.get(workspace) ??
    openSimulator({
      store: workspace.store,
      now: workspace.now,
      say: (call) => speaker.say(i18n.t(`simulator.calls.${call}`), i18n.language),
      hush: speaker.hush,
      holdAwake,
    });
  simulators.set(workspace, simulator);
  return simulator;
};

/** Where the programme stands. A screen that is out of view does not tick. */
export const useMoment = (): Moment | undefined => {
  const { subscribe, moment } = useSimulator();
  return useSyncExternalStore(useIsFocused() ? subscribe : unheard, moment);
};
