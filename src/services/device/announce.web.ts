/**
 * The region is in the page from the start, since a screen reader may miss one that arrives with its
 * words. A new node is read out even where its words are the same as the last.
 */
export const announce = (message: string): void =>
  document.getElementById("announcements")?.replaceChildren(message);
