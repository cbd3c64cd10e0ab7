import { useSyncExternalStore } from "react";
import { i18n } from "../i18n";
import type { Moment } from "../rules/simulator/run";
import { holdAwake } from "../services/device/holdAwake";
import { speaker } from "../services/device/speaker";
import type { Services } from "../services/services";
import { createSimulator, type Simulator } from "../services/simulator/simulator";
import { useServices } from "./useServices";

const simulators = new WeakMap<Services, Simulator>();

const openSimulator = (services: Services): Simulator => {
  const { platform, account } = services;
  const simulator = createSimulator({
    now: platform.now,
    say: (call) => speaker.say(i18n.t(`simulator.calls.${call}`), i18n.language),
    hush: speaker.hush,
    holdAwake,
  });
  let owner = services.workspace();
  account.state.subscribe(() => {
    if (services.workspace() !== owner) simulator.stop();
    owner = services.workspace();
  });
  simulators.set(services, simulator);
  return simulator;
};

/** The app's one simulator, which outlives every screen and stops at sign-out. */
export const useSimulator = (): [Moment | undefined, Simulator] => {
  const services = useServices();
  const simulator = simulators.get(services) ?? openSimulator(services);
  return [useSyncExternalStore(simulator.subscribe, simulator.moment), simulator];
};
