import type { Disk } from "../store/disk";

// MMKV's browser build falls back to memory without a word where storage is blocked, and does not
// hear other tabs, so the browser uses localStorage directly.
export const openDisk = (name: string): Disk => {
  const prefix = `${name}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    onOutsideChange: (listener) =>
      window.addEventListener("storage", ({ key }) => {
        if (key?.startsWith(prefix)) listener(key.slice(prefix.length));
      }),
  };
};
