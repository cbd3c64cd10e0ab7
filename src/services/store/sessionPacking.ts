import { z } from "zod";
import { summaryOf } from "../../rules/shots/scoring";
import { editsBetween } from "../../rules/sync/sessionParts";
import { versionOf } from "../../rules/sync/versions";
import {
  type Session,
  sessionSummarySchema,
  type Shot,
  SHOT_SOURCES,
} from "../../validation/records/session";
import type { Packing } from "./collection";

// A launch reads every stored session, so a shot is packed to a quarter of its JSON, and unpacked
// only on demand: base-36 `id,tenths,flags,milliseconds since the shot before[,x,y];`.
const RADIX = 36;
const FLAG = { innerTen: 1, source: 2, estimated: 8, sightsMoved: 16 };
const packedShotsSchema = z
  .string()
  .regex(/^(?:(?:[0-9a-z]+,){2}[0-9a-v],-?[0-9a-z]+(?:(?:,-?[0-9a-z]+){2})?;)*$/);

const storedSessionSchema = sessionSummarySchema.extend({
  shots: packedShotsSchema,
  sighters: packedShotsSchema,
});

const FIELDS = Object.keys(storedSessionSchema.shape);

export type StoredSession = z.infer<typeof storedSessionSchema>;

// A fifth source would run into the next flag.
SHOT_SOURCES.length satisfies 4;

const packShots = (shots: readonly Shot[], startedAt: number): string =>
  shots
    .map((shot, index) => {
      const { id, tenths, innerTen, source, at, position, estimated, sightsMoved, ...left } = shot;
      // A new field of a shot fails to compile here until it is packed.
      left satisfies Record<string, never>;
      const flags =
        FLAG.source * SHOT_SOURCES.indexOf(source) +
        (innerTen ? FLAG.innerTen : 0) +
        (estimated ? FLAG.estimated : 0) +
        (sightsMoved ? FLAG.sightsMoved : 0);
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
        innerTen: (flags & FLAG.innerTen) > 0,
        position: x === undefined || y === undefined ? null : { x, y },
        source: SHOT_SOURCES[Math.floor((flags % FLAG.estimated) / FLAG.source)] ?? "keypad",
        at,
        ...((flags & FLAG.estimated) > 0 && { estimated: true }),
        ...((flags & FLAG.sightsMoved) > 0 && { sightsMoved: true }),
      };
    });
};

export const sessionPacking: Packing<Session, StoredSession> = {
  name: "session",
  schema: storedSessionSchema,
  // Every session passed the schema when it was written, and damage tears its JSON.
  isWhole: (stored) =>
    Object.keys(stored).length === FIELDS.length && FIELDS.every((field) => field in stored),
  idOf: (session) => session.id,
  pack: (session) => ({
    ...summaryOf(session),
    shots: packShots(session.shots, session.startedAt),
    sighters: packShots(session.sighters, session.startedAt),
  }),
  unpack: ({ shotCount, totalTenths, innerTens, ...stored }) => ({
    ...stored,
    shots: unpackShots(stored.shots, stored.startedAt),
    sighters: unpackShots(stored.sighters, stored.startedAt),
  }),
  trace: (before, after, editedAt) => ({
    ...versionOf(before, before.record).edits,
    ...(after && editsBetween(before.record, after, editedAt)),
  }),
};
