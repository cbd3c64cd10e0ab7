import { z } from "zod";
import { summaryOf } from "../../rules/shots/scoring";
import {
  type Session,
  sessionSummarySchema,
  type Shot,
  SHOT_SOURCES,
} from "../../validation/records/session";
import { sessionReadSchema } from "../../validation/records/sessionRead";
import type { Packing } from "./collection";

// A browser stores about five million characters, so a shot is packed to about twenty: base-36
// `id,tenths,flags,milliseconds since the shot before[,x,y];` with flags = 2 * source + innerTen.
const RADIX = 36;
const packedShotsSchema = z
  .string()
  .regex(/^(?:(?:[0-9a-z]+,){2}[0-7],-?[0-9a-z]+(?:(?:,-?[0-9a-z]+){2})?;)*$/);

const storedSessionSchema = sessionSummarySchema.extend({
  shots: packedShotsSchema,
  sighters: packedShotsSchema,
  read: z.unknown(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

const packShots = (shots: readonly Shot[], startedAt: number): string =>
  shots
    .map(({ id, tenths, innerTen, source, at, position }, index) => {
      const flags = 2 * SHOT_SOURCES.indexOf(source) + Number(innerTen);
      const wait = at - (shots[index - 1]?.at ?? startedAt);
      const fields = [id, tenths, flags, wait, ...(position ? [position.x, position.y] : [])];
      return `${fields.map((field) => field.toString(RADIX)).join()};`;
    })
    .join("");

const unpackShots = (packed: string, startedAt: number): Shot[] => {
  let at = startedAt;
  return packed
    .split(";")
    .slice(0, -1)
    .map((text) => {
      const [id = 0, tenths = 0, flags = 0, wait = 0, x, y] = text
        .split(",")
        .map((field) => parseInt(field, RADIX));
      at += wait;
      return {
        id,
        tenths,
        innerTen: flags % 2 === 1,
        position: x === undefined || y === undefined ? null : { x, y },
        source: SHOT_SOURCES[flags >> 1] ?? "keypad",
        at,
      };
    });
};

export const sessionPacking: Packing<Session, StoredSession> = {
  name: "session",
  schema: storedSessionSchema,
  idOf: (session) => session.id,
  pack: (session) => ({
    ...summaryOf(session),
    shots: packShots(session.shots, session.startedAt),
    sighters: packShots(session.sighters, session.startedAt),
    read: session.read,
  }),
  unpack: ({ shotCount, totalTenths, innerTens, ...stored }) => ({
    ...stored,
    shots: unpackShots(stored.shots, stored.startedAt),
    sighters: unpackShots(stored.sighters, stored.startedAt),
    // A damaged read must not hide the shots, from which it can be made again.
    read: sessionReadSchema.safeParse(stored.read).data ?? null,
  }),
};
