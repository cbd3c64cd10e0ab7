import { useEffect } from "react";
import { useWorkspace } from "../../hooks";
import { askToKeepStorage } from "../../services/device/eviction";

/** Asks a browser to keep the log, once Finish or an import has put a session in it. */
export const useLastingStorage = (): void => {
  const { sessions } = useWorkspace();
  useEffect(() => sessions.onEdit(askToKeepStorage), [sessions]);
};
