import { Directory, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { createMMKV } from "react-native-mmkv";
import type { WriteBehind } from "../store/disk";
import { openPhoneDisks } from "../store/phoneDisks";

const disks = openPhoneDisks(createMMKV);

// Timers stop in the background. The wait lets the other listeners write first.
AppState.addEventListener("change", (state) => {
  if (state !== "active") void Promise.resolve().then(disks.checkpoint);
});

export const { openDisk, wipeDisk } = disks;

/** MMKV cannot list its files, but keeps each under its id, beside a checksum file. */
export const diskNames = (): string[] => {
  const folder = new Directory(Paths.document, "mmkv");
  const files = (folder.exists ? folder.list() : []).map((file) => decodeURIComponent(file.name));
  return disks.namesAmong(files.filter((file) => !file.endsWith(".crc")));
};

export const writeBehind: WriteBehind | undefined = undefined;
