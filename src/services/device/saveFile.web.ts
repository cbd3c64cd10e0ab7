/** Safari reads the address some time after the click. */
const RELEASE_MS = 60_000;

/** A browser saves by download. */
export const saveFile = async (name: string, type: string, text: string): Promise<boolean> => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), RELEASE_MS);
  return true;
};
