import { z } from "zod";

export const VERSIONS_SEEN = 8;

/**
 * The versions of a record that a caller knows of: the one that it read, and any that it has sent
 * since without getting an answer. Null stands for a record that did not exist yet.
 */
export type Seen<Fields> = (Partial<Fields> | null)[];

/** Give it the fields as they are read, so that a stored value is never tidied or refused. */
export const seenOf = <Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
): z.ZodOptional<z.ZodType<Seen<z.output<typeof fields>>>> =>
  (
    z.array(fields.partial().nullable()).min(1).max(VERSIONS_SEEN) as z.ZodType<
      Seen<z.output<typeof fields>>
    >
  ).optional();
