import type { Disk, WriteBehind } from "../store/disk";
import { createSignal } from "../store/signal";
import { StoreError } from "../store/store";
import { DATABASE, type Entry, openBrowserDatabase, type Write } from "./browserDatabase";
import { leaveForNextLaunch, moveLeftovers } from "./browserLeftovers";

/** The writes of one task, which are stored together or not at all. */
type Batch = {
  writes: Map<string, Write>;
  awaited?: true;
  forced?: true;
  doom?: unknown;
  done: Promise<void>;
};

type BrowserDisks = WriteBehind & {
  openDisk(name: string): Disk;
  diskNames(): string[];
  wipeDisk(name: string): void;
  /** For a page that is about to close. */
  leave(): void;
};

/**
 * Every store of one tab. IndexedDB is asynchronous, so reads come from memory and writes follow
 * behind, in order. A write that builds on a value which another tab has replaced is refused.
 */
export const openBrowserDisks = (): BrowserDisks => {
  const database = openBrowserDatabase();
  const otherTabs = new BroadcastChannel(DATABASE);
  const changes = createSignal<string>();
  const losses = createSignal<unknown>();
  const stored = new Map<string, string>();
  const waiting: Batch[] = [];
  let filling: Batch | undefined;
  let loading: Promise<void> | undefined;
  let latest: Promise<unknown> = Promise.resolve();

  const inTurn = (work: () => Promise<void>): Promise<void> => {
    const done = latest.then(work);
    latest = done.catch(() => {});
    return done;
  };
  const remember = ({ key, text }: Entry): void =>
    void (text === null ? stored.delete(key) : stored.set(key, text));
  const get = (key: string): string | null => {
    const write = waiting.findLast((batch) => batch.writes.has(key))?.writes.get(key);
    return write ? write.text : (stored.get(key) ?? null);
  };
  const keysFrom = (prefix: string): string[] => {
    const unstored = waiting.flatMap((batch) => [...batch.writes.keys()]);
    return [...stored.keys(), ...new Set(unstored.filter((key) => !stored.has(key)))].filter(
      (key) => key.startsWith(prefix) && (waiting.length === 0 || get(key) !== null),
    );
  };

  const takeBack = async (batch: Batch, error: unknown): Promise<void> => {
    const keys = [...batch.writes.keys()];
    (await database.read(keys).catch(() => [])).forEach(remember);
    waiting.shift();
    // Whoever did not wait has gone on, and may have built later writes on these.
    if (!batch.awaited) for (const later of waiting) later.doom ??= error;
    keys.forEach(changes.emit);
    if (!batch.awaited) losses.emit(error);
  };
  const store = async (batch: Batch): Promise<void> => {
    // Clearing the site's data empties the disk and not the memory. So where someone relies on a
    // write, it goes to the disk even if it seems to change nothing.
    const writes = [...batch.writes.values()].filter(
      ({ text, before }) => batch.awaited || text !== before,
    );
    try {
      if (batch.doom) throw batch.doom;
      if (writes.length > 0) await database.commit(writes, batch.forced);
    } catch (error) {
      await takeBack(batch, error);
      throw error;
    }
    writes.forEach(remember);
    waiting.shift();
    if (writes.length > 0) otherTabs.postMessage(writes.map(({ key }) => key));
  };
  const beginBatch = (): Batch => {
    void Promise.resolve().then(() => (filling = undefined));
    const batch: Batch = { writes: new Map(), done: inTurn(() => store(batch)) };
    waiting.push(batch);
    return batch;
  };
  const write = (key: string, text: string | null): void => {
    const held = get(key);
    if (held === null && text === null) return;
    const { writes } = (filling ??= beginBatch());
    const { before } = writes.get(key) ?? { before: held };
    writes.set(key, { key, text, before });
  };

  otherTabs.onmessage = ({ data: keys }: MessageEvent<string[]>) =>
    void inTurn(async () => {
      (await database.read(keys)).forEach(remember);
      keys.forEach(changes.emit);
    });

  return {
    load: () =>
      (loading ??= inTurn(async () => {
        await moveLeftovers(database);
        (await database.readAll()).forEach(remember);
      }).catch((cause) => {
        loading = undefined;
        throw cause instanceof StoreError ? cause : new StoreError("writeFailed", cause);
      })),
    onLostWrite: losses.subscribe,
    leave: () =>
      leaveForNextLaunch(
        waiting.filter((batch) => !batch.doom).map((batch) => [...batch.writes.values()]),
      ),
    diskNames: () => [...new Set(keysFrom("").map((key) => key.slice(0, key.indexOf("/"))))],
    wipeDisk: (name) => {
      for (const key of keysFrom(`${name}/`)) write(key, null);
      if (filling) filling.forced = true;
    },
    openDisk: (name) => {
      const prefix = `${name}/`;
      return {
        get: (key) => get(prefix + key) ?? undefined,
        set: (key, value) => write(prefix + key, value),
        remove: (key) => write(prefix + key, null),
        keys: () => keysFrom(prefix).map((key) => key.slice(prefix.length)),
        onOutsideChange: (listener) =>
          void changes.subscribe((key) => {
            if (key.startsWith(prefix)) listener(key.slice(prefix.length));
          }),
        durable: async () => {
          if (filling) filling.awaited = true;
          await waiting.at(-1)?.done;
        },
      };
    },
  };
};
