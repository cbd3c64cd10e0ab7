import { z } from "zod";
import { withoutInvisibles } from "../../utils/typedText";
import { LIMITS, nameSchema, typedText } from "../basics";

/** Crockford's base 32, which has no two characters that look alike. */
export const INVITE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const INVITE_LENGTH = 8;

export const inviteCodeSchema = typedText("inviteCode")
  .normalize("NFKC")
  .toUpperCase()
  .overwrite((text) =>
    withoutInvisibles(text)
      .replace(/[\s\u2010-\u2015-]/g, "")
      .replaceAll("O", "0")
      .replace(/[IL]/g, "1"),
  )
  .regex(new RegExp(`^[0-9A-Z]{${INVITE_LENGTH}}$`), "inviteCode");

/** The zone's name as Intl writes it, or nothing for a zone that it does not know. */
const knownZone = (timeZone: string): string | undefined => {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
};

/** A named zone such as Europe/Berlin. A bare offset would not follow daylight saving. */
export const timezoneSchema = typedText("timezone", 64)
  .trim()
  .overwrite((typed) => {
    const text = typed.replace(/\s*\/\s*/g, "/").replace(/\s+/g, "_");
    const known = knownZone(text);
    // Only the case is taken over, since Intl would turn Asia/Kolkata into Asia/Calcutta.
    return known?.toLowerCase() === text.toLowerCase() ? known : text;
  })
  .refine((text) => /^[a-z]/i.test(text) && knownZone(text) !== undefined, "timezone");

export const clubInputSchema = z.object({
  name: nameSchema,
  lanes: z.int().min(1).max(LIMITS.lanes),
  timezone: timezoneSchema,
});

export type ClubInput = z.infer<typeof clubInputSchema>;
