import { z } from "zod";
import { languageSchema } from "../../validation/basics";
import { codeSentSchema, profileSchema } from "../../validation/contract/accounts";
import { formerAccountsSchema } from "./formerAccounts";

const profileDraftSchema = profileSchema.pick({ name: true, discipline: true, hand: true });

export const accountStateSchema = z.object({
  /** Null follows the phone. */
  language: languageSchema.nullable().default(null),
  /** Null uses the build's own address. */
  serverUrl: z.string().nullable().default(null),
  profile: profileSchema.nullable().default(null),
  /** What has been typed into an unfinished profile. */
  profileDraft: profileDraftSchema.nullable().default(null),
  /** The profile for logging without an account, while an account is open. */
  soloProfile: profileSchema.nullable().default(null),
  /** The sign-in under way, which must outlast a trip to the mail app. */
  awaitedCode: codeSentSchema
    .extend({ email: z.string(), serverUrl: z.string(), at: z.number() })
    .nullable()
    .default(null),
  /** The server has refused the token. Logging goes on, and sync waits for a new sign-in. */
  expired: z.boolean().default(false),
  /**
   * The server has deleted the account: `confirmed` where this phone asked it to and heard back.
   * It stays set after the wipe, for Sign-in to say so.
   */
  deleted: z.enum(["reported", "confirmed"]).nullable().default(null),
  /** The offer to bring in what the phone holds elsewhere. A kill leaves it `accepted`. */
  offer: z.enum(["due", "accepted", "settled"]).default("due"),
  formerAccounts: formerAccountsSchema.default({}),
});

export type AccountState = z.output<typeof accountStateSchema>;
