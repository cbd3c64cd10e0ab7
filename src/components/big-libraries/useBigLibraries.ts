import * as bigLibraries from "./bigLibraries";

export type BigLibraries = typeof bigLibraries;

/** A phone has them in its bundle. */
export const fetchBigLibrariesSoon = (): void => {};

/** The libraries for sheets, charts and gestures. In a browser they are undefined until fetched. */
export const useBigLibraries = (): BigLibraries | undefined => bigLibraries;
