/** A phone never removes an app's files by itself. */
export const askToKeepStorage = (): void => {};

export const needsHomeScreen = (): boolean => false;
