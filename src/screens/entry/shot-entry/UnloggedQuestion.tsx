import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components";
import { useCell } from "../hooks/cell";
import type { KeypadState } from "../hooks/useKeypad";

/** Asks before a score that was keyed or spoken, and not logged, is left behind. */
export const UnloggedQuestion = ({ keys }: { keys: KeypadState }): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settle, unsettled } = keys;
  const question = useCell(unsettled);
  // The arrow, Android's Back and a browser's all come through here.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (keys.shown() === null || !navigation.isFocused()) return;
        event.preventDefault();
        settle(() => navigation.dispatch(event.data.action));
      }),
    [keys, navigation, settle],
  );
  if (!question) return null;
  const { score, purpose, confirm } = question;
  return (
    <ConfirmDialog
      question={t(`entry.unlogged.${purpose}`, { ring: score })}
      confirmLabel={t(purpose === "finish" ? "entry.finish" : "leftOpen.goOn")}
      onConfirm={confirm}
      onCancel={() => unsettled.set(null)}
    />
  );
};
