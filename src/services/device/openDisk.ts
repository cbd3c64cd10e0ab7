import { createMMKV } from "react-native-mmkv";
import type { Disk } from "../store/disk";

export const openDisk = (name: string): Disk => {
  const mmkv = createMMKV({ id: name });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
};
