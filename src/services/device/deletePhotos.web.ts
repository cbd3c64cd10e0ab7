/** A browser's photo is a string in memory, and is never stored. */
export const deletePhotos = (): void => {};
