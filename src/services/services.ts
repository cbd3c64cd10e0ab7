import { type Account, openAccount } from "./account/account";
import type { Platform } from "./platform";
import { openStore } from "./store/store";
import { openWorkspace, type Workspace, workspaceName } from "./workspace";

export type Services = {
  platform: Platform;
  account: Account;
  /** The signed-in account's workspace. */
  workspace(): Workspace | undefined;
};

export const createServices = (platform: Platform): Services => {
  const account = openAccount(openStore(platform.openDisk("device")), platform);
  const opened = new Map<string, Workspace>();
  return {
    platform,
    account,
    workspace: () => {
      const { profile } = account.state.get();
      if (!profile) return undefined;
      const workspace =
        opened.get(workspaceName(account.serverUrl(), profile.id)) ??
        openWorkspace(account, profile.id, platform);
      opened.set(workspace.name, workspace);
      return workspace;
    },
  };
};
