/** Gives screen readers the right voice, and Chinese and Japanese their own character shapes. */
export const setPageLanguage = (language: string): void => {
  document.documentElement.lang = language;
};
