import { createMMKV } from "react-native-mmkv";
import type { Disk } from "../store/disk";

export const openDisk = (name: string): Disk => {
  // By default MMKV answers one bad checksum by discarding the whole file.
  const mmkv = createMMKV({ id: name, recoveryStrategy: "recover-on-error" });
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
  };
};
