import type { WriteBehind } from "../store/disk";
import { openBrowserDisks } from "./browserDisks";

// MMKV's browser build uses localStorage, which is small and reaches the disk only after a while.
const disks = openBrowserDisks();
// A long history takes a while to read, so that starts first. Whoever asks next hears of a failure.
disks.load().catch(() => {});
window.addEventListener("pagehide", disks.leave);

export const { openDisk, diskNames, wipeDisk } = disks;
export const writeBehind: WriteBehind | undefined = disks;
