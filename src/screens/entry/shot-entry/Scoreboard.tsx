import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { countingSince } from "../../../rules/session/running";
import { clockOf } from "../../../rules/shots/group";
import { summaryOf } from "../../../rules/shots/scoring";
import { averageOf } from "../../../rules/stats/average";
import { colors } from "../../../theme";
import { Arrow } from "../keypad/Arrow";
import { useLive } from "./live";
import { Minutes } from "./Minutes";

const LABEL = { upper: true, size: "small", numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

/** The last shot and the total, readable at arm's length, and between them the average and the clock. */
export const Scoreboard = ({ points }: { points: number }): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const live = useLive();
  const { session, list } = live;
  const last = session[list].at(-1);
  const summary = summaryOf(session);
  const sighting = list === "sighters";
  const lastTone = sighting ? "caution" : "normal";
  const totalTone = sighting ? "muted" : "normal";

  return (
    <View className="flex-row px-1" style={{ height: points + 14 }}>
      {/* As wide as its widest score, so that the clock beside it stands still. */}
      <View accessible style={{ minWidth: session.decimal ? 2 * points : 112 }}>
        <View className="flex-row items-center gap-1">
          <AppText {...LABEL} testID="lastLabel" tone={lastTone}>
            {last
              ? t(`entry.last.${list}`, { number: session[list].length })
              : t("entry.last.none")}
          </AppText>
          {last?.position && (
            <Arrow
              hour={clockOf(last.position)}
              size={18}
              colour={sighting ? colors.caution : colors.phosphor}
            />
          )}
        </View>
        <AppText testID="last" points={points} tone={lastTone} className="-mt-1.5">
          {last ? format.shot(last, session.decimal) : "-"}
        </AppText>
      </View>
      <View className="flex-1 items-center justify-center">
        {summary.shotCount > 0 && (
          <AppText testID="average" size="small" tone="muted" upper maxFontSizeMultiplier={1}>
            {t("entry.average", {
              average: format.number(averageOf(summary.totalTenths, summary.shotCount), 2),
            })}
          </AppText>
        )}
        <Minutes since={countingSince(live)} />
      </View>
      <View accessible className="items-end" style={{ minWidth: 2 * points }}>
        <AppText {...LABEL} tone={totalTone}>
          {t("entry.total")}
        </AppText>
        <AppText testID="total" points={points} tone={totalTone} className="-mt-1.5">
          {format.result(summary)}
        </AppText>
      </View>
    </View>
  );
};
