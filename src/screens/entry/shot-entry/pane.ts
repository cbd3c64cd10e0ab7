import type { ShotChange, ShotInput } from "../../../rules/shots/shotChanges";
import type { ShotList } from "../../../validation/records/runningSession";
import type { Session } from "../../../validation/records/session";

/** Each call stores first, then buzzes and announces, or shakes and says why. They never change identity. */
export type EntryActions = {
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
  entry: EntryActions;
};
