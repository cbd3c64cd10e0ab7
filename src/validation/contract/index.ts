import { z } from "zod";
import { accountCalls, accountRefusals } from "./accounts";
import { clubCalls, clubRefusals } from "./clubs";
import { premiumCalls, premiumRefusals } from "./premium";
import { rangeCalls, rangeRefusals } from "./range";
import { syncCalls, syncRefusals } from "./sync";

export const calls = {
  ...accountCalls,
  ...syncCalls,
  ...premiumCalls,
  ...clubCalls,
  ...rangeCalls,
};

/** Every reason for which the server refuses a call, with its HTTP status. */
export const REFUSALS = {
  invalid: 400,
  signedOut: 401,
  forbidden: 403,
  notFound: 404,
  changedMeanwhile: 409,
  clubFull: 409,
  clubShareUsed: 409,
  tooLarge: 413,
  ...accountRefusals,
  ...syncRefusals,
  ...premiumRefusals,
  ...clubRefusals,
  ...rangeRefusals,
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string())])),
});

export type RefusalDetails = z.infer<typeof refusalSchema>["details"];
