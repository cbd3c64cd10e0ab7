import type { ReactElement } from "react";
import { useSimulator } from "../../../hooks";
import { ProgrammeChoice } from "./ProgrammeChoice";
import { RangeClock } from "./RangeClock";

export const Simulator = (): ReactElement => {
  const [moment, simulator] = useSimulator();
  return moment ? (
    <RangeClock moment={moment} simulator={simulator} />
  ) : (
    <ProgrammeChoice onStart={simulator.start} />
  );
};
