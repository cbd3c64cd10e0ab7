import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components";
import { notifier } from "../../../services/device/notifier";
import { openAppSettings } from "../../../services/device/openAppSettings";
import type { Permission } from "../../../services/reminders/notifier";
import { watchPermission } from "../../../services/reminders/permission";

type Props = { onAsk(): void };

/** Shows only while the system would not let a reminder through. */
export const PermissionNotice = ({ onAsk }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const [permission, setPermission] = useState<Permission>("granted");
  useEffect(() => {
    const look = (): void => void notifier.permission().then(setPermission);
    look();
    return watchPermission(look);
  }, []);

  if (permission === "granted") return null;
  const action =
    permission === "unasked"
      ? { label: t("reminders.allow"), onPress: onAsk }
      : openAppSettings && { label: t("tabs.Settings.name"), onPress: openAppSettings };
  return <Notice tone="caution" message={t(`reminders.${permission}`)} action={action} />;
};
