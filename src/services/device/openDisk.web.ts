import type { WriteBehind } from "../store/disk";
import { openBrowserDisks } from "./browserDisks";

// MMKV's browser build uses localStorage, which is small and reaches the disk only after a while.
const disks = openBrowserDisks();
window.addEventListener("pagehide", disks.leave);

export const { openDisk, diskNames, wipeDisk } = disks;
export const writeBehind: WriteBehind | undefined = disks;
