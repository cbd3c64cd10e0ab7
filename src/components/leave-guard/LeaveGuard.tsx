import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../confirm-dialog/ConfirmDialog";

type Props = {
  /** True while the form holds typing that is neither saved nor being saved. */
  when: boolean;
};

export const LeaveGuard = ({ when }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return leaving ? (
    <ConfirmDialog
      question={t("common.leaveUnsaved")}
      confirmLabel={t("common.leave")}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  ) : null;
};
