import { useRemote } from "../../../hooks/useRemote";
import { useWorkspace } from "../../../hooks/useServices";
import { ownVerdict } from "../../../rules/club/ownVerdict";
import type { AmendableRemote } from "../../../types/remote";
import type { calls } from "../../../validation/contract";
import type { RestCallOutput } from "../../../validation/contract/restCall";
import type { Verdict } from "../../../validation/records/verdict";

type Review = AmendableRemote<RestCallOutput<typeof calls.reviewSession>> & {
  /** Null if this coach has written none. */
  own: Verdict | null | undefined;
};

/** A member's session as a coach sees it, with the verdict that this coach wrote. */
export const useReview = (id: string): Review => {
  const { userId } = useWorkspace();
  const review = useRemote(["review", id], (api) => api.reviewSession({ params: { id } }));
  return { ...review, own: review.data && (ownVerdict(review.data.verdicts, userId) ?? null) };
};
