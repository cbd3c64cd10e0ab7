import { type Preferences, preferencesSchema } from "../validation/records/preferences";
import type { Account } from "./account/account";
import { SOLO_ID } from "./account/solo";
import type { Api } from "./api/api";
import { type Logbook, openLogbook } from "./logbook/logbook";
import type { Platform } from "./platform";
import { openRecords, type Records } from "./store/records";
import { openSettings, type Settings } from "./store/settings";
import { openStore, type Store } from "./store/store";
import { openProgress } from "./sync/progress";
import { openSync, type Sync } from "./sync/sync";

/** Everything that belongs to one account on one server, or to the user with no account. */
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
  `${userId}@${userId === SOLO_ID ? "phone" : serverUrl.replace(/[^a-z0-9.-]+/gi, "_")}`;

export const openWorkspace = (
  account: Account,
  userId: string,
  { openDisk, now, newId }: Platform,
): Workspace => {
  const name = workspaceName(account.serverUrl(), userId);
  const store = openStore(openDisk(name));
  const progress = openProgress(store);
  // Edits are ordered by the server's clock, so that a phone with a wrong one gains nothing.
  const records = openRecords(store, () => now() + progress.get().clockOffset);
  const api = account.apiFor(account.serverUrl(), userId);
  const { refreshProfile } = account;
  const hasAccount = userId !== SOLO_ID;
  const sync = openSync({ store, records, progress, api, hasAccount, now, refreshProfile });
  return {
    ...records,
    name,
    userId,
    store,
    api,
    now,
    newId,
    logbook: openLogbook({ store, sessions: records.sessions, userId, now, newId }),
    sync,
    preferences: openSettings(store, "preferences", preferencesSchema),
  };
};
