import { z } from "zod";
import { idSchema } from "./basics";

const factSchema = z.object({ code: z.string() });

export const sessionReadSchema = z.object({
  sessionId: idSchema,
  held: z.array(factSchema),
  slipped: z.array(factSchema),
  keyShotIdxs: z.array(z.int()),
  flags: z.array(z.enum(["below7", "snatch"])),
  comparedWith: z.int().min(0),
});

export type SessionRead = z.infer<typeof sessionReadSchema>;
