/** The browser build turns ligatures off in its page's style. */
export const withoutLigatures = (text: string): string => text;
