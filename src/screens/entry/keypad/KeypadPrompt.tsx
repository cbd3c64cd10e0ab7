import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { colors } from "../../../theme";
import { useCell } from "../hooks/cell";
import type { KeypadState } from "../hooks/useKeypad";
import { Arrow } from "./Arrow";

type Props = {
  decimal: boolean;
  keys: KeypadState;
  /** What shows while nothing is being keyed, in place of a bare prompt. */
  children?: ReactNode;
};

/** What has been keyed so far, and where it slides, in a colour that no counted shot has. */
export const KeypadPrompt = ({ decimal, keys, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const pending = useCell(keys.pending);
  const slide = useCell(keys.slide);
  const idle = pending === null && !slide;
  const tooHigh = typeof pending === "number" && pending > 10;
  const tone = idle ? "muted" : tooHigh ? "alarm" : "caution";

  const words = (): [keyed: string, hint: string] => {
    if (slide) return [format.shot(slide, decimal), t("plot.clock", { clock: slide.hour })];
    if (pending === null) return [">_", t("keypad.hints.ring")];
    if (pending === "one")
      return ["1_", t(`keypad.hints.${decimal ? "afterOne" : "afterTypedOne"}`)];
    return [`${pending}${format.decimalMark}_`, t(`keypad.hints.${tooHigh ? "tooHigh" : "tenth"}`)];
  };
  const [keyed, hint] = words();
  const covered = idle && children !== undefined;

  // Both stay mounted, and one is hidden: swapping them on every key would cost more than the shot.
  return (
    <View className="h-12 flex-1">
      <View aria-hidden={!covered} className={covered ? "flex-1" : "hidden"}>
        {children}
      </View>
      <View
        aria-hidden={covered}
        className={covered ? "hidden" : "flex-1 flex-row items-center gap-1.5"}
      >
        <AppText testID="pending" points={48} tone={tone}>
          {keyed}
        </AppText>
        {slide && <Arrow hour={slide.hour} size={32} colour={colors.caution} />}
        <AppText
          testID="prompt"
          size="small"
          tone={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={1}
          className="flex-1"
        >
          {hint}
        </AppText>
      </View>
    </View>
  );
};
