import { createRef, type ReactElement, type Ref } from "react";
import { AccessibilityInfo, View } from "react-native";
import FlashMessage, { type MessageComponentProps } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../app-text/AppText";

const SHOWN_MS = 4000;
/** A message this new came with the change of screen, as "Saved" does, and is for the next one. */
const FRESH_MS = 400;

const underTitle = createRef<FlashMessage>();
const spot = createRef<FlashMessage>();
let shownAt: number | undefined;

const Strip = ({ message }: MessageComponentProps): ReactElement => {
  const alarm = message.type === "danger";
  return (
    <View
      className={`min-h-[72px] justify-center border-2 bg-ground px-2 ${alarm ? "border-alarm" : "border-phosphor"}`}
    >
      <AppText
        role="alert"
        tone={alarm ? "alarm" : "normal"}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {message.message}
      </AppText>
    </View>
  );
};

const Place = ({ ref, top }: { ref: Ref<FlashMessage>; top: number }): ReactElement => (
  <View className="pointer-events-none absolute inset-x-0 z-10" style={{ top }}>
    <FlashMessage
      ref={ref}
      canRegisterAsDefault={false}
      position="top"
      animated={false}
      duration={SHOWN_MS}
      MessageComponent={Strip}
    />
  </View>
);

/** Where messages show: under the title bar, whose controls they never cover. Mount it once. */
export const Flash = (): ReactElement => (
  <Place ref={underTitle} top={useSafeAreaInsets().top + 56} />
);

/** While this is mounted, messages show at the top of its parent instead, and they end with it. */
export const FlashSpot = (): ReactElement => <Place ref={spot} top={0} />;

export const flash = (message: string, type: "danger" | "success" = "danger"): void => {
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
