let asked = false;

/** Once for each page, since Firefox asks the user. A page on plain HTTP has no `storage`. */
export const askToKeepStorage = (): void => {
  if (!asked) navigator.storage?.persist?.().catch(() => {});
  asked = true;
};

/** An iPhone keeps storage only for a Home Screen app. Safari on a Mac has `standalone` too. */
export const needsHomeScreen = (): boolean =>
  "standalone" in navigator && !navigator.standalone && navigator.maxTouchPoints > 0;
