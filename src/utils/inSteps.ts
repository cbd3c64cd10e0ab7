const ITEMS_PER_STEP = 200;

/** Works through a long list in parts, and pauses between them for the screen to draw. */
export const inSteps = async <T>(
  items: readonly T[],
  work: (part: T[]) => unknown,
): Promise<void> => {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    if (start > 0) await new Promise((resume) => setTimeout(resume));
    await work(items.slice(start, start + ITEMS_PER_STEP));
  }
};
