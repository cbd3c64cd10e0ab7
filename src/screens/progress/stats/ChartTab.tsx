import type { ComponentProps, ReactElement } from "react";
import { ScoredChart } from "../../../components";
import { useSessionSummaries, useWholeHistory } from "../../../hooks";
import type { SessionSummary } from "../../../validation/records/session";

type Props = Omit<ComponentProps<typeof ScoredChart<SessionSummary>>, "all">;

/** Apart from Stats, so that only a chart in view follows the sessions. */
export const ChartTab = (props: Props): ReactElement | null => {
  const all = useSessionSummaries();
  const history = useWholeHistory();
  return all.length > 0 || history.data ? <ScoredChart all={all} {...props} /> : null;
};
