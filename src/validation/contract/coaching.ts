import { z } from "zod";
import { disciplineSchema, idSchema } from "../basics";
import { timezoneSchema } from "../forms/clubInput";
import { verdictSchema } from "../records/verdict";
import type { RestCall } from "./restCall";
import { idParams, pageOf, pageQuery, wireInstant } from "./wire";
import { wireSessionSummary, wireSessionWithRead, wireVerdict } from "./wireRecords";

const athleteSchema = z.object({ userId: idSchema, name: z.string() });

const reasonSchema = z.discriminatedUnion("code", [
  z.object({
    code: z.enum(["up", "down", "level"]),
    discipline: disciplineSchema,
    change: z.number(),
    comparedWith: z.int(),
  }),
  z.object({ code: z.literal("first"), discipline: disciplineSchema }),
  z.object({ code: z.literal("inactive"), lastSessionAt: wireInstant.nullable() }),
]);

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
    summary: "Read a current member's name",
    access: "coach",
    params: idParams,
    response: athleteSchema,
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
    response: z.object({ session: wireSessionWithRead, verdicts: z.array(wireVerdict) }),
  },
  saveVerdict: {
    method: "POST",
    path: "/verdicts",
    summary: "Write a verdict on a current member's session, or reword one's own",
    access: "coach",
    body: verdictSchema.pick({ id: true, sessionId: true, text: true }),
    response: wireVerdict,
  },
} as const satisfies Record<string, RestCall>;
