import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Submission } from "../../types/submission";
import { Button } from "../button/Button";
import { LeaveGuard } from "../leave-guard/LeaveGuard";
import { Notice } from "../notice/Notice";
import { Screen } from "../screen/Screen";

type Props = Submission & { title: string; children: ReactNode };

/** A screen of fields, with Save at its foot and any failure just above that. */
export const FormScreen = ({
  title,
  submit,
  busy,
  error,
  unsaved,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const foot = (
    <View className="flex-1 gap-2">
      <Notice message={error} />
      <Button label={t("common.save")} busy={busy} onPress={submit} />
    </View>
  );
  return (
    <Screen title={title} foot={foot}>
      {children}
      <LeaveGuard when={unsaved} />
    </Screen>
  );
};
