import { z } from "zod";
import { isBlank, oneLine } from "../utils/typedText";

export const LANGUAGES = [
  "en",
  "de",
  "fr",
  "es",
  "it",
  "pt",
  "pl",
  "tr",
  "ru",
  "hi",
  "zh",
  "ja",
  "ko",
  "sv",
  "nb",
] as const;

export const LIMITS = {
  requestBytes: 256 * 1024,
  textLength: 4000,
  nameLength: 100,
  /** Any one-line field, before it is tidied. */
  fieldLength: 500,
  minPlannedShots: 10,
  maxPlannedShots: 60,
  sighters: 200,
  lanes: 200,
  weeklyRepeats: 52,
  entrants: 1000,
} as const;

export const idSchema = z.uuid();
export const languageSchema = z.enum(LANGUAGES);
export const disciplineSchema = z.enum(["rifle", "pistol"]);
export const sessionTypeSchema = z.enum(["training", "match"]);
export const handSchema = z.enum(["right", "left"]);
export const roleSchema = z.enum(["athlete", "coach", "admin"]);
export const planStatusSchema = z.enum(["none", "trial", "active", "lapsed"]);

/** Milliseconds since 1970, as every instant is held outside REST. */
export const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date("date");

/**
 * Where every schema of typed text starts. Its length is checked first and alone, so that no later
 * step works on an oversized text. A message is a code, which the app words from `invalid`.
 */
export const typedText = (tooLong: string, longest: number = LIMITS.fieldLength): z.ZodString =>
  z.string().max(longest, { error: tooLong, abort: true });

// PostgreSQL cannot store a NUL, and SQLite gives half an emoji back as three characters, which can
// take a text past its limit. Both are mended where text comes in.
const storable = (text: string): string =>
  text
    .replaceAll("\0", "")
    .replace(/[\ud800-\udbff][\udc00-\udfff]?|[\udc00-\udfff]/g, (found) =>
      found.length === 2 ? found : "\ufffd",
    );

const showsSomething = (text: string): boolean => !isBlank(text);

export const nameSchema = typedText("nameTooLong")
  .overwrite((text) => oneLine(storable(text)).trim())
  .max(LIMITS.nameLength, "nameTooLong")
  .refine(showsSomething, "required");
export const longTextSchema = typedText("textTooLong", LIMITS.textLength).overwrite(storable);
export const requiredTextSchema = longTextSchema.trim().refine(showsSomething, "required");

export type Language = z.infer<typeof languageSchema>;
export type Discipline = z.infer<typeof disciplineSchema>;
export type SessionType = z.infer<typeof sessionTypeSchema>;
export type Hand = z.infer<typeof handSchema>;
export type Role = z.infer<typeof roleSchema>;
export type PlanStatus = z.infer<typeof planStatusSchema>;
