import type { PickedFile } from "../../types/pickedFile";
import { sum } from "../../utils/numbers";
import type { Session } from "../../validation/records/session";
import type { Workspace } from "../workspace";
import type { Circumstances, Found } from "./gatherer";
import { idFrom, originOf } from "./origin";
import { readSessions } from "./readSessions";
import { IMPORT_LIMITS, Refusal } from "./refusal";

type OnProgress = (share: number) => void;

/** `first` and `last` are when the earliest and the latest of them started. */
export type Count = { sessions: number; shots: number; first: number; last: number };

export type Preview = {
  fresh: Count;
  here: Count;
  splitDays: number;
  /** Stores every new session, or none. */
  add(onProgress: OnProgress): Promise<void>;
};

const countOf = (sessions: Found[]): Count => {
  const starts = sessions.map(({ startedAt }) => startedAt);
  return {
    sessions: sessions.length,
    shots: sum(sessions.map(({ shots }) => shots.length)),
    first: Math.min(...starts),
    last: Math.max(...starts),
  };
};

/** Reads a file and holds it against the log. Nothing is stored until `add`. */
export const previewImport = async (
  { sessions, logbook, sync, userId, now, newId }: Workspace,
  file: PickedFile,
  circumstances: Omit<Circumstances, "now">,
  onProgress: OnProgress,
): Promise<Preview> => {
  if (file.size > IMPORT_LIMITS.megabytes * 1_000_000) throw new Refusal("tooLarge");
  // Sessions that have not arrived yet would pass for new, and end up twice in the account.
  if (sync.state().incomplete) await sync.run();
  if (sync.state().incomplete) throw new Refusal("incomplete");
  const text = await file.text().catch(() => Promise.reject(new Refusal("unreadable")));
  const found = await readSessions(text, { ...circumstances, now: now() }, onProgress);

  const thatAreHere = (wanted: boolean): Found[] => {
    const ids = [...sessions.list().map(({ id }) => id), logbook.running()?.session.id ?? []];
    const origins = new Set(ids.flat().map(originOf));
    return found.sessions.filter(({ origin }) => origins.has(origin) === wanted);
  };
  const owned = ({ origin, ...session }: Found): Session => ({
    ...session,
    id: idFrom(origin, newId()),
    userId,
  });

  return {
    fresh: countOf(thatAreHere(false)),
    here: countOf(thatAreHere(true)),
    splitDays: found.splitDays,
    add: (onAdding) => {
      const fresh = thatAreHere(false).map(owned);
      return sessions.addAll(fresh, (done) => onAdding(done / fresh.length));
    },
  };
};
