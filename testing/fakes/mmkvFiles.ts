import { seededRandom } from "../builders/sessionBuilders";

const PAGE = 4096;

/** A removal has no value. */
type Entry = [key: string, value?: string];

const sizeOf = ([key, value = ""]: Entry) => key.length + value.length + 4;

/**
 * A phone's MMKV files, which fail as `MMKV_IO.cpp` of version 2.4 does. Writes are appended, and
 * only a rewrite confirms them. A rewrite happens in place, on `trim` and whenever a file is full.
 */
export const mmkvFiles = (seed = 1) => {
  const random = seededRandom(seed);
  const upTo = (most: number) => Math.floor(random() * (most + 1));
  const files = new Map<string, ReturnType<typeof newFile>>();

  const step = () => {
    if (phone.stepsLeft-- <= 0) throw new Error("Stopped");
  };

  const newFile = () => {
    let log: Entry[] = [];
    let [used, capacity, confirmed, torn] = [0, PAGE, 0, false];
    const values = new Map<string, string>();

    const add = (entry: Entry) => {
      log.push(entry);
      used += sizeOf(entry);
      values.delete(entry[0]);
      if (entry[1] !== undefined) values.set(entry[0], entry[1]);
    };
    const load = (entries: Entry[]) => {
      [log, used] = [[], 0];
      values.clear();
      entries.forEach(add);
    };
    const rewrite = (entries: Entry[]) => {
      step();
      phone.rewrites += 1;
      torn = true;
      step();
      load(entries);
      [confirmed, torn] = [log.length, false];
    };
    const append = (entry: Entry) => {
      step();
      if (used + sizeOf(entry) >= capacity) {
        if (phone.full) return false;
        rewrite([...values]);
        while (1.5 * (used + sizeOf(entry)) >= capacity) capacity *= 2;
      }
      add(entry);
      return true;
    };

    return {
      texts: () => log.flat().join("\n"),
      damage: () => void (torn = true),
      // The system may have flushed a later state, but a bad checksum goes back to the confirmed one.
      cut: () => load(log.slice(0, confirmed + upTo(1) * upTo(log.length - confirmed))),
      open: (strategy: string) => {
        if (torn) rewrite(strategy === "recover-on-error" ? log.filter(() => upTo(1)) : []);
        return {
          getString: (key: string) => values.get(key),
          contains: (key: string) => values.has(key),
          getAllKeys: () => [...values.keys()],
          set: (key: string, value: string) => {
            if (!append([key, value])) throw new Error(`Failed to set value for key "${key}"!`);
          },
          remove: (key: string) => values.has(key) && append([key]),
          clearAll: () => rewrite([]),
          trim: () => {
            if (capacity > PAGE) rewrite([...values]);
            while (capacity > Math.max(PAGE, 2 * used)) capacity /= 2;
          },
          get length() {
            return values.size;
          },
          get byteSize() {
            return used;
          },
        };
      },
    };
  };

  const phone = {
    files,
    /** After this many appends and halves of a rewrite, every write throws. */
    stepsLeft: Infinity,
    rewrites: 0,
    /** No file can grow. */
    full: false,
    open: ({ id, recoveryStrategy = "discard-on-error" }): any =>
      (files.get(id) ?? files.set(id, newFile()).get(id)!).open(recoveryStrategy),
    cutPower: () => files.forEach((file) => file.cut()),
  };
  return phone;
};
