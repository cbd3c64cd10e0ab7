import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "../../../components";
import { type KeypadState, usePending } from "../hooks/useKeypad";
import { useLogged } from "../hooks/useLogged";
import { useWorkspace } from "../../../hooks";

type Props = { full: boolean; keys: KeypadState };

/** Leads to the debrief, asking first about a ring that was keyed and not logged. */
export const FinishButton = ({ full, keys }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const pending = usePending(keys);
  const ring = pending === "one" ? 1 : pending;
  return (
    <ConfirmButton
      label={t("entry.finish")}
      caption={full ? t("entry.allLogged") : undefined}
      filled={full}
      question={ring === null ? undefined : t("entry.pendingQuestion", { ring })}
      onPress={() => {
        keys.clear();
        if (unwrap(logbook.setStage("debrief"))) navigate("Debrief");
      }}
    />
  );
};
