import { badgesOf } from "../../rules/achievements/badges";
import { progressOf } from "../../rules/goals/progress";
import { badgeCodeSchema } from "../../validation/records/badge";
import { amend } from "../store/amend";
import type { Workspace } from "../workspace";
import { storedFactsOf } from "./storedFacts";

/** Long enough for the screen that follows a Finish to be drawn. */
const FIRST_PAUSE_MS = 1000;
const PAUSE_MS = 20;
const SESSIONS_PER_STEP = 25;

/**
 * Gives the server its copy of the badges and of each goal's `achieved`. No screen reads that copy:
 * they all ask the sessions.
 */
export const reportAwards = ({ sessions, goals, badges, userId, sync }: Workspace): void => {
  const history = sessions.list().map((row) => row.data);
  const earned = badgesOf(history, storedFactsOf, goals.all());
  for (const code of badgeCodeSchema.options) {
    const earnedAt = earned[code];
    if (earnedAt === badges.get(code)?.earnedAt) continue;
    if (earnedAt === undefined) badges.delete(code);
    else badges.save({ userId, code, earnedAt });
  }
  const outdated = goals
    .all()
    .filter(
      (goal) => goal.achieved !== (progressOf(goal, history, storedFactsOf).metAt !== undefined),
    );
  for (const goal of outdated) amend(goals, { ...goal, achieved: !goal.achieved });
  if (outdated.length > 0) void sync.run();
};

/**
 * Reports after each sync that moved a session or a goal, since only then is the whole history
 * here. It reads that in short steps, and rests while a session is running.
 */
export const keepAwardsReported = (
  workspace: Workspace,
  write: (change: () => void) => void,
): (() => void) => {
  const { sessions, goals, sync, logbook } = workspace;
  let changed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const readFrom = (start: number): void => {
    const { running, error } = sync.state();
    if (running || error || logbook.running()) return;
    const rows = sessions.list();
    const end = start + SESSIONS_PER_STEP;
    for (const { data } of rows.slice(start, end)) storedFactsOf(data);
    if (end < rows.length) timer = setTimeout(readFrom, PAUSE_MS, end);
    else {
      changed = false;
      write(() => reportAwards(workspace));
    }
  };
  const stops = [
    ...[sessions, goals].map(({ subscribe }) => subscribe(() => (changed = true))),
    sync.subscribe(() => {
      clearTimeout(timer);
      if (changed) timer = setTimeout(readFrom, FIRST_PAUSE_MS, 0);
    }),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
};
