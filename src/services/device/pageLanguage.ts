/** Only a browser has a page. */
export const setPageLanguage: (language: string) => void = () => {};
