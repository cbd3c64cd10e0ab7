import { z } from "zod";
import { sum } from "../../utils/numbers";
import { positionFromMillimetres } from "../../utils/positions";
import { badgeSchema } from "../records/badge";
import { idSchema, LIMITS } from "../basics";
import { goalSchema } from "../records/goal";
import { reminderSchema } from "../records/reminder";
import {
  MAX_TENTHS,
  type Session,
  sessionSchema,
  sessionSummarySchema,
  type Shot,
  shotSchema,
} from "../records/session";
import { sessionReadSchema, type SessionWithRead } from "../records/sessionRead";
import { verdictSchema } from "../records/verdict";
import { wireInstant, wireTenths } from "./wire";

const millimetres = z.number().min(-1000).max(1000).nullable();

const restShotSchema = shotSchema.omit({ tenths: true, position: true }).extend({
  sessionId: idSchema,
  /** The shot's place in its list, from 0. */
  index: z.int(),
  score: wireTenths.refine((tenths) => tenths <= MAX_TENTHS, "must be from 0 to 10.9"),
  x: millimetres,
  y: millimetres,
  at: wireInstant,
});

type RestShot = z.output<typeof restShotSchema>;

const fromRest = ({ sessionId, index, score, x, y, ...shot }: RestShot): Shot => ({
  tenths: score,
  position: x === null || y === null ? null : positionFromMillimetres(x, y),
  ...shot,
});

const toRest = (shots: Shot[], sessionId: string): RestShot[] =>
  shots.map(({ tenths, position, ...shot }, index) => ({
    sessionId,
    index,
    score: tenths,
    x: position && position.x / 100,
    y: position && position.y / 100,
    ...shot,
  }));

const totalOf = (shots: Shot[]): number => sum(shots.map((shot) => shot.tenths));

const restHead = { startedAt: wireInstant, finishedAt: wireInstant.nullable(), total: wireTenths };

const restSessionSchema = sessionSchema
  .extend({
    ...restHead,
    shots: z.array(restShotSchema).max(LIMITS.maxPlannedShots),
    sighters: z.array(restShotSchema).max(LIMITS.sighters),
  })
  .superRefine((session, context) => {
    for (const list of ["shots", "sighters"] as const) {
      session[list].forEach(({ sessionId, index, x, y }, place) => {
        const refuse = (field: keyof RestShot, message: string): void =>
          context.addIssue({ code: "custom", path: [list, place, field], message });
        if (sessionId !== session.id) refuse("sessionId", "must be the session's id");
        if (index !== place) refuse("index", "must count from 0, in order");
        if ((x === null) !== (y === null)) refuse("x", "must be null exactly when y is");
      });
    }
  });

type RestSession = z.output<typeof restSessionSchema>;

const sessionFromRest = (
  { total, ...rest }: RestSession,
  { issues }: z.core.ParsePayload,
): Session => {
  const shots = rest.shots.map(fromRest);
  if (total !== totalOf(shots)) {
    const message = "must be the sum of the shots";
    issues.push({ code: "custom", path: ["total"], input: total, message });
  }
  return { ...rest, shots, sighters: rest.sighters.map(fromRest) };
};

const sessionToRest = (session: Session): RestSession => ({
  ...session,
  total: totalOf(session.shots),
  shots: toRest(session.shots, session.id),
  sighters: toRest(session.sighters, session.id),
});

const unreadSchema = z
  .unknown()
  .optional()
  .describe("Ignored in an upload, and null in a change. GET /sessions/:id gives the read.");

export const versionTagSchema = z
  .string()
  .max(64)
  .optional()
  .describe("Given by GET /sessions/:id. Send it back to change or delete that session.");

type Tagged = { version?: string };

// The REST side checks every field, so the session is not walked a second time.
export const wireSession = z.codec(
  restSessionSchema.safeExtend({ read: unreadSchema, version: versionTagSchema }),
  z.custom<Session & Tagged>(),
  {
    decode: ({ read, ...rest }, payload) => sessionFromRest(rest, payload),
    encode: (session) => ({ ...sessionToRest(session), read: null }),
  },
);

export const wireSessionWithRead = z.codec(
  restSessionSchema.safeExtend({ read: sessionReadSchema, version: versionTagSchema }),
  z.custom<SessionWithRead & Tagged>(),
  {
    decode: ({ read, ...rest }, payload) => ({ ...sessionFromRest(rest, payload), read }),
    encode: ({ read, ...session }) => ({ ...sessionToRest(session), read }),
  },
);

export const wireSessionSummary = z.codec(
  sessionSummarySchema.omit({ totalTenths: true }).extend(restHead),
  sessionSummarySchema,
  {
    decode: ({ total, ...summary }) => ({ ...summary, totalTenths: total }),
    encode: ({ totalTenths, ...summary }) => ({ ...summary, total: totalTenths }),
  },
);

export const wireVerdict = verdictSchema.extend({ createdAt: wireInstant });

export const wireGoal = z.codec(
  goalSchema.omit({ targetTenths: true }).extend({ target: wireTenths }),
  goalSchema,
  {
    decode: ({ target, ...goal }) => ({ ...goal, targetTenths: target }),
    encode: ({ targetTenths, ...goal }) => ({ ...goal, target: targetTenths }),
  },
);

export const wireBadge = badgeSchema.extend({ earnedAt: wireInstant });

export const wireReminder = reminderSchema.extend({ fireAt: wireInstant });
