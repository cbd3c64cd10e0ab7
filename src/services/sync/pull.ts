import type { PullQuery } from "../../validation/contract/sync";
import { RECORD_KINDS } from "../../validation/contract/syncedKinds";
import type { Api } from "../api/api";
import { collectionOf, type Records } from "../store/records";
import type { Store } from "../store/store";
import type { Progress } from "./progress";
import { storePage } from "./storePage";
import { writeQuietly } from "./writeQuietly";

/** A smaller difference between the clocks may be only the time that the answer took. */
const CLOCK_TOLERANCE_MS = 30_000;

type Needs = {
  store: Store;
  records: Records;
  progress: Progress;
  api: Api;
  now(): number;
};

const rewindForUnreadable = ({ records, progress }: Needs): void => {
  const unreadable = RECORD_KINDS.flatMap((kind) => collectionOf(records, kind).unreadableIds());
  const { pulledAgainFor } = progress.get();
  if (unreadable.some((id) => !pulledAgainFor.includes(id)))
    progress.update({ cursor: undefined, pulledAgainFor: unreadable });
  else if (unreadable.length < pulledAgainFor.length)
    progress.update({ pulledAgainFor: unreadable });
};

/** An answer that was long on its way, as to an app put to sleep, says nothing of the clock. */
const measureClock = ({ progress, now }: Needs, askedAt: number, serverTime: number): void => {
  if (Math.abs(now() - askedAt) > CLOCK_TOLERANCE_MS) return;
  const offset = serverTime - now();
  progress.update({ clockOffset: Math.abs(offset) > CLOCK_TOLERANCE_MS ? offset : 0 });
};

/** Fetches and stores every page of changes, and calls `onPage` after each. */
export const pull = async (needs: Needs, onPage: () => void): Promise<void> => {
  const { store, progress, api, now } = needs;
  const place = (): Pick<PullQuery, "cursor" | "backlog"> => {
    const { cursor, backlog } = progress.get();
    return { cursor, backlog: cursor ? backlog : "all" };
  };
  await writeQuietly(store, () => rewindForUnreadable(needs));
  for (;;) {
    const from = place();
    const askedAt = now();
    const page = await api.pullChanges({ query: { ...from, seen: progress.get().seen } });
    // Another browser tab has moved on meanwhile, and may hold newer versions than this page.
    if (place().cursor !== from.cursor || place().backlog !== from.backlog) continue;
    measureClock(needs, askedAt, page.serverTime);
    if (!(await storePage(needs, page))) continue;
    onPage();
    if (!page.more) return;
  }
};
