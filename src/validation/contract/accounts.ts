import { z } from "zod";
import { codeSchema, emailSchema, profileInputSchema } from "../forms/accountInput";
import { idSchema, languageSchema, roleSchema } from "../basics";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";
import { emptyReply, wireInstant } from "./wire";

export const profileSchema = profileInputSchema.extend({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  unfinished: z.boolean(),
  role: roleSchema,
  clubId: idSchema.nullable(),
  premiumUntil: wireInstant.nullable(),
  createdAt: wireInstant,
  /** What the phone must know of the club while offline. */
  club: z
    .object({
      name: z.string(),
      lanes: z.int(),
      timezone: z.string(),
      trialEndsAt: wireInstant.nullable(),
      subscribedFrom: wireInstant.nullable(),
      subscribedUntil: wireInstant.nullable(),
    })
    .nullable(),
});

export type Profile = z.output<typeof profileSchema>;

const profileChangesSchema = profileInputSchema
  .partial()
  .extend({ seen: seenOf(profileInputSchema.extend({ name: z.string() })) });

export type ProfileChanges = z.output<typeof profileChangesSchema>;

export const CODE_LIFETIME_MS = 10 * 60_000;

export const codeSentSchema = z.object({
  delivery: z.enum(["mail", "console"]),
  /** The email has had its share of codes. None was sent now, and one that it has still works. */
  earlier: z.literal(true).optional(),
});

export type CodeSent = z.output<typeof codeSentSchema>;

export const accountCalls = {
  requestCode: {
    method: "POST",
    path: "/auth/code",
    summary: "Send a one-time code to an email address",
    access: "public",
    body: z.object({ email: emailSchema, language: languageSchema.optional() }),
    response: codeSentSchema,
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    summary: "Exchange a code for a token and the profile",
    access: "public",
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: z.object({ token: z.string(), profile: profileSchema }),
  },
  signOut: {
    method: "POST",
    path: "/auth/sign-out",
    summary: "Revoke this device's token",
    access: "user",
    response: emptyReply,
  },
  signOutOthers: {
    method: "POST",
    path: "/auth/sign-out-others",
    summary: "Revoke every token but this device's, and end visits to the billing page",
    access: "user",
    response: emptyReply,
  },
  getProfile: {
    method: "GET",
    path: "/me",
    summary: "Read the profile",
    access: "user",
    response: profileSchema,
  },
  saveProfile: {
    method: "PUT",
    path: "/me",
    summary: "Set any of name, discipline, language and shooting hand",
    access: "user",
    body: profileChangesSchema,
    response: profileSchema,
  },
  requestDeletionCode: {
    method: "POST",
    path: "/me/deletion/code",
    summary: "Send a code for deleting the account, unless it cannot be deleted yet",
    access: "user",
    response: codeSentSchema,
  },
  deleteAccount: {
    method: "POST",
    path: "/me/deletion",
    summary: "Delete the account and all its records, confirmed by a fresh code",
    access: "user",
    body: z.object({ code: codeSchema }),
    response: emptyReply,
  },
} as const satisfies Record<string, RestCall>;

export const accountRefusals = {
  wrongCode: 401,
  accountDeleted: 401,
  tooManyCodes: 429,
  mailFailed: 503,
} as const;
