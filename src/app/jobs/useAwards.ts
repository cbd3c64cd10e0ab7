import { useEffect } from "react";
import { keepAwardsReported } from "../../services/awards/awards";
import { useLocalChange } from "../../hooks/useLocalChange";
import { useWorkspace } from "../../hooks/useServices";

/** Keeps the server's badges and goals in step with the sessions, on the free tier too. */
export const useAwards = (): void => {
  const workspace = useWorkspace();
  const change = useLocalChange();
  useEffect(() => keepAwardsReported(workspace, change), [workspace, change]);
};
