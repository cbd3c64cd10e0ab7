/**
 * VT323 squeezes ff, fi and fl into one cell, and React Native has no style that stops it. A
 * zero-width non-joiner does.
 */
export const withoutLigatures = (text: string): string => text.replace(/f(?=[fil])/g, "f\u200c");
