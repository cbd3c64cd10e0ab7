import { toASCII, toUnicode } from "punycode.js";
import { z } from "zod";
import { toAsciiDigits } from "../../utils/typedNumbers";
import { withoutInvisibles } from "../../utils/typedText";
import { disciplineSchema, handSchema, languageSchema, nameSchema, typedText } from "../basics";

/** A domain in another script is held in its ASCII form, so that both spellings are one account. */
const plainEmail = (typed: string): string =>
  toASCII(
    withoutInvisibles(typed)
      .trim()
      // A Turkish keyboard capitalises i as İ.
      .replaceAll("İ", "i")
      .toLowerCase(),
  );

export const emailSchema = typedText("email")
  .normalize("NFKC")
  .regex(/^[^@]*@[^@]*$/, { error: "email", abort: true })
  .overwrite(plainEmail)
  .max(254, "email")
  .regex(z.regexes.html5Email, "email")
  .regex(/@.+\./, "email");

/** An address as its owner writes it. */
export const shownEmail = (email: string): string => toUnicode(email);

/** An email gets long codes while somebody is guessing at its short ones. */
export const CODE_DIGITS = { short: 6, long: 16 } as const;

export const codeSchema = typedText("code")
  .overwrite((text) => toAsciiDigits(withoutInvisibles(text)).replace(/[\s-]/g, ""))
  .regex(new RegExp(`^(\\d{${CODE_DIGITS.short}}|\\d{${CODE_DIGITS.long}})$`), "code");

export const profileInputSchema = z.object({
  name: nameSchema,
  discipline: disciplineSchema,
  language: languageSchema,
  hand: handSchema,
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
