import { runningInFormat2 } from "./runningUpgrade";

/** One area's share of an upgrade. */
export type UpgradePart = {
  /** The keys that it converts, in the device's store and in every account's. */
  keys: RegExp;
  /**
   * Takes a key's JSON as the format before held it, and gives it as the new format holds it,
   * or undefined to remove the key. It takes effect once, whatever kills the app. Where it throws,
   * the value stays as it was.
   */
  convert(value: Record<string, unknown>): unknown;
};

/**
 * Pulls on format 1 left out the shot fields that the phone did not know. On format 2, a browser
 * whose site data was cleared while the app was open left out all that it had held before.
 */
const pullEverythingAgain: UpgradePart = {
  keys: /^sync$/,
  convert: ({ cursor, ...progress }) => progress,
};

/** Badges and goals are worked out from the sessions alone. */
const dropAwardEvidence: UpgradePart = { keys: /^evidence$/, convert: () => undefined };

const journalTheRunningSession: UpgradePart = { keys: /^running$/, convert: runningInFormat2 };

/** What leads to format 2, to format 3, and so on. A released format's parts never change. */
export const UPGRADES: readonly (readonly UpgradePart[])[] = [
  [pullEverythingAgain, journalTheRunningSession, dropAwardEvidence],
  [pullEverythingAgain],
];
