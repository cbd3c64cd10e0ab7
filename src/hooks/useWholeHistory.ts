import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import type { SyncState } from "../services/sync/sync";
import type { Remote } from "../types/remote";
import { useWorkspace } from "./useServices";

const stageOf = ({ incomplete, running, error }: SyncState): "whole" | "coming" | "failed" => {
  if (!incomplete) return "whole";
  return error && !running ? "failed" : "coming";
};

/** For `Loaded`. It has data once all of the account's history is on this phone. */
export const useWholeHistory = (): Remote<true> => {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const stage = useSyncExternalStore(sync.subscribe, () => stageOf(sync.state()));
  return {
    data: stage === "whole" || undefined,
    error: stage === "failed" ? t("sync.notFetched") : undefined,
    retry: () => void sync.run(),
  };
};
