import { type IDBPDatabase, openDB } from "idb";
import { StoreError } from "../store/store";

export const DATABASE = "shot-log";
export const TABLE = "values";

/** Null is a missing key. */
export type Entry = { key: string; text: string | null };

/** `before` is what the writer took the key to hold. */
export type Write = Entry & { before: string | null };

export type BrowserDatabase = {
  readAll(): Promise<Entry[]>;
  read(keys: string[]): Promise<Entry[]>;
  /**
   * Makes all the writes or none, and resolves once they would survive a power cut. Unless forced,
   * it refuses to replace what the writer has not seen.
   */
  commit(writes: Write[], forced?: boolean): Promise<void>;
};

const fits = ({ before, text }: Write, held: string | null): boolean =>
  held === before || held === text;

export const openBrowserDatabase = (): BrowserDatabase => {
  let connection: Promise<IDBPDatabase> | undefined;
  // Browsers drop the connection of a page in the background, so any failure opens another.
  const using = async <T>(work: (database: IDBPDatabase) => Promise<T>): Promise<T> => {
    try {
      connection ??= openDB(DATABASE, 1, {
        upgrade: (database) => void database.createObjectStore(TABLE, { keyPath: "key" }),
        terminated: () => (connection = undefined),
      });
      return await work(await connection);
    } catch (cause) {
      if (cause instanceof StoreError) throw cause;
      connection = undefined;
      throw new StoreError("writeFailed", cause);
    }
  };

  return {
    readAll: () => using((database) => database.getAll(TABLE)),
    read: (keys) =>
      using(async (database) => {
        const { store, done } = database.transaction(TABLE);
        const [found] = await Promise.all([Promise.all(keys.map((key) => store.get(key))), done]);
        return keys.map((key, index) => found[index] ?? { key, text: null });
      }),
    commit: (writes, forced) =>
      using(async (database) => {
        const { store, done } = database.transaction(TABLE, "readwrite", { durability: "strict" });
        const checkAndWrite = async (): Promise<unknown> => {
          const held = await Promise.all(writes.map(({ key }) => store.get(key)));
          if (!forced && !writes.every((write, index) => fits(write, held[index]?.text ?? null)))
            throw new StoreError("otherTab");
          return Promise.all(
            writes.map(({ key, text }) =>
              text === null ? store.delete(key) : store.put({ key, text }),
            ),
          );
        };
        await Promise.all([checkAndWrite(), done]);
      }),
  };
};
