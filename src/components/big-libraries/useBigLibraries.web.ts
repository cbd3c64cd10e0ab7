import { useSyncExternalStore } from "react";
import type { BigLibraries } from "./useBigLibraries";

/** Long enough for the first screen to be drawn. */
const SOON_MS = 500;
const RETRY_MS = 2000;

let fetched: BigLibraries | undefined;
let fetching: Promise<void> | undefined;

const fetchUntilThere = async (): Promise<void> => {
  while (!fetched)
    await import("./bigLibraries").then(
      // The spread runs each library now, so that no screen waits for that later.
      (libraries) => (fetched = { ...libraries }),
      () => new Promise((resolve) => setTimeout(resolve, RETRY_MS)),
    );
};

const fetchOnce = (): Promise<void> => (fetching ??= fetchUntilThere());

const subscribe = (onFetched: () => void): (() => void) => {
  void fetchOnce().then(onFetched);
  return () => {};
};

export const fetchBigLibrariesSoon = (): void => void setTimeout(fetchOnce, SOON_MS);

export const useBigLibraries = (): BigLibraries | undefined =>
  useSyncExternalStore(subscribe, () => fetched);
