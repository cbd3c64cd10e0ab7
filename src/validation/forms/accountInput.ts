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

/** One spelling for each server, since local data is kept by its address. */
export const serverUrlSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => (text.includes("://") ? text : `https://${text}`).replace(/\/+$/, ""))
  .regex(/^https?:\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?$/, "serverUrl");

export const profileInputSchema = z.object({
  name: nameSchema,
  discipline: disciplineSchema,
  language: languageSchema,
  hand: handSchema,
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
