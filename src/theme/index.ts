import tokens from "./tokens.json";

/** The values behind the Tailwind classes, for SVG and for libraries that take no classes. */
export const { colors, fonts, textSizes } = tokens;

export type TextSize = keyof typeof textSizes;
