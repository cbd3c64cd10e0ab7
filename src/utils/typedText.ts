/** Zero-width marks, fillers and direction controls, which come along when text is pasted. */
export const withoutInvisibles = (text: string): string =>
  text.replace(/[\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/gu, "");

/** Text that can neither break its line nor turn round what follows it. Joiners stay. */
export const oneLine = (text: string): string =>
  text.replace(/[\u202a-\u202e\u2066-\u2069]/g, "").replace(/[\p{Cc}\u2028\u2029]/gu, " ");

export const isBlank = (text: string): boolean =>
  !/[^\s\p{M}\p{Cc}]/u.test(withoutInvisibles(text));
