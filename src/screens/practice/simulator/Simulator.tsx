import type { ReactElement } from "react";
import { useMoment } from "../../../hooks";
import { ProgrammeChoice } from "./ProgrammeChoice";
import { RangeClock } from "./RangeClock";

export const Simulator = (): ReactElement => {
  const moment = useMoment();
  return moment ? <RangeClock moment={moment} /> : <ProgrammeChoice />;
};
