import type { ShotChange, ShotInput } from "../../../rules/shots/shotChanges";
import type { ShotList } from "../../../validation/records/runningSession";
import type { Session, Shot } from "../../../validation/records/session";

/** Each call stores first, then buzzes and announces, or shakes and says why. They never change identity. */
export type EntryActions = {
  /** All of the shots or none; true once they are on disk. A `caution` then shows. */
  add(shots: ShotInput[], caution?: string): boolean;
  /** Gives the shot just logged its direction. One Undo takes back both. */
  direct(bearing: number): boolean;
  /** Several changes are one step for Undo. */
  change(change: ShotChange | ShotChange[]): boolean;
  /** Corrects the last shot as it is stored, which may be newer than the one on screen. */
  amendLast(amend: (last: Shot) => ShotInput): void;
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
