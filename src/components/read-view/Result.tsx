import type { ReactElement } from "react";
import { View } from "react-native";
import { FEWEST_COMPARED } from "../../rules/read/comparison";
import { summaryOf } from "../../rules/shots/scoring";
import type { Session } from "../../validation/records/session";
import type { SessionRead } from "../../validation/records/sessionRead";
import { AppText } from "../app-text/AppText";
import { useReader } from "./useReader";
import { wordStanding } from "./words/wordComparison";

type Props = { session: Session; read: SessionRead };

const Standing = ({ read }: Pick<Props, "read">): ReactElement => {
  const reader = useReader();
  const { t } = reader;
  if (read.comparison) {
    return (
      <AppText className="text-center">
        {wordStanding(reader, read.comparison, read.comparedWith)}
      </AppText>
    );
  }
  return (
    <View>
      <AppText className="text-center">{t("read.comparison.tooFew")}</AppText>
      <AppText size="small" tone="muted" className="text-center">
        {t("read.comparison.needs", { found: read.comparedWith, needed: FEWEST_COMPARED })}
      </AppText>
    </View>
  );
};

/** The total in inverse video, its key figures, and how it stands against like sessions. */
export const Result = ({ session, read }: Props): ReactElement => {
  const { t, format } = useReader();
  const summary = summaryOf(session);
  const figures = {
    shots: format.number(summary.shotCount),
    average: format.average(summary.totalTenths, summary.shotCount),
    innerTens: format.number(summary.innerTens),
  };
  return (
    <View className="gap-3">
      <View className="border-2 border-phosphor">
        <View className="items-center bg-phosphor p-2">
          <AppText testID="result" size="figure" tone="inverse" maxFontSizeMultiplier={1.4}>
            {format.result(summary)}
          </AppText>
          <AppText tone="inverse">{format.dayAndTime(session.startedAt)}</AppText>
        </View>
        <View className="flex-row py-2">
          {(["shots", "average", "innerTens"] as const).map((figure) => (
            <View key={figure} accessible className="flex-1 items-center px-1">
              <AppText size="heading">{figures[figure]}</AppText>
              <AppText upper size="small" className="text-center">
                {t(`read.figures.${figure}`)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <Standing read={read} />
    </View>
  );
};
