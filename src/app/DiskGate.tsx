import { type ReactNode, useEffect, useState } from "react";
import { flash } from "../components";
import { wordError } from "../hooks";
import { i18n } from "../i18n";
import { writeBehind } from "../services/device/openDisk";

/** Shows its children once the stores can be read, and tells of a write that fails afterwards. */
export const DiskGate = ({ children }: { children: ReactNode }): ReactNode => {
  const [outcome, setOutcome] = useState<{ error?: unknown } | undefined>(
    writeBehind ? undefined : {},
  );
  useEffect(() => {
    writeBehind?.load().then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
    return writeBehind?.onLostWrite((error) => flash(wordError(i18n.t, error)));
  }, []);

  if (outcome?.error) throw outcome.error;
  return outcome && children;
};
