import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../i18n/format";
import { SERIES_LENGTH, seriesOf, totalOf } from "../../rules/shots/scoring";
import type { Session, Shot } from "../../validation/records/session";
import { AppText } from "../app-text/AppText";

type Props = { session: Session; marked: readonly Shot[] };

/** Each series with its subtotal and its shots. The marked shots are in inverse video. */
export const SeriesTable = ({ session: { shots, decimal }, marked }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  // Ten decimal scores with their inner-ten marks do not fit one line of a small phone.
  // The widths are a hair short, so that rounding never wraps a line's last cell.
  const cell = decimal ? "w-[19.99%]" : "w-[9.99%]";
  return (
    <View className="gap-3">
      {seriesOf(shots).map((series, index) => {
        const first = index * SERIES_LENGTH;
        return (
          <View key={index} className="gap-1">
            <View accessible className="flex-row items-baseline gap-2">
              <AppText upper>{t("read.series.name", { number: index + 1 })}</AppText>
              <AppText size="small" tone="muted" className="flex-1">
                {t("read.series.range", { from: first + 1, to: first + series.length })}
              </AppText>
              <AppText size="large">{format.score(totalOf(series), decimal)}</AppText>
            </View>
            <View accessible className="flex-row flex-wrap border-2 border-faint">
              {series.map((shot) => (
                <View
                  key={shot.id}
                  className={`${cell} ${marked.includes(shot) ? "bg-caution" : ""}`}
                >
                  <AppText
                    tone={marked.includes(shot) ? "inverse" : "normal"}
                    maxFontSizeMultiplier={1.4}
                    className="py-0.5 text-center"
                  >
                    {format.shot(shot, decimal)}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
        );
      })}
      {shots.length > SERIES_LENGTH && shots.length % SERIES_LENGTH > 0 && (
        <AppText size="small" tone="muted">
          {t("read.series.short")}
        </AppText>
      )}
    </View>
  );
};
