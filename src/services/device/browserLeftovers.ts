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

const storeOf = (key: string): string => key.slice(0, key.indexOf("/"));

/**
 * A kill can put back into localStorage what was moved before, and has since been replaced or ended.
 * So a store that is in the database already takes only the sessions that it lacks.
 */
const moveReleased = async (database: BrowserDatabase, keys: string[]): Promise<void> => {
  const lacking = (await database.read(keys)).filter(({ text }) => text === null);
  const formats = await database.read([...new Set(keys.map((key) => `${storeOf(key)}/format`))]);
  const moved = formats.filter(({ text }) => text !== null).map(({ key }) => storeOf(key));
  await database.commit(
    lacking
      .filter(({ key }) => !moved.includes(storeOf(key)) || key.includes("/session/"))
      .map(({ key }) => ({ key, before: null, text: localStorage.getItem(key) })),
  );
  for (const key of keys) localStorage.removeItem(key);
};

/** Moves into the database what localStorage holds. Nothing here replaces a newer value. */
export const moveLeftovers = async (database: BrowserDatabase): Promise<void> => {
  const released = keysLeft().filter((key) => RELEASED_KEY.test(key));
  if (released.length > 0) await moveReleased(database, released);
  for (const key of keysLeft().filter((each) => each.startsWith(UNSAVED_PREFIX))) {
    for (const writes of JSON.parse(localStorage.getItem(key) ?? "[]") as Write[][]) {
      await database.commit(writes).catch((error) => {
        if (!isOtherTab(error)) throw error;
      });
    }
    localStorage.removeItem(key);
  }
};
