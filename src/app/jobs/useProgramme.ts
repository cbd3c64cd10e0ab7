import { useEffect } from "react";
import { useServices, useWorkspace } from "../../hooks/useServices";
import { useSimulator } from "../../hooks/useSimulator";
import { followProgramme } from "../../services/simulator/followProgramme";

/** Runs the simulator's programme, also one that a kill cut short. Signing out ends it. */
export const useProgramme = (): void => {
  const services = useServices();
  const workspace = useWorkspace();
  const simulator = useSimulator();
  useEffect(() => {
    const stops = [simulator.wake(), followProgramme(simulator, workspace.logbook)];
    return () => {
      stops.forEach((stop) => stop());
      if (services.workspace() !== workspace) simulator.stop();
    };
  }, [services, simulator, workspace]);
};
