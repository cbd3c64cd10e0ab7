import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, type Tone } from "../../../components";
import { countingSince } from "../../../rules/session/running";
import { clockOf } from "../../../rules/shots/group";
import { noTargetGives, summaryOf, totalOf } from "../../../rules/shots/scoring";
import { colors } from "../../../theme";
import { Arrow } from "../keypad/Arrow";
import { useLive } from "./live";
import { Minutes } from "./Minutes";

const LABEL = { upper: true, size: "small", numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;

type Props = { decimal: boolean; sighting: boolean; points: number };
type FigureProps = { points: number; tone: Tone };

const LastLabel = ({ tone }: { tone: "normal" | "caution" }): ReactElement => {
  const { session, list, t } = useLive();
  const last = session[list].at(-1);
  return (
    <>
      <AppText {...LABEL} testID="lastLabel" tone={tone}>
        {last ? t(`entry.last.${list}`, { number: session[list].length }) : t("entry.last.none")}
      </AppText>
      {last?.position && (
        <Arrow
          hour={clockOf(last.position)}
          size={18}
          colour={tone === "caution" ? colors.caution : colors.phosphor}
        />
      )}
    </>
  );
};

const Last = ({ points, tone }: FigureProps): ReactElement => {
  const { session, list, format } = useLive();
  const last = session[list].at(-1);
  return (
    <AppText
      points={points}
      tone={last && noTargetGives(last) ? "caution" : tone}
      testID="last"
      className="-mt-1.5"
    >
      {last ? format.shot(last, session.decimal) : "-"}
    </AppText>
  );
};

const Pace = (): ReactElement => {
  const live = useLive();
  const { t, format } = live;
  const { shots } = live.session;
  return (
    <>
      {shots.length > 0 && (
        <AppText {...LABEL} testID="average" tone="muted">
          {t("entry.average", { average: format.average(totalOf(shots), shots.length) })}
        </AppText>
      )}
      <Minutes since={countingSince(live)} />
    </>
  );
};

const Total = (figure: FigureProps): ReactElement => {
  const { session, format } = useLive();
  return (
    <AppText {...figure} testID="total" className="-mt-1.5">
      {format.result(summaryOf(session))}
    </AppText>
  );
};

/** The last shot and the total, readable at arm's length, and between them the average and the clock. */
export const Scoreboard = ({ decimal, sighting, points }: Props): ReactElement => {
  const { t } = useTranslation();
  const lastTone = sighting ? "caution" : "normal";
  const totalTone = sighting ? "muted" : "normal";
  return (
    <View className="flex-row px-1" style={{ height: points + 14 }}>
      {/* As wide as its widest score or label, so that the clock beside it stands still. */}
      <View accessible style={{ minWidth: decimal ? 2 * points : 80 }}>
        <View className="flex-row items-center gap-1">
          <LastLabel tone={lastTone} />
        </View>
        <Last points={points} tone={lastTone} />
      </View>
      <View className="flex-1 items-center justify-center">
        <Pace />
      </View>
      <View accessible className="items-end" style={{ minWidth: (decimal ? 2 : 2.8) * points }}>
        <AppText {...LABEL} tone={totalTone}>
          {t("entry.total")}
        </AppText>
        <Total points={points} tone={totalTone} />
      </View>
    </View>
  );
};
