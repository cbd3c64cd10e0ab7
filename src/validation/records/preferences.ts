import { z } from "zod";
import { languageSchema } from "../basics";
import { sessionPlanSchema } from "./session";

export const preferencesSchema = z.object({
  lastPlan: sessionPlanSchema.nullable().default(null),
  entryMode: z.enum(["keypad", "voice", "plot", "scan"]).default("keypad"),
  plotView: z.enum(["whole", "seven", "nine"]).default("seven"),
  leftThumb: z.boolean().default(false),
  scanEnabled: z.boolean().default(false),
  /** Null follows the app's language. */
  voiceLanguage: languageSchema.nullable().default(null),
  remindersOn: z.boolean().default(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;
