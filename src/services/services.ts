import { type Account, openAccount } from "./account/account";
import type { Platform } from "./platform";
import { openStore } from "./store/store";
import { openWorkspace, type Workspace, workspaceName } from "./workspace";

export type Services = {
  platform: Platform;
  account: Account;
  /** The open account's workspace. A deleted account has none. */
  workspace(): Workspace | undefined;
  /** Resolves once no workspace writes to this store, so that it can be moved or wiped. */
  closeWorkspace(name: string): Promise<void>;
};

export const createServices = (platform: Platform): Services => {
  const account = openAccount(openStore(platform.openDisk("device")), platform);
  const opened = new Map<string, Workspace>();
  return {
    platform,
    account,
    workspace: () => {
      const { profile, deleted } = account.state.get();
      if (!profile || deleted) return undefined;
      const workspace =
        opened.get(workspaceName(account.serverUrl(), profile.id)) ??
        openWorkspace(account, profile.id, platform);
      opened.set(workspace.name, workspace);
      return workspace;
    },
    closeWorkspace: async (name) => {
      await opened.get(name)?.sync.close();
      opened.delete(name);
    },
  };
};
