import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Submission } from "../../types/submission";
import { Button } from "../button/Button";
import { ConfirmDialog } from "../confirm-dialog/ConfirmDialog";
import { LeaveGuard } from "../leave-guard/LeaveGuard";
import { Notice } from "../notice/Notice";
import { Screen } from "../screen/Screen";

type Props = Submission & {
  title: string;
  onBack?(): void;
  /** A lesser action, at the left of Save. */
  beside?: ReactNode;
  children: ReactNode;
};

/** A screen of fields, with Save at its foot and any failure just above that. */
export const FormScreen = ({ title, onBack, beside, children, ...form }: Props): ReactElement => {
  const { t } = useTranslation();
  const foot = (
    <View className="flex-1 gap-2">
      <Notice message={form.error} />
      <View className="flex-row gap-2">
        {beside}
        <Button
          label={t(form.overwrites ? "common.saveAnyway" : "common.save")}
          busy={form.busy}
          onPress={form.submit}
          className="flex-1"
        />
      </View>
    </View>
  );
  return (
    <Screen title={title} onBack={onBack} foot={foot}>
      {children}
      {form.question && <ConfirmDialog {...form.question} />}
      <LeaveGuard when={form.unsaved} />
    </Screen>
  );
};
