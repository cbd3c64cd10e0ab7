import { idsOf } from "../account/formerAccounts";
import { SOLO_ID } from "../account/solo";
import type { Services } from "../services";
import type { Workspace } from "../workspace";
import { copyRecords, copyTheRest } from "./copyInto";
import { type Holding, openHolding, storesOf } from "./holding";
import { type Tally, tallyLacked } from "./tally";

/** The way into an account for records from a moved server, a wiped server, or no account. */
export type Bringing = {
  /** Whether the phone has any store that this account may take from. It opens none. */
  hasSources(): boolean;
  /** What those stores hold that the account lacks. */
  offer(): Tally | undefined;
  /** Moves it all into the account. After a kill or a failure, calling it again ends the move. */
  bring(): Promise<void>;
};

export const takeOver = async (services: Services, name: string): Promise<Holding> => {
  await services.closeWorkspace(name);
  return openHolding(services.platform, name);
};

/** No source is wiped until the target's disk holds everything. */
export const absorb = async (
  services: Services,
  target: Holding,
  names: string[],
): Promise<void> => {
  for (const name of names) {
    const source = await takeOver(services, name);
    await copyRecords(target, source, () => true);
    await copyTheRest(target, source);
  }
  for (const name of names) services.platform.wipeDisk(name);
};

export const openBringing = (services: Services, target: Workspace): Bringing => {
  const { platform, account } = services;
  const opened = new Map<string, Holding>();
  const holdingOf = (name: string): Holding => {
    const holding = opened.get(name) ?? openHolding(platform, name);
    opened.set(name, holding);
    return holding;
  };
  const sourceNames = (): string[] =>
    storesOf(platform, [
      SOLO_ID,
      ...idsOf(account.state.get().formerAccounts, target.userId),
    ]).filter((name) => name !== target.name);

  return {
    hasSources: () => sourceNames().length > 0,
    offer: () => tallyLacked(target, sourceNames().map(holdingOf)),
    bring: async () => {
      account.state.update({ offer: "accepted" });
      await absorb(services, target, sourceNames());
      opened.clear();
      // The profile without an account goes with its logbook, or it would outlive a deletion.
      account.state.update({ offer: "settled", soloProfile: null });
    },
  };
};
