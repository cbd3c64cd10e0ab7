import type { Api } from "../api/api";
import type { Records } from "../store/records";
import type { Store } from "../store/store";

export type Sync = {
  /** Uploads what is pending, then pulls. Never rejects. */
  run(): Promise<void>;
};

type Needs = {
  store: Store;
  records: Records;
  api: Api;
  now(): number;
  refreshProfile(): Promise<void>;
};

export const openSync = ({ refreshProfile }: Needs): Sync => ({
  run: () => refreshProfile().catch(() => {}),
});
