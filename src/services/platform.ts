import type { AxiosAdapter } from "axios";
import type { Language } from "../validation/basics";
import type { Disk, Vault } from "./store/disk";

/** What the services take from the phone. Tests hand in their own. */
export type Platform = {
  openDisk(name: string): Disk;
  /** Every store on this phone that holds anything. */
  diskNames(): string[];
  /** A disk of that name that is still open then reads as empty. */
  wipeDisk(name: string): void;
  vault: Vault;
  now(): number;
  newId(): string;
  defaultServerUrl: string;
  deviceLanguage: Language;
  transport?: AxiosAdapter;
};
