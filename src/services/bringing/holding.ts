import { openLogbook } from "../logbook/logbook";
import type { Platform } from "../platform";
import { openRecords, type Records } from "../store/records";
import { openStore } from "../store/store";
import type { Workspace } from "../workspace";

/** What one store on this phone holds, with no way to a server. */
export type Holding = Records & Pick<Workspace, "name" | "userId" | "store" | "logbook">;

/** A store's name starts with its user's id. */
const ownerOf = (name: string): string => name.split("@")[0] ?? "";

/** Found by name, at whichever server address, so that no list has to be kept in step. */
export const storesOf = ({ diskNames }: Platform, userIds: string[]): string[] =>
  diskNames().filter((name) => userIds.includes(ownerOf(name)));

export const openHolding = ({ openDisk, now, newId }: Platform, name: string): Holding => {
  const userId = ownerOf(name);
  const store = openStore(openDisk(name));
  const records = openRecords(store, now);
  const logbook = openLogbook({ store, sessions: records.sessions, userId, now, newId });
  return { ...records, name, userId, store, logbook };
};
