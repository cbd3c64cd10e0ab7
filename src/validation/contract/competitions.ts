import { z } from "zod";
import { disciplineSchema, idSchema, nameSchema } from "../basics";
import { clubDateSchema, clubTimeSchema, laneSchema, memberNameSchema } from "../rangeBasics";
import { clashesSchema } from "./bookings";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";
import { emptyReply, idParams, pageOf, pageQuery, wireInstant, wireTenths } from "./wire";

export const competitionInputSchema = z.object({
  name: nameSchema,
  date: clubDateSchema,
  firstStart: clubTimeSchema,
  discipline: disciplineSchema,
  relaySize: laneSchema,
});

const competitionSchema = competitionInputSchema.extend({
  id: idSchema,
  name: z.string(),
  clubId: idSchema,
  status: z.enum(["draft", "seeded", "live", "closed"]),
  entrants: z.int(),
  /** How many of them have a total. */
  totals: z.int(),
});

const competitionSaveSchema = competitionInputSchema.extend({
  seen: seenOf(competitionInputSchema.extend({ name: z.string() })),
});

const withClashesSchema = competitionSchema.extend({ clashes: clashesSchema });

/** A decimal such as 10.47 on the wire, and a count of hundredths in code. */
const wireHundredths = z.codec(z.number(), z.int(), {
  decode: (value) => Math.round(value * 100),
  encode: (hundredths) => hundredths / 100,
});

const entrySchema = z.object({
  id: idSchema,
  competitionId: idSchema,
  userId: idSchema.nullable(),
  userName: memberNameSchema,
  relay: z.int().nullable(),
  lane: z.int().nullable(),
  startTime: wireInstant.nullable(),
  /** The average per shot that the entrant was seeded by. An athlete gets only their own. */
  average: wireHundredths.nullable(),
  total: wireTenths.nullable(),
  rank: z.int().nullable(),
});

const totalSchema = entrySchema.pick({ total: true });
const totalSaveSchema = totalSchema.extend({ seen: seenOf(totalSchema) });

const entryOrderSchema = z.enum(["relay", "rank"]);
const entrantParams = idParams.extend({ userId: idSchema });

export type CompetitionSave = z.output<typeof competitionSaveSchema>;
export type TotalSave = z.output<typeof totalSaveSchema>;
export type Competition = z.output<typeof competitionSchema>;
export type CompetitionWithClashes = z.output<typeof withClashesSchema>;
export type CompetitionEntry = z.output<typeof entrySchema>;
export type EntryOrder = z.output<typeof entryOrderSchema>;

export const competitionCalls = {
  listCompetitions: {
    method: "GET",
    path: "/competitions",
    summary: "List the club's competitions, latest first",
    access: "member",
    query: pageQuery,
    response: pageOf(competitionSchema),
  },
  getCompetition: {
    method: "GET",
    path: "/competitions/:id",
    summary: "Read a competition, with the coming bookings that its relays clash with",
    access: "member",
    params: idParams,
    response: withClashesSchema,
  },
  saveCompetition: {
    method: "PUT",
    path: "/competitions/:id",
    summary: "Create a competition, or change a draft",
    access: "admin",
    params: idParams,
    body: competitionSaveSchema,
    response: competitionSchema,
  },
  deleteCompetition: {
    method: "DELETE",
    path: "/competitions/:id",
    summary: "Delete a competition that has no results yet",
    access: "admin",
    params: idParams,
    response: emptyReply,
  },
  listCandidates: {
    method: "GET",
    path: "/competitions/:id/entrants",
    summary: "List the club's members, each with whether they are registered",
    access: "admin",
    params: idParams,
    query: pageQuery,
    response: pageOf(z.object({ userId: idSchema, name: z.string(), registered: z.boolean() })),
  },
  registerEntrant: {
    method: "PUT",
    path: "/competitions/:id/entrants/:userId",
    summary: "Register a member for a draft competition, or withdraw them",
    access: "admin",
    params: entrantParams,
    body: z.object({ registered: z.boolean() }),
    response: emptyReply,
  },
  seedCompetition: {
    method: "POST",
    path: "/competitions/:id/seed",
    summary: "Give every entrant of a draft a relay, a lane and a start time",
    access: "admin",
    params: idParams,
    body: z.object({ askFirst: z.boolean().optional() }).nullish(),
    response: withClashesSchema,
  },
  unseedCompetition: {
    method: "POST",
    path: "/competitions/:id/unseed",
    summary: "Return a competition that has no totals to draft",
    access: "admin",
    params: idParams,
    response: competitionSchema,
  },
  listEntries: {
    method: "GET",
    path: "/competitions/:id/entries",
    summary: "Read the scoreboard, by rank or by relay and lane",
    access: "member",
    params: idParams,
    query: pageQuery.extend({ order: entryOrderSchema.default("rank") }),
    response: pageOf(entrySchema),
  },
  saveEntryTotal: {
    method: "PUT",
    path: "/competitions/:id/entries/:entryId",
    summary: "Set or clear an entrant's total",
    access: "coach",
    params: idParams.extend({ entryId: idSchema }),
    body: totalSaveSchema,
    response: totalSchema,
  },
  closeCompetition: {
    method: "POST",
    path: "/competitions/:id/close",
    summary: "Make the results final",
    access: "admin",
    params: idParams,
    response: competitionSchema,
  },
} as const satisfies Record<string, RestCall>;

export const competitionRefusals = {
  notDraft: 409,
  notSeeded: 409,
  competitionClosed: 409,
  hasResults: 409,
  noEntrants: 409,
  tooManyEntrants: 409,
  relayTooLarge: 409,
  relaysClash: 409,
  relaysWhileClosed: 409,
} as const;
