import { type Preferences, preferencesSchema } from "../validation/preferences";
import type { Account } from "./account/account";
import type { Api } from "./api/api";
import { type Logbook, openLogbook } from "./logbook/logbook";
import type { Platform } from "./platform";
import { openRecords, type Records } from "./store/records";
import { openSettings, type Settings } from "./store/settings";
import { openStore, type Store } from "./store/store";
import { openSync, type Sync } from "./sync/sync";

/** Everything that belongs to one account on one server. */
export type Workspace = Records & {
  name: string;
  userId: string;
  store: Store;
  api: Api;
  logbook: Logbook;
  sync: Sync;
  preferences: Settings<Preferences>;
  now(): number;
  newId(): string;
};

export const workspaceName = (serverUrl: string, userId: string): string =>
  `${userId}@${serverUrl.replace(/[^a-z0-9.-]+/gi, "_")}`;

export const openWorkspace = (
  account: Account,
  userId: string,
  { openDisk, now, newId }: Platform,
): Workspace => {
  const name = workspaceName(account.serverUrl(), userId);
  const store = openStore(openDisk(name));
  const records = openRecords(store, now);
  const api = account.apiFor(account.serverUrl(), userId);
  return {
    ...records,
    name,
    userId,
    store,
    api,
    now,
    newId,
    logbook: openLogbook({ store, sessions: records.sessions, userId, now, newId }),
    sync: openSync({ store, records, api, now, refreshProfile: account.refreshProfile }),
    preferences: openSettings(store, "preferences", preferencesSchema),
  };
};
