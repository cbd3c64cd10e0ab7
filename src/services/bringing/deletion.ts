import { idsOf, without } from "../account/formerAccounts";
import { SOLO_ID } from "../account/solo";
import type { Platform } from "../platform";
import type { Services } from "../services";
import { workspaceName } from "../workspace";
import { absorb, takeOver } from "./bringing";
import { copyRecords } from "./copyInto";
import { openHolding, storesOf } from "./holding";
import { type Tally, tallyUnsynced } from "./tally";

/** What the phone does once the server has deleted its account. Each call can be repeated. */
export type Deletion = {
  /** Wipes the account, unless that needs the user's word. Then it gives what would be lost. */
  settle(): Promise<Tally | undefined>;
  /** Removes every store of the account from the phone, and signs out. */
  wipe(): Promise<void>;
  /** Moves what never reached the server to the logbook without an account, and wipes the rest. */
  keep(): Promise<void>;
};

/** Whether the phone holds records that were logged without an account, which no deletion touches. */
export const holdsSoloRecords = (platform: Platform): boolean =>
  storesOf(platform, [SOLO_ID]).some((name) => {
    const { sessions, goals, logbook } = openHolding(platform, name);
    return sessions.list().length + goals.list().length > 0 || logbook.running() !== undefined;
  });

export const openDeletion = (services: Services, userId: string): Deletion => {
  const { platform, account } = services;
  const name = workspaceName(account.serverUrl(), userId);
  const ids = idsOf(account.state.get().formerAccounts, userId);

  const wipe = async (): Promise<void> => {
    for (const each of storesOf(platform, ids)) {
      await services.closeWorkspace(each);
      platform.wipeDisk(each);
    }
    account.state.update({ formerAccounts: without(account.state.get().formerAccounts, ids) });
    await account.signOut();
  };

  return {
    wipe,
    settle: async () => {
      if (account.state.get().deleted !== "confirmed") {
        const own = await takeOver(services, name);
        // What was offered to the account and never brought is as unsynced as its own.
        const others = storesOf(platform, ids).filter((each) => each !== name);
        await absorb(services, own, others);
        const atStake = tallyUnsynced(own);
        if (atStake) return atStake;
      }
      await wipe();
      return undefined;
    },
    keep: async () => {
      const solo = await takeOver(services, workspaceName(account.serverUrl(), SOLO_ID));
      const own = await takeOver(services, name);
      await copyRecords(solo, own, ({ mark, data }) => mark !== "synced" && data !== null);
      await wipe();
      account.goSolo();
    },
  };
};
