import type { Vault } from "../store/disk";
import { openDisk } from "./openDisk";

const disk = openDisk("vault");

/** A browser has no keychain. */
export const vault: Vault = {
  get: async (key) => disk.get(key) ?? null,
  set: async (key, secret) => {
    disk.set(key, secret);
    await disk.durable?.();
  },
  remove: async (key) => disk.remove(key),
};
