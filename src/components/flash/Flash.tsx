import { createRef, type ReactElement } from "react";
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from "react-native";
import FlashMessage, { type MessageComponentProps } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../app-text/AppText";

const SHOWN_MS = 4000;
/** A message this new came with the change of screen, as "Saved" does, and is for the next one. */
const FRESH_MS = 400;

const LOOKS = {
  danger: { outline: "border-alarm", tone: "alarm" },
  warning: { outline: "border-caution", tone: "caution" },
  success: { outline: "border-phosphor", tone: "normal" },
} as const;

type Kind = keyof typeof LOOKS;

const underTitle = createRef<FlashMessage>();
const spot = createRef<FlashMessage>();
let shownAt: number | undefined;

const Strip = ({
  message,
  style,
}: MessageComponentProps & { style?: StyleProp<ViewStyle> }): ReactElement => {
  const { outline, tone } = LOOKS[message.type as Kind];
  return (
    <View style={style} className={`min-h-14 justify-center border-2 bg-ground px-2 ${outline}`}>
      <AppText role="alert" tone={tone} maxFontSizeMultiplier={1.3} className="text-center">
        {message.message}
      </AppText>
    </View>
  );
};

const PLAIN = {
  canRegisterAsDefault: false,
  animated: false,
  duration: SHOWN_MS,
  MessageComponent: Strip,
};

/** Where messages show: under the title bar, whose controls they never cover. Mount it once. */
export const Flash = (): ReactElement => (
  <View
    className="pointer-events-none absolute inset-0"
    style={{ top: useSafeAreaInsets().top + 56 }}
  >
    <FlashMessage {...PLAIN} ref={underTitle} position="top" />
  </View>
);

/** While this is mounted, messages cover its parent instead, grow upwards, and end with it. */
export const FlashSpot = ({ height }: { height: number }): ReactElement => (
  <View className="pointer-events-none absolute inset-0">
    <FlashMessage {...PLAIN} ref={spot} position="bottom" style={{ minHeight: height }} />
  </View>
);

export const flash = (message: string, type: Kind = "danger"): void => {
  shownAt = performance.now();
  (spot.current ?? underTitle.current)?.showMessage({ message, type });
  AccessibilityInfo.announceForAccessibility(message);
};

export const clearFlash = (): void => {
  if (shownAt === undefined) return;
  shownAt = undefined;
  spot.current?.hideMessage();
  underTitle.current?.hideMessage();
};

/** For each change of screen, so that a message does not follow the user. */
export const leaveFlashBehind = (): void => {
  if (shownAt !== undefined && performance.now() - shownAt > FRESH_MS) clearFlash();
};
