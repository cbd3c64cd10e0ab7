import type { ShotChange, ShotInput } from "../../rules/shotChanges";
import type { ShotList } from "../../validation/runningSession";
import type { Session } from "../../validation/session";

/** Each call stores first, then buzzes and announces, or shakes and says why. They never change identity. */
export type Entry = {
  /** All of the shots or none; true once they are on disk. */
  add(shots: ShotInput[]): boolean;
  change(change: ShotChange): boolean;
  undo(): void;
  reject(message: string): void;
};

/** What every entry mode is given. */
export type PaneProps = {
  session: Session;
  /** The list that new shots go to. */
  list: ShotList;
  entry: Entry;
};
