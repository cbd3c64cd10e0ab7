import { awardChanges, evidenceOf } from "../../rules/achievements/awards";
import { evidenceSchema } from "../../validation/records/badge";
import type { Collection } from "../store/collection";
import { openSettings } from "../store/settings";
import type { Workspace } from "../workspace";
import { hasFacts, storedFactsOf } from "./storedFacts";

const SESSIONS_PER_STEP = 25;
const PAUSE_MS = 20;

/**
 * Stores a derived record as the version just after the one that this phone knows. Anything newer
 * on the server then wins: a real edit of a goal, or a badge from a phone with more of the history.
 */
const amend = <T>(collection: Collection<T>, id: string, record: T): void =>
  collection.put(record, { mark: "pending", editedAt: (collection.row(id)?.editedAt ?? 0) + 1 });

/** Brings the badges, and each goal's `achieved`, in step with the sessions. */
export const settleAwards = ({ store, sessions, goals, badges, userId, sync }: Workspace): void => {
  const evidence = openSettings(store, "evidence", evidenceSchema);
  const history = sessions.list().map((row) => row.data);
  const now = evidenceOf(history, storedFactsOf, goals.all());
  const changes = awardChanges({ goals: goals.all(), badges: badges.all() }, evidence.get(), now);

  for (const { code, earnedAt } of changes.badges) {
    if (earnedAt === undefined) badges.delete(code);
    else amend(badges, code, { userId, code, earnedAt });
  }
  for (const goal of changes.goals) amend(goals, goal.id, goal);
  // Last, so that the next launch finishes what a kill has cut short.
  if (JSON.stringify(now) !== JSON.stringify(evidence.get())) evidence.update(now);
  if (changes.badges.length + changes.goals.length > 0) void sync.run();
};

/**
 * Settles the awards after launch and after each change, until it is stopped. A long history is
 * read in short steps, so that a tap never waits for it.
 */
export const keepAwards = (
  workspace: Workspace,
  write: (change: () => void) => void,
): (() => void) => {
  const { sessions, goals, badges } = workspace;
  let timer: ReturnType<typeof setTimeout>;
  const schedule = (): void => {
    clearTimeout(timer);
    timer = setTimeout(step, PAUSE_MS);
  };
  const step = (): void => {
    const unread = sessions.list().filter((row) => !hasFacts(row.data));
    for (const { data } of unread.slice(0, SESSIONS_PER_STEP)) storedFactsOf(data);
    if (unread.length > SESSIONS_PER_STEP) schedule();
    else write(() => settleAwards(workspace));
  };
  const subscriptions = [sessions, goals, badges].map(({ subscribe }) => subscribe(schedule));
  schedule();
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};
