import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../../i18n/format";
import type { Pending } from "../../../rules/shots/keypad";
import { AppText } from "../../../components/app-text/AppText";

type Props = { decimal: boolean; pending: Pending };

/** What has been keyed so far, in a colour and a shape that no logged shot has. */
export const KeypadPrompt = ({ decimal, pending }: Props): ReactElement => {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const tooHigh = typeof pending === "number" && pending > 10;
  const tone = pending === null ? "muted" : tooHigh ? "alarm" : "caution";
  const keyed = pending === null ? ">_" : pending === "one" ? "1_" : `${pending}${decimalMark}_`;
  const hint =
    pending === null
      ? "ring"
      : pending === "one"
        ? decimal
          ? "afterOne"
          : "afterTypedOne"
        : tooHigh
          ? "tooHigh"
          : "tenth";
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <AppText testID="pending" size="figure" tone={tone} maxFontSizeMultiplier={1}>
        {keyed}
      </AppText>
      <AppText
        size="small"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        className="flex-1"
      >
        {t(`keypad.hints.${hint}`)}
      </AppText>
    </View>
  );
};
