import type { Verdict } from "../../validation/records/verdict";

/** A coach's one verdict on a session. Where several of theirs are stored, they read as one text. */
export const ownVerdict = (verdicts: readonly Verdict[], coachId: string): Verdict | undefined => {
  const own = verdicts.filter((verdict) => verdict.coachId === coachId);
  return own[0] && { ...own[0], text: own.map(({ text }) => text).join("\n\n") };
};
