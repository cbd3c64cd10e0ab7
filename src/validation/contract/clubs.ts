import { z } from "zod";
import { disciplineSchema, idSchema, planStatusSchema, roleSchema } from "../basics";
import { clubInputSchema, inviteCodeSchema } from "../forms/clubInput";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";
import { coachingCalls } from "./coaching";
import { emptyReply, idParams, pageOf, pageQuery, wireInstant, wireTenths } from "./wire";

const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  lanes: z.int(),
  timezone: z.string(),
  ownerId: idSchema.nullable(),
  /** Null for an athlete. */
  inviteCode: z.string().nullable(),
  planStatus: planStatusSchema,
  /** Null for all but admins. */
  invoiceOpen: z.boolean().nullable(),
  trialUsed: z.boolean(),
  trialEndsAt: wireInstant.nullable(),
  subscribedFrom: wireInstant.nullable(),
  subscribedUntil: wireInstant.nullable(),
  cancelledAt: wireInstant.nullable(),
});

const clubSaveSchema = clubInputSchema.extend({
  seen: seenOf(clubSchema.pick({ name: true, lanes: true, timezone: true })),
});

export const roleChangeSchema = z.object({ role: roleSchema });

const memberSchema = z.object({
  id: idSchema,
  userId: idSchema,
  clubId: idSchema,
  name: z.string(),
  role: roleSchema,
  joinedAt: wireInstant,
  leftAt: wireInstant.nullable(),
});

const clubStandingSchema = z.object({
  rank: z.int(),
  userId: idSchema,
  name: z.string(),
  total: wireTenths,
  innerTens: z.int(),
  startedAt: wireInstant,
});

export type ClubRecord = z.output<typeof clubSchema>;
export type ClubSave = z.output<typeof clubSaveSchema>;
export type ClubMember = z.output<typeof memberSchema>;

export const clubCalls = {
  ...coachingCalls,
  createClub: {
    method: "POST",
    path: "/clubs",
    summary: "Create a club, and become its owner and admin",
    access: "user",
    body: clubSaveSchema,
    response: clubSchema,
  },
  joinClub: {
    method: "POST",
    path: "/club/join",
    summary: "Join a club as an athlete, by its invite code",
    access: "user",
    body: z.object({ code: inviteCodeSchema }),
    response: clubSchema,
  },
  leaveClub: {
    method: "POST",
    path: "/club/leave",
    summary: "Leave the club and keep every session",
    access: "user",
    response: emptyReply,
  },
  getClub: {
    method: "GET",
    path: "/club",
    summary: "Read the caller's club and its plan",
    access: "member",
    response: clubSchema,
  },
  saveClub: {
    method: "PUT",
    path: "/club",
    summary: "Set the club's name, lanes and time zone",
    access: "admin",
    body: clubSaveSchema,
    response: clubSchema,
  },
  renewInviteCode: {
    method: "POST",
    path: "/club/invite-code",
    summary: "Replace the invite code, unless the one seen has been replaced already",
    access: "admin",
    body: z.object({ seen: seenOf(z.object({ inviteCode: z.string() })) }).nullish(),
    response: clubSchema,
  },
  startTrial: {
    method: "POST",
    path: "/club/trial",
    summary: "Start the club plan's one trial",
    access: "admin",
    response: clubSchema,
  },
  listMembers: {
    method: "GET",
    path: "/club/members",
    summary: "List the current members by name",
    access: "member",
    query: pageQuery,
    response: pageOf(memberSchema),
  },
  setMemberRole: {
    method: "PUT",
    path: "/club/members/:id",
    summary: "Set the role of the member with this user id",
    access: "admin",
    params: idParams,
    body: roleChangeSchema.extend({ seen: seenOf(roleChangeSchema) }),
    response: roleChangeSchema,
  },
  removeMember: {
    method: "DELETE",
    path: "/club/members/:id",
    summary: "Remove the member with this user id",
    access: "admin",
    params: idParams,
    response: emptyReply,
  },
  listClubStandings: {
    method: "GET",
    path: "/club/scoreboard",
    summary: "Rank the members by their best 60-shot match of the last 90 days",
    access: "member",
    query: pageQuery.extend({ discipline: disciplineSchema, decimal: z.stringbool() }),
    response: pageOf(clubStandingSchema),
  },
} as const satisfies Record<string, RestCall>;

export const clubRefusals = {
  unknownInvite: 404,
  alreadyInClub: 409,
  removedFromClub: 409,
  lanesInUse: 409,
  lastAdmin: 409,
  ownerStays: 409,
  trialUsed: 409,
  planActive: 409,
} as const;
