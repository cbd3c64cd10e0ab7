import { isOtherTab } from "../store/store";
import type { BrowserDatabase, Write } from "./browserDatabase";

/** What the first release kept in localStorage. Other apps may share the origin. */
const RELEASED_KEY = /^(device|vault|notifications|[0-9a-f-]{36}@[^/]+)\//;
const UNSAVED_PREFIX = "shot-log-unsaved/";

/** A closing page cannot wait for the database, but localStorage takes its last writes at once. */
export const leaveForNextLaunch = (batches: Write[][]): void => {
  if (batches.length > 0)
    localStorage.setItem(
      `${UNSAVED_PREFIX}${Date.now()}/${Math.random()}`,
      JSON.stringify(batches),
    );
};

const keysLeft = (): string[] =>
  Array.from({ length: localStorage.length }, (_, index) => localStorage.key(index) ?? "").sort();

/**
 * Moves into the database what localStorage holds. A kill can bring back what was moved before, so
 * nothing here replaces a newer value.
 */
export const moveLeftovers = async (database: BrowserDatabase): Promise<void> => {
  const released = keysLeft().filter((key) => RELEASED_KEY.test(key));
  if (released.length > 0) {
    const lacking = (await database.read(released)).filter(({ text }) => text === null);
    await database.commit(
      lacking.map(({ key }) => ({ key, before: null, text: localStorage.getItem(key) })),
    );
    for (const key of released) localStorage.removeItem(key);
  }
  for (const key of keysLeft().filter((each) => each.startsWith(UNSAVED_PREFIX))) {
    for (const writes of JSON.parse(localStorage.getItem(key) ?? "[]") as Write[][]) {
      await database.commit(writes).catch((error) => {
        if (!isOtherTab(error)) throw error;
      });
    }
    localStorage.removeItem(key);
  }
};
