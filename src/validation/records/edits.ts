import { z } from "zod";
import { sessionSchema } from "./session";

export const SYNC_LIMITS = {
  /** In one session's `edits`. */
  parts: 1000,
  /** For each account, its deletions included. */
  records: 100_000,
  bytes: 500_000_000,
} as const;

/** Orders the versions of one record: milliseconds since 1970, and above the version before. */
export const editedAtSchema = z
  .int()
  .min(0)
  .max(2 ** 50);

/** When each part of a session was last edited. `*` dates the session as it was first stored. */
export const editsSchema = z.record(z.string(), editedAtSchema);

export type Edits = z.infer<typeof editsSchema>;

const { shots, sighters, finishedAt, ...head } = sessionSchema.shape;
const FIELDS = [...Object.keys(head), "duration", "verdict"].join("|");

/** A field, the latest verdict, one wording of the note, a shot by its id, or a part of a shot. */
export const PART_NAME = new RegExp(
  `^(\\*|${FIELDS}|note\\.[0-9a-z]{1,7}|\\d{1,16}(\\.(list|time|sights|score))?)$`,
);

/** The parts are counted first, so that refusing thousands costs no look at each. */
export const uploadedEditsSchema = z
  .unknown()
  .refine(
    (edits) => typeof edits !== "object" || Object.keys(edits ?? {}).length <= SYNC_LIMITS.parts,
    `must name at most ${SYNC_LIMITS.parts} parts`,
  )
  .meta({
    type: "object",
    maxProperties: SYNC_LIMITS.parts,
    propertyNames: { pattern: PART_NAME.source },
    additionalProperties: { type: "integer" },
  })
  .pipe(z.record(z.string().regex(PART_NAME), editedAtSchema, "must name parts of a session"));
