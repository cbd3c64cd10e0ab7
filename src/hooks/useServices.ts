import { createContext, useContext, useSyncExternalStore } from "react";
import type { AccountState } from "../services/account/accountState";
import { isSolo } from "../services/account/solo";
import type { Services } from "../services/services";
import type { Workspace } from "../services/workspace";
import type { Profile } from "../validation/contract/accounts";

export const ServicesContext = createContext<Services | null>(null);

/** Holds its value until the account's screens have unmounted, also after signing out. */
export const SignedInContext = createContext<{ workspace: Workspace; profile: Profile } | null>(
  null,
);

const provided = <T>(value: T | null): T => {
  if (value === null) throw new Error("This hook was called outside its provider");
  return value;
};

export const useServices = (): Services => provided(useContext(ServicesContext));

export const useWorkspace = (): Workspace => provided(useContext(SignedInContext)).workspace;

export const useProfile = (): Profile => provided(useContext(SignedInContext)).profile;

/** True while the user logs without an account, so that nothing syncs. */
export const useSolo = (): boolean => isSolo(useProfile());

export const useAccountState = (): AccountState => {
  const { state } = useServices().account;
  return useSyncExternalStore(state.subscribe, state.get);
};
