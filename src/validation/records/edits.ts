import { z } from "zod";

/** Orders the versions of one record: milliseconds since 1970, and above the version before. */
export const editedAtSchema = z
  .int()
  .min(0)
  .max(2 ** 50);

/** When each part of a record was last edited. `*` dates every part that is not named. */
export const editsSchema = z.record(
  z.string().regex(/^(\*|\w{1,20}(\.\w{1,20})?)$/),
  editedAtSchema,
);

export type Edits = z.infer<typeof editsSchema>;
