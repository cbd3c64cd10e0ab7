import type { Disk } from "./disk";
import { createSignal } from "./signal";
import { upgrade } from "./upgrade";

export class StoreError extends Error {
  constructor(
    readonly reason: "writeFailed" | "otherTab" | "newerFormat",
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}

export const isOtherTab = (error: unknown): boolean =>
  error instanceof StoreError && error.reason === "otherTab";

export type Store = Required<Omit<Disk, "onOutsideChange" | "durable">> & {
  /** Call it straight after writing. It resolves once those writes are safe, or says why not. */
  durable(): Promise<void>;
  /** Calls back after each change, with its key. */
  watch(listener: (key: string) => void): () => void;
  /** Calls `emit` at once, or holds it back during `quietly`. */
  notify(emit: () => void): void;
  /** Makes many writes that the screens do not hear of until `release`. */
  quietly(write: () => void): void;
  release(): void;
};

const onDisk = <T>(work: () => T): T => {
  try {
    return work();
  } catch (cause) {
    throw new StoreError("writeFailed", cause);
  }
};

/** A disk with a format version, change listeners and one kind of write error. */
export const openStore = (disk: Disk): Store => {
  const { emit: announce, subscribe: watch } = createSignal<string>();
  const heldBack = new Set<() => void>();
  let quiet = false;
  const write = (key: string, change: () => void): void => {
    onDisk(change);
    announce(key);
  };

  if (!onDisk(() => upgrade(disk))) throw new StoreError("newerFormat");
  disk.onOutsideChange?.(announce);

  return {
    get: (key) => disk.get(key),
    keys: () => disk.keys(),
    set: (key, value) => write(key, () => disk.set(key, value)),
    remove: (key) => write(key, () => disk.remove(key)),
    setAll: (values) => {
      onDisk(() =>
        disk.setAll ? disk.setAll(values) : values.forEach((value, key) => disk.set(key, value)),
      );
      for (const key of values.keys()) announce(key);
    },
    checkpoint: () => disk.checkpoint?.(),
    scrub: () => onDisk(() => disk.scrub?.()),
    durable: async () => disk.durable?.(),
    watch,
    notify: (emit) => void (quiet ? heldBack.add(emit) : emit()),
    quietly: (work) => {
      quiet = true;
      try {
        work();
      } finally {
        quiet = false;
      }
    },
    release: () => {
      const emits = [...heldBack];
      heldBack.clear();
      emits.forEach((emit) => emit());
    },
  };
};
