import type { ReactElement } from "react";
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
  /** Lies over its parent, and only while something is being keyed. */
  covering?: boolean;
};

/** What has been keyed so far, and where it slides, in a colour that no counted shot has. */
export const KeypadPrompt = ({ decimal, keys, covering = false }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const format = useFormat();
  const pending = useCell(keys.pending);
  const slide = useCell(keys.slide);
  const late = useCell(keys.late);
  const idle = pending === null && !slide;
  if (idle && covering) return null;

  const tooHigh = typeof pending === "number" && pending > 10;
  const tone = idle ? "muted" : tooHigh ? "alarm" : "caution";

  const words = (): [keyed: string, hint: string] => {
    if (slide) return [format.shot(slide, decimal), t("plot.clock", { clock: slide.hour })];
    if (pending === null) return [">_", t("keypad.hints.ring")];
    const gap = late ? "?" : "_";
    if (pending === "one")
      return [`1${gap}`, t(`keypad.hints.${decimal ? "afterOne" : "afterTypedOne"}`)];
    const asks = late ? "whichTenth" : "tenth";
    return [
      `${pending}${format.decimalMark}${gap}`,
      t(`keypad.hints.${tooHigh ? "tooHigh" : asks}`),
    ];
  };
  const [keyed, hint] = words();

  return (
    <View
      className={`flex-row items-center gap-1.5 ${covering ? "absolute inset-0 bg-ground" : "h-12 flex-1"}`}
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
  );
};
