import type { Remote } from "../../../types/remote";
import type { SessionWithRead } from "../../../validation/records/sessionRead";
import type { Verdict } from "../../../validation/records/verdict";
import { useRemote } from "../../../hooks/useRemote";
import { useWorkspace } from "../../../hooks/useServices";

type Review = { session: SessionWithRead; verdicts: Verdict[]; own: Verdict | undefined };

/** A member's session as a coach sees it, with the verdict that this coach wrote. */
export const useReview = (id: string): Remote<Review> => {
  const { userId } = useWorkspace();
  return useRemote(["review", id], async (api) => {
    const review = await api.reviewSession({ params: { id } });
    return { ...review, own: review.verdicts.find(({ coachId }) => coachId === userId) };
  });
};
