import type { Row } from "../store/collection";
import type { Holding } from "./holding";
import { isDeletedIn, lackedRunning, lacks } from "./lacking";

/** Records as a user counts them. A running session is one of the sessions. */
export type Tally = {
  sessions: number;
  goals: number;
  /** When the first and the last of the sessions started. */
  span: [first: number, last: number] | undefined;
};

type Dated = { id: string; startedAt: number };

/** Undefined where there is nothing. A record that two stores hold counts once. */
const tallyOf = (sessions: (Dated | undefined)[], goals: { id: string }[]): Tally | undefined => {
  const starts = [
    ...new Map(sessions.flatMap((each) => (each ? [[each.id, each.startedAt]] : []))).values(),
  ].sort((a, b) => a - b);
  const [first, last] = [starts[0], starts.at(-1)];
  if (starts.length + goals.length === 0) return undefined;
  return {
    sessions: starts.length,
    goals: new Set(goals.map(({ id }) => id)).size,
    span: first === undefined || last === undefined ? undefined : [first, last],
  };
};

const liveOf = <S>(rows: readonly Row<S>[]): S[] => rows.flatMap(({ data }) => data ?? []);

export const tallyLacked = (target: Holding, sources: Holding[]): Tally | undefined => {
  const isNews = (kind: "session" | "goal") => (row: Row<unknown>) =>
    lacks(target, kind, row) && !isDeletedIn(sources, kind, row);
  return tallyOf(
    sources.flatMap((source) => [
      ...liveOf(source.sessions.list().filter(isNews("session"))),
      lackedRunning(target, source)?.session,
    ]),
    sources.flatMap((source) => source.goals.list().filter(isNews("goal"))),
  );
};

export const tallyUnsynced = ({ sessions, goals, logbook }: Holding): Tally | undefined =>
  tallyOf([...liveOf(sessions.unsynced()), logbook.running()?.session], liveOf(goals.unsynced()));
