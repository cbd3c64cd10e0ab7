import { z } from "zod";
import { idSchema, instantSchema } from "../basics";

/** An ISO 8601 date and time on the wire, and milliseconds in code. */
export const wireInstant = z.codec(z.iso.datetime({ offset: true }), instantSchema, {
  decode: (text) => Date.parse(text),
  encode: (instant) => new Date(instant).toISOString(),
});

/** A decimal such as 10.4 on the wire, and a count of tenths in code. */
export const wireTenths = z.codec(
  z
    .number()
    .min(0)
    .max(654)
    .refine((value) => Math.round(value * 10) / 10 === value, "must be a whole number of tenths"),
  z.int(),
  { decode: (value) => Math.round(value * 10), encode: (tenths) => tenths / 10 },
);

export const idParams = z.object({ id: idSchema });

export const emptyReply = z.object({});

export const PAGE_SIZE = 100;

/** `offset` is the `next` of the page before. */
export const pageQuery = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).optional(),
});

export type Page<T> = { items: T[]; next: number | null };

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodInt> }> =>
  z.object({ items: z.array(item), next: z.int().nullable() });
