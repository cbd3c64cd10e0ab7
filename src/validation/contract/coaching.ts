import { z } from "zod";
import { disciplineSchema, idSchema, requiredTextSchema } from "../basics";
import { timezoneSchema } from "../forms/clubInput";
import type { RestCall } from "./restCall";
import { seenOf } from "./seen";
import { emptyReply, idParams, pageOf, pageQuery, wireInstant, wireTenths } from "./wire";
import { wireSessionSummary, wireSessionWithRead, wireVerdict } from "./wireRecords";

const athleteSchema = z.object({ userId: idSchema, name: z.string() });

const resultSchema = z.object({
  discipline: disciplineSchema,
  decimal: z.boolean(),
  startedAt: wireInstant,
  shotCount: z.int(),
  total: wireTenths,
});

const reasonSchema = z.discriminatedUnion("code", [
  z.object({
    code: z.enum(["up", "down", "level"]),
    discipline: disciplineSchema,
    change: z.number(),
    comparedWith: z.int(),
    mixed: z.boolean(),
  }),
  z.object({ code: z.literal("first"), discipline: disciplineSchema }),
  z.object({ code: z.literal("inactive"), lastSessionAt: wireInstant.nullable() }),
]);

const seenVerdict = seenOf(z.object({ text: z.string() }));

const verdictSaveSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  text: requiredTextSchema,
  seen: seenVerdict,
});

export type VerdictSave = z.output<typeof verdictSaveSchema>;

export const coachingCalls = {
  listToday: {
    method: "GET",
    path: "/today",
    summary: "Rank the club's athletes by what changed, in the caller's time zone",
    access: "coach",
    query: pageQuery.extend({ timezone: timezoneSchema }),
    response: pageOf(athleteSchema.extend({ reason: reasonSchema })),
  },
  getAthlete: {
    method: "GET",
    path: "/athletes/:id",
    summary:
      "Read a current member's name, every result that counts on Today, and which sessions have a verdict",
    access: "coach",
    params: idParams,
    response: athleteSchema.extend({
      results: z.array(resultSchema),
      sessionsWithVerdict: z.array(idSchema),
    }),
  },
  listAthleteSessions: {
    method: "GET",
    path: "/athletes/:id/sessions",
    summary: "List a current member's sessions, newest first",
    access: "coach",
    params: idParams,
    query: pageQuery,
    response: pageOf(wireSessionSummary),
  },
  reviewSession: {
    method: "GET",
    path: "/club/sessions/:id",
    summary: "Read a current member's session with its verdicts",
    access: "coach",
    params: idParams,
    response: z.object({
      athleteName: z.string(),
      session: wireSessionWithRead,
      verdicts: z.array(wireVerdict),
    }),
  },
  saveVerdict: {
    method: "POST",
    path: "/verdicts",
    summary: "Write or reword the caller's one verdict on a current member's session",
    access: "coach",
    body: verdictSaveSchema,
    response: wireVerdict,
  },
  withdrawVerdict: {
    method: "DELETE",
    path: "/verdicts/:id",
    summary: "Withdraw one's own verdict on a current member's session",
    access: "coach",
    params: idParams,
    body: z.object({ seen: seenVerdict }).nullish(),
    response: emptyReply,
  },
} as const satisfies Record<string, RestCall>;
