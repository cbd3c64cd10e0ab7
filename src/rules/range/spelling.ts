/** Equal for two texts that differ only in letter case, width or spaces. */
export const spelling = (text: string): string =>
  text.normalize("NFKC").toLowerCase().replace(/\s/g, "");
