import type { Disk } from "./disk";
import { type FilePair, type OpenFile, openFilePair } from "./filePair";
import { StoreError } from "./store";

/** Longer than the pauses within one entry, and far shorter than the wait for the next shot. */
export const IDLE_MS = 5000;

/** No store's name holds a tilde. */
const COPY_SUFFIX = "~copy";

type PhoneDisks = {
  openDisk(name: string): Disk;
  /** The stores that hold anything, given the ids of MMKV's files. */
  namesAmong(fileIds: string[]): string[];
  wipeDisk(name: string): void;
  /** Gives the names of the stores that the disk was too full for. */
  checkpoint(): string[];
};

/** Every store of a phone. A checkpoint takes in them all, and follows by itself once writes pause. */
export const openPhoneDisks = (openFile: OpenFile): PhoneDisks => {
  const pairs = new Map<string, FilePair>();
  let idle: ReturnType<typeof setTimeout> | undefined;

  const succeeds = (work: () => void): boolean => {
    try {
      work();
      return true;
    } catch {
      return false;
    }
  };
  const pairOf = (name: string): FilePair => {
    const open = pairs.get(name);
    if (open) return open;
    const pair = openFilePair(openFile, name, name + COPY_SUFFIX);
    pairs.set(name, pair);
    // It has work to do only after a crash or a cut, or for a store that has no copy yet.
    succeeds(pair.checkpoint);
    return pair;
  };
  const checkpoint = (): string[] => {
    clearTimeout(idle);
    return [...pairs].flatMap(([name, pair]) => (succeeds(pair.checkpoint) ? [] : name));
  };
  const checkpointWhenIdle = (): void => {
    clearTimeout(idle);
    idle = setTimeout(checkpoint, IDLE_MS);
  };

  return {
    checkpoint,
    openDisk: (name) => {
      const pair = pairOf(name);
      return {
        ...pair,
        checkpoint,
        set: (key, value) => {
          pair.set(key, value);
          checkpointWhenIdle();
        },
        remove: (key) => {
          pair.remove(key);
          checkpointWhenIdle();
        },
      };
    },
    namesAmong: (fileIds) =>
      fileIds.filter((id) => !id.endsWith(COPY_SUFFIX) && !pairOf(id).isEmpty()),
    wipeDisk: (name) => {
      // A wipe reaches the disk at once, so whatever was copied out of this store must be there first.
      if (checkpoint().some((failed) => failed !== name)) throw new StoreError("writeFailed");
      pairOf(name).wipe();
    },
  };
};
