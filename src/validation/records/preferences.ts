import { z } from "zod";
import { idSchema, instantSchema, languageSchema } from "../basics";
import { sessionPlanSchema } from "./session";

export const PLOT_VIEWS = ["whole", "seven", "nine", "close"] as const;

export const preferencesSchema = z.object({
  lastPlan: sessionPlanSchema.nullable().default(null),
  entryMode: z.enum(["keypad", "voice", "plot", "scan"]).default("keypad"),
  /** A view of the face holds for the session in which it was chosen. */
  chosenView: z
    .object({ sessionId: idSchema, view: z.enum(PLOT_VIEWS) })
    .nullable()
    .default(null),
  leftThumb: z.boolean().default(false),
  scanEnabled: z.boolean().default(false),
  /** Null follows the app's language. */
  voiceLanguage: languageSchema.nullable().default(null),
  readBack: z.boolean().default(false),
  remindersOn: z.boolean().default(true),
  /** When the whole log was last saved to a file. */
  exportedAt: instantSchema.nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;
