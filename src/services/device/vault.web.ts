import type { Vault } from "../store/disk";

/** A browser has no keychain. */
export const vault: Vault = {
  get: async (key) => localStorage.getItem(`vault/${key}`),
  set: async (key, secret) => localStorage.setItem(`vault/${key}`, secret),
  remove: async (key) => localStorage.removeItem(`vault/${key}`),
};
