import type { Disk } from "./disk";

export const STORE_FORMAT = 1;
const FORMAT_KEY = "format";

export class StoreError extends Error {
  constructor(
    readonly reason: "writeFailed" | "newerFormat",
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}

export type Store = Omit<Disk, "onOutsideChange"> & {
  /** Calls back after each change, with its key. */
  watch(listener: (key: string) => void): () => void;
};

/** A disk with a format version, change listeners and one kind of write error. */
export const openStore = (disk: Disk): Store => {
  const listeners = new Set<(key: string) => void>();
  const announce = (key: string): void => listeners.forEach((listener) => listener(key));
  const write = (key: string, change: () => void): void => {
    try {
      change();
    } catch (cause) {
      throw new StoreError("writeFailed", cause);
    }
    announce(key);
  };

  const format = disk.get(FORMAT_KEY);
  if (Number(format) > STORE_FORMAT) throw new StoreError("newerFormat");
  if (format === undefined) write(FORMAT_KEY, () => disk.set(FORMAT_KEY, String(STORE_FORMAT)));
  disk.onOutsideChange?.(announce);

  return {
    get: (key) => disk.get(key),
    keys: () => disk.keys(),
    set: (key, value) => write(key, () => disk.set(key, value)),
    remove: (key) => write(key, () => disk.remove(key)),
    watch: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
