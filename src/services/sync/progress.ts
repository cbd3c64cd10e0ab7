import { z } from "zod";
import { openSettings, type Settings } from "../store/settings";
import type { Store } from "../store/store";

const progressSchema = z.object({
  /** Without one, everything is pulled. */
  cursor: z.uuid().optional(),
  /** How far a pull of everything has come among what lies before the cursor. */
  backlog: z.string().optional(),
  /** The cursor of the latest page that was stored, if only in part. */
  seen: z.uuid().optional(),
  /** The server has pages beyond the cursor. */
  more: z.boolean().optional(),
  /** What to add to the phone's clock to get the server's. */
  clockOffset: z.int().default(0),
  /** The unreadable rows for which everything was pulled again already. */
  pulledAgainFor: z.array(z.string()).default([]),
  syncedAt: z.int().nullable().default(null),
});

/** How far sync has come. Losing it costs only a full pull. */
export type Progress = Settings<z.output<typeof progressSchema>>;

/** Whether the server may hold a part of the history that no pull has brought yet. */
export const isIncomplete = (progress: Progress): boolean => {
  const { cursor, backlog, more = false } = progress.get();
  return cursor === undefined || backlog !== undefined || more;
};

export const openProgress = (store: Store): Progress => openSettings(store, "sync", progressSchema);
