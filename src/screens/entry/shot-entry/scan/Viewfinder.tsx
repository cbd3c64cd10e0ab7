import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Notice } from "../../../../components";
import { useAction } from "../../../../hooks";
import type { Panel } from "../../../../rules/scan/panel";
import { announce } from "../../../../services/device/announce";
import { buzz } from "../../../../services/device/buzz";
import { CameraView, takePhoto } from "../../../../services/device/camera";
import { type ScanFault, scanPanel } from "../../../../services/scan/scanPanel";

type Props = { onRead(panel: Panel): void };

export const Viewfinder = ({ onRead }: Props): ReactElement => {
  const { t } = useTranslation();
  const inView = useIsFocused();
  const camera = useRef<CameraView>(null);
  const [fault, setFault] = useState<ScanFault>();
  const scan = useAction(
    () => {
      setFault(undefined);
      return scanPanel(() => takePhoto(camera.current));
    },
    (outcome) => {
      if (typeof outcome === "string") {
        buzz("reject");
        setFault(outcome);
      } else {
        buzz("pending");
        announce(t("scan.ready"));
        onRead(outcome);
      }
    },
  );
  const partSeries = fault === "partSeries";
  const message = fault ? t(`scan.faults.${partSeries ? "mismatch" : fault}`) : scan.error;

  return (
    <View className="flex-1 gap-1.5">
      <View className="flex-1 items-center">
        {/* The shape of the photo, so that what is in the frame is what gets read. */}
        <View
          accessible
          role="img"
          aria-label={t("scan.viewfinder")}
          className="aspect-[3/4] max-w-full flex-1 overflow-hidden border-2 border-phosphor"
        >
          {inView && (
            <CameraView
              ref={camera}
              facing="back"
              animateShutter={false}
              onMountError={() => setFault("noCamera")}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      </View>
      <Notice message={message} />
      {(!message || partSeries) && (
        <AppText size="small" className="text-center">
          {t(partSeries ? "scan.wholeSeries" : "scan.aim")}
        </AppText>
      )}
      <Button
        label={t(scan.busy ? "scan.reading" : "scan.read")}
        size="large"
        busy={scan.busy}
        onPress={scan.run}
        className="min-h-14"
      />
    </View>
  );
};
