import type { MMKV, RecoveryStrategy } from "react-native-mmkv";
import type { Disk } from "./disk";

export type OpenFile = (options: { id: string; recoveryStrategy: RecoveryStrategy }) => MMKV;

/** Each call but a read throws where the disk is full. */
export type FilePair = Required<Omit<Disk, "onOutsideChange" | "durable">> & {
  isEmpty(): boolean;
  wipe(): void;
};

/** No phone has larger memory pages. */
const PAGE_BYTES = 16_384;

/** The file with the higher number is right, and one with none may hold only a part. */
const GENERATION_KEY = "generation";
const PADDING_KEY = "padding";
const BLANK_KEY = "blank";
const OWN_KEYS = [GENERATION_KEY, PADDING_KEY, BLANK_KEY];

const keysOf = (file: MMKV): string[] => file.getAllKeys().filter((key) => !OWN_KEYS.includes(key));
const generationOf = (file: MMKV): number => Number(file.getString(GENERATION_KEY) ?? 0);

const put = (file: MMKV, key: string, value: string | undefined): void => {
  if (value !== undefined) file.set(key, value);
  // A removal is appended like any write, and a full disk refuses it without a throw.
  else if (!file.remove(key) && file.contains(key)) throw new Error(`Could not remove ${key}`);
};

const align = (from: MMKV, to: MMKV, keys: Iterable<string>): void => {
  for (const key of keys) {
    const value = from.getString(key);
    if (value !== to.getString(key)) put(to, key, value);
  }
};

/** `trim` is MMKV's only call that confirms and flushes, and it skips a file of one page. */
const flush = (file: MMKV): void => {
  if (!file.contains(PADDING_KEY)) file.set(PADDING_KEY, " ".repeat(PAGE_BYTES));
  file.trim();
};

/** Numbers a file that had no number. No cut then takes it back to a part, or to having none. */
const seal = (file: MMKV, generation: number): void => {
  flush(file);
  file.set(GENERATION_KEY, String(generation));
  flush(file);
};

/** MMKV appends, and cuts its file only at a page's end, so old bytes lie beyond the last value. */
const overwriteOldBytes = (file: MMKV): void => {
  file.set(BLANK_KEY, " ".repeat(PAGE_BYTES + 2 * file.byteSize));
  file.remove(BLANK_KEY);
  file.trim();
};

/**
 * One store as two MMKV files: the one in use, and a copy as of the last checkpoint. A flush
 * rewrites a file in place, as MMKV also does by itself to make room, and a cut in the middle
 * ruins it. So only one is rewritten at a time, and the other then restores it.
 */
export const openFilePair = (openFile: OpenFile, id: string, copyId: string): FilePair => {
  // A file that is discarded on error opens in a state that it once had, or empty. One that is
  // recovered can lack any of its keys, which is better only where there is no copy.
  const copy = openFile({ id: copyId, recoveryStrategy: "discard-on-error" });
  const main = openFile({
    id,
    recoveryStrategy: generationOf(copy) > 0 ? "discard-on-error" : "recover-on-error",
  });
  const changed = new Set<string>();
  let generation = Math.max(generationOf(main), generationOf(copy));
  let mainIsAhead = false;

  const putAhead = (file: MMKV): void => {
    file.set(GENERATION_KEY, String(++generation));
    mainIsAhead = file === main;
  };
  const write = (key: string, value?: string): void => {
    if (!mainIsAhead) putAhead(main);
    changed.add(key);
    put(main, key, value);
  };
  const checkpoint = (): void => {
    if (generationOf(main) === 0) putAhead(main);
    put(copy, GENERATION_KEY, undefined);
    align(main, copy, changed);
    putAhead(copy);
    flush(copy);
    flush(main);
    // Equal numbers say that both are flushed. This also reloads the file, so that no shot has to.
    main.set(GENERATION_KEY, String(generation));
    changed.clear();
  };
  const restore = (): void => {
    main.clearAll();
    align(copy, main, keysOf(copy));
    seal(main, generationOf(copy));
  };

  if (generationOf(main) < generationOf(copy)) {
    // A kill may have left the copy unflushed. That is safe to mend only while the other file is whole.
    if (generationOf(main) > 0) flush(copy);
    restore();
  } else if (generationOf(copy) < generationOf(main) || generation === 0) {
    for (const key of [...keysOf(main), ...keysOf(copy)]) changed.add(key);
  }

  return {
    get: (key) => main.getString(key),
    set: write,
    remove: (key) => write(key),
    keys: () => keysOf(main),
    isEmpty: () => main.length === 0,
    checkpoint: () => {
      if (changed.size > 0 || generationOf(main) !== generationOf(copy)) checkpoint();
    },
    setAll: (values) => {
      checkpoint();
      try {
        // Until the file has a number again, a launch goes back to the copy.
        put(main, GENERATION_KEY, undefined);
        values.forEach((value, key) => main.set(key, value));
        seal(main, ++generation);
      } catch (error) {
        restore();
        throw error;
      }
      for (const key of values.keys()) changed.add(key);
    },
    scrub: () => {
      checkpoint();
      [copy, main].forEach(overwriteOldBytes);
    },
    // Deleting the files would pull them from under a disk that is still open.
    wipe: () => {
      changed.clear();
      for (const file of [copy, main]) {
        file.clearAll();
        overwriteOldBytes(file);
      }
    },
  };
};
