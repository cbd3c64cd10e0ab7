import type { Disk } from "./disk";
import { type UpgradePart, UPGRADES } from "./formats";

const FORMAT_KEY = "format";
/** Holds the format that is being made, from an upgrade's first write to its last. */
const UPGRADING_KEY = "upgrading";
const STAGED_PREFIX = "upgraded/";
const REMOVED = "";
/** The app of this format wrote on, with no number, after a browser's site data was cleared. */
const UNNUMBERED = 2;

const converted = (text: string, part: UpgradePart): string => {
  try {
    return JSON.stringify(part.convert(JSON.parse(text))) ?? REMOVED;
  } catch {
    // A damaged value must not lock the rest away. Its slot reports it, and keeps its text.
    return text;
  }
};

const stage = (disk: Disk, parts: readonly UpgradePart[]): void => {
  for (const key of disk.keys()) {
    const applying = parts.filter((part) => part.keys.test(key));
    const before = applying.length > 0 ? disk.get(key) : undefined;
    if (before === undefined) continue;
    const after = applying.reduce(converted, before);
    if (after !== before) disk.set(STAGED_PREFIX + key, after);
  }
};

/** Moves the staged values into place where their format was reached, and otherwise drops them. */
const settle = (disk: Disk): void => {
  const target = disk.get(UPGRADING_KEY);
  if (target === undefined) return;
  const reached = target === disk.get(FORMAT_KEY);
  for (const key of disk.keys().filter((each) => each.startsWith(STAGED_PREFIX))) {
    const [place, text] = [key.slice(STAGED_PREFIX.length), disk.get(key)];
    if (reached && text) disk.set(place, text);
    if (reached && text === REMOVED) disk.remove(place);
    disk.remove(key);
  }
  disk.remove(UPGRADING_KEY);
};

/**
 * Brings a disk to the latest format, or gives false where a newer app wrote it. New values are
 * staged beside the old ones, and the one write of the format's number decides between them, so
 * the next launch undoes or finishes whatever a kill cuts short.
 */
export const upgrade = (disk: Disk, upgrades = UPGRADES): boolean => {
  const latest = upgrades.length + 1;
  if (disk.get(FORMAT_KEY) === undefined)
    disk.set(FORMAT_KEY, String(disk.keys().length > 0 ? UNNUMBERED : latest));
  const format = Number(disk.get(FORMAT_KEY));
  if (format > latest) return false;
  settle(disk);
  if (format < latest) {
    disk.set(UPGRADING_KEY, String(latest));
    stage(disk, upgrades.slice(format - 1).flat());
    disk.set(FORMAT_KEY, String(latest));
    settle(disk);
  }
  return true;
};
