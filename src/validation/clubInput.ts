import { z } from "zod";
import { LIMITS, nameSchema } from "./basics";

/** Crockford's base 32, which has no two characters that look alike. */
export const INVITE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const INVITE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .normalize("NFKC")
  .toUpperCase()
  .overwrite((text) =>
    text
      .replace(/[\s\u200b\u2010-\u2015-]/g, "")
      .replaceAll("O", "0")
      .replace(/[IL]/g, "1"),
  )
  .regex(new RegExp(`^[0-9A-Z]{${INVITE_LENGTH}}$`), "inviteCode");

const isTimezone = (timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
};

/** A named zone such as Europe/Berlin. A bare offset would not follow daylight saving. */
export const timezoneSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/\s*\/\s*/g, "/").replace(/\s+/g, "_"))
  .refine((text) => /^[a-z][\w/+-]{1,60}$/i.test(text) && isTimezone(text), "timezone");

export const clubInputSchema = z.object({
  name: nameSchema,
  lanes: z.int().min(1).max(LIMITS.lanes),
  timezone: timezoneSchema,
});

export type ClubInput = z.infer<typeof clubInputSchema>;
