import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import { groupOf } from "../../../../rules/shots/group";
import { seriesOf } from "../../../../rules/shots/scoring";
import type { Shot } from "../../../../validation/records/session";

type Props = { shots: Shot[] };

/** The group's centre and extreme spread, for this series and for all the shots. */
export const GroupFacts = ({ shots }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const millimetres = (hundredths: number): string => format.number(hundredths / 100, 1);
  const signed = (hundredths: number): string =>
    (hundredths >= 5 ? "+" : "") + millimetres(hundredths);
  const lines = (
    [
      ["series", seriesOf(shots).at(-1) ?? []],
      ["session", shots],
    ] as const
  ).flatMap(([scope, some]) => {
    const group = groupOf(some);
    return group
      ? [
          t(`plot.group.${scope}`, {
            x: signed(group.centre.x),
            y: signed(group.centre.y),
            spread: millimetres(group.spread),
          }),
        ]
      : [];
  });
  return (
    <View className="h-12 justify-center">
      <AppText
        testID="group"
        size="small"
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        className="text-center"
      >
        {lines.length > 0 ? lines.join("\n") : t("plot.howTo")}
      </AppText>
    </View>
  );
};
