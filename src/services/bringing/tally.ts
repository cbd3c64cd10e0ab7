import type { Row } from "../store/collection";
import { collectionOf } from "../store/records";
import type { Holding } from "./holding";
import { heldAsTwin, lackedRunning, lacks } from "./lacking";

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
  // A record that another source has deleted does not count.
  const isNews =
    (source: Holding, kind: "session" | "goal") =>
    ({ id }: Row<unknown>) =>
      [
        target,
        ...sources.filter((other) => collectionOf(other, kind).row(id)?.data === null),
      ].every((holding) => lacks(holding, source, kind, id));
  return tallyOf(
    sources.flatMap((source) => {
      const hasTwin = heldAsTwin(target, source);
      const news = liveOf(source.sessions.list().filter(isNews(source, "session")));
      return [...news.filter(({ id }) => !hasTwin(id)), lackedRunning(target, source)?.session];
    }),
    sources.flatMap((source) => source.goals.list().filter(isNews(source, "goal"))),
  );
};

export const tallyUnsynced = ({ sessions, goals, logbook }: Holding): Tally | undefined =>
  tallyOf([...liveOf(sessions.unsynced()), logbook.running()?.session], liveOf(goals.unsynced()));
