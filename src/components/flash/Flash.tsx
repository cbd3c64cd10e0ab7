import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../app-text/AppText";

const Strip = ({ message }: MessageComponentProps): ReactElement => {
  const alarm = message.type === "danger";
  return (
    <View className="bg-ground" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View
        className={`min-h-14 justify-center border-2 px-1 ${alarm ? "border-alarm" : "border-phosphor"}`}
      >
        <AppText role="alert" tone={alarm ? "alarm" : "normal"} className="text-center">
          {message.message}
        </AppText>
      </View>
    </View>
  );
};

/** Where flash messages show: over the title, and never over Back or the score. Mount it once. */
export const Flash = (): ReactElement => (
  <View className="absolute left-12 right-0 top-0">
    <FlashMessage position="top" animated={false} duration={3500} MessageComponent={Strip} />
  </View>
);

export const flash = (message: string, type: "danger" | "success" = "danger"): void => {
  showMessage({ message, type });
  AccessibilityInfo.announceForAccessibility(message);
};

export const clearFlash = (): void => hideMessage();
