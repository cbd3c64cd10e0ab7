export type Script = "latin" | "cyrillic" | "other";

// VT323 has Latin with its extensions, and common punctuation. Handjet is there for Cyrillic.
const RUNS =
  /([\u0400-\u052f]+)|([^\u0020-\u024f\u0400-\u052f\u1e00-\u1eff\u2010-\u2026\u202f\u20ac\u2212\n]+)/;

export const isLatin = (text: string): boolean => !RUNS.test(text);

/** Splits a text into stretches that one font can draw. */
export const scriptRuns = (text: string): { script: Script; text: string }[] =>
  text
    .split(RUNS)
    .flatMap((part: string | undefined, index) =>
      part
        ? [{ script: (["latin", "cyrillic", "other"] as const)[index % 3] ?? "latin", text: part }]
        : [],
    );
