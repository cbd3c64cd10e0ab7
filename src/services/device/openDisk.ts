import { Directory, Paths } from "expo-file-system";
import { createMMKV, type MMKV } from "react-native-mmkv";
import type { Disk, WriteBehind } from "../store/disk";

/** No phone has larger memory pages. */
const PAGE_BYTES = 16_384;
const BLANK_KEY = "blank";

// By default MMKV answers one bad checksum by discarding the whole file.
const openFile = (id: string): MMKV => createMMKV({ id, recoveryStrategy: "recover-on-error" });

/** MMKV appends, and cuts its file only at a page's end, so old bytes lie beyond the last value. */
const overwriteTheRest = (mmkv: MMKV): void =>
  mmkv.set(BLANK_KEY, " ".repeat(PAGE_BYTES + 2 * mmkv.byteSize));

export const openDisk = (name: string): Disk => {
  const mmkv = openFile(name);
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      // A removal is appended like any write, and a full disk refuses it without a throw.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Could not remove ${key}`);
      // Removed values stay in the file, and a deleted account's is never compacted again.
      if (mmkv.length === 0) mmkv.clearAll();
    },
    keys: () => mmkv.getAllKeys(),
    scrub: () => {
      mmkv.trim();
      overwriteTheRest(mmkv);
      mmkv.remove(BLANK_KEY);
      mmkv.trim();
    },
  };
};

/** MMKV cannot list its stores, but keeps each as a file of that name, beside a checksum file. */
export const diskNames = (): string[] => {
  const folder = new Directory(Paths.document, "mmkv");
  return (folder.exists ? folder.list() : [])
    .map((file) => decodeURIComponent(file.name))
    .filter((name) => !name.endsWith(".crc") && openFile(name).length > 0);
};

/** Deleting the file would pull it from under a disk that is still open. */
export const wipeDisk = (name: string): void => {
  const mmkv = openFile(name);
  mmkv.clearAll();
  overwriteTheRest(mmkv);
  mmkv.clearAll();
};

export const writeBehind: WriteBehind | undefined = undefined;
