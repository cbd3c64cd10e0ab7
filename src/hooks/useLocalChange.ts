import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { flash } from "../components";
import { wordError } from "./wordError";

/** Runs a write to the phone's store. A failure is shown, and gives false. */
export const useLocalChange = (): ((write: () => void) => boolean) => {
  const { t } = useTranslation();
  return useCallback(
    (write) => {
      try {
        write();
        return true;
      } catch (error) {
        flash(wordError(t, error));
        return false;
      }
    },
    [t],
  );
};
