import { z } from "zod";
import { toAsciiDigits } from "../../utils/typedNumbers";
import { disciplineSchema, handSchema, languageSchema, nameSchema } from "../basics";

export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(254, "email")
  .regex(z.regexes.html5Email, "email")
  .regex(/@.+\./, "email");

export const codeSchema = z
  .string()
  .overwrite((text) => toAsciiDigits(text).replace(/[\s\u200b-]/g, ""))
  .regex(/^\d{6}$/, "code");

export const profileInputSchema = z.object({
  name: nameSchema,
  discipline: disciplineSchema,
  language: languageSchema,
  hand: handSchema,
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
