import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "../../../components";
import { useWorkspace } from "../../../hooks";
import type { KeypadState } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";

type Props = { full?: boolean; keys: KeypadState };

/** Leads to the debrief, asking first about a score that was keyed or spoken and not logged. */
export const FinishButton = ({ full = false, keys }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const [unlogged, setUnlogged] = useState<string | number | null>(null);

  const finish = (): void => {
    setUnlogged(null);
    keys.clear();
    if (unwrap(logbook.setStage("debrief"))) navigate("Debrief");
  };
  const ask = (): void => {
    const waiting = keys.pending.get() ?? keys.asked.get();
    if (waiting === null) finish();
    else setUnlogged(waiting === "one" ? 1 : waiting);
  };
  return (
    <>
      <Button
        label={t("entry.finish")}
        size={full ? "large" : "small"}
        filled={full}
        onPress={ask}
        className={full ? "grow" : ""}
      />
      {unlogged !== null && (
        <ConfirmDialog
          question={t("entry.pendingQuestion", { ring: unlogged })}
          confirmLabel={t("entry.finish")}
          onConfirm={finish}
          onCancel={() => setUnlogged(null)}
        />
      )}
    </>
  );
};
