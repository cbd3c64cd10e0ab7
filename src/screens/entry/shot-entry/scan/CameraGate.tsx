import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, Notice } from "../../../../components";
import { useCameraPermissions } from "../../../../services/device/camera";
import { onForeground } from "../../../../services/device/onForeground";
import { openAppSettings } from "../../../../services/device/openAppSettings";

type Props = { children: ReactNode };

/** Shows its children once the camera is allowed, and the way there until then. */
export const CameraGate = ({ children }: Props): ReactNode => {
  const { t } = useTranslation();
  const [permission, ask, lookAgain] = useCameraPermissions();
  useEffect(() => onForeground(() => void lookAgain()), [lookAgain]);

  if (!permission) return null;
  if (permission.granted) return children;
  const settings = openAppSettings && { label: t("tabs.Settings.name"), onPress: openAppSettings };
  return (
    <View className="flex-1 justify-center gap-4">
      <AppText>{t("scan.cameraNeeded")}</AppText>
      {permission.status === "denied" && (
        <Notice tone="caution" message={t("scan.cameraDenied")} action={settings} />
      )}
      {permission.canAskAgain && (
        <Button label={t("scan.allowCamera")} onPress={() => void ask()} />
      )}
    </View>
  );
};
