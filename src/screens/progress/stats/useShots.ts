import { useMemo } from "react";
import { useWorkspace } from "../../../hooks";
import { ofUsualLength } from "../../../rules/stats/shotFigures";
import type { Session, SessionSummary } from "../../../validation/records/session";

/** What each chart takes: sessions of one discipline and scoring mode, newest first. */
export type ChartProps = { sessions: readonly SessionSummary[] };

/** Unpacks the shots of these sessions and of no others. */
export const useShots = (summaries: readonly SessionSummary[]): Session[] => {
  const { sessions } = useWorkspace();
  return useMemo(
    () => summaries.flatMap(({ id }) => sessions.get(id) ?? []),
    [summaries, sessions],
  );
};

/** Unpacks the sessions of the usual length only, from `fewest` shots up. */
export const useUsualLength = (summaries: readonly SessionSummary[], fewest: number): Session[] =>
  useShots(useMemo(() => ofUsualLength(summaries, fewest), [summaries, fewest]));
