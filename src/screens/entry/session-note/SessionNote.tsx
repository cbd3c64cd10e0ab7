import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LeaveGuard, MainButton, Screen, TextField } from "../../../components";
import type { ScreenProps } from "../../../types/routes";
import { useNoteDraft } from "../hooks/useNoteDraft";

/** The running session's note, between two shots. */
export const SessionNote = ({ navigation }: ScreenProps<"SessionNote">): ReactElement => {
  const { t } = useTranslation();
  const { field, storable, store } = useNoteDraft();
  const resume = (): void => {
    if (store()) navigation.popTo("ShotEntry");
  };
  return (
    <Screen
      title={t("sessionMenu.note")}
      foot={<MainButton label={t("log.continue")} disabled={!storable} onPress={resume} />}
    >
      <TextField multiline autoFocus {...field} />
      <LeaveGuard when={!storable} />
    </Screen>
  );
};
