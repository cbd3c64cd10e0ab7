import { lightFormat } from "date-fns/lightFormat";
import { inSteps } from "../../utils/inSteps";
import { sessionPacking } from "../store/sessionPacking";
import type { Workspace } from "../workspace";
import { shotsCsv } from "./shotsCsv";

type ShotExport = {
  fileName: string;
  text: string;
  sessions: number;
  /** Some of the account's history could not be fetched. */
  incomplete: boolean;
};

/** The whole history, oldest first, then the running session. */
export const exportShots = async (
  { sessions, logbook, sync, now }: Workspace,
  decimalComma: boolean,
): Promise<ShotExport> => {
  // A phone that has just signed in may hold only a part of the history.
  if (sync.state().incomplete) await sync.run();
  const running = logbook.running()?.session;
  const stored = sessions
    .list()
    .map((row) => row.data)
    .filter(({ id }) => id !== running?.id)
    .sort((a, b) => a.startedAt - b.startedAt);
  const { incomplete } = sync.state();
  const { head, rowsOf } = shotsCsv(decimalComma);
  const parts = [head];
  // Not through the collection, which would keep every shot in memory afterwards.
  await inSteps(stored, (part) => parts.push(...part.map(sessionPacking.unpack).map(rowsOf)));
  if (running) parts.push(rowsOf(running));
  return {
    // iOS refuses a name that the folder already holds.
    fileName: `shot-log-${lightFormat(now(), "yyyy-MM-dd-HHmmss")}.csv`,
    text: parts.join(""),
    sessions: parts.filter(Boolean).length - 1,
    incomplete,
  };
};
