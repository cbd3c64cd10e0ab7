import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText, DOUBLE_TAP_MS, TapArea } from "../../../../components";
import { bearingOf, placed } from "../../../../rules/shots/bearing";
import { scoresAround } from "../../../../rules/shots/plot";
import { sameScore, type Score, type Scoring } from "../../../../rules/shots/scoring";
import type { ShotInput } from "../../../../rules/shots/shotChanges";
import type { Shot } from "../../../../validation/records/session";
import { Caption, Captions } from "../Caption";
import { useLive } from "../live";
import type { EntryActions } from "../pane";

type Props = Scoring & {
  last: Shot | undefined;
  /** The latest shot was not logged. Its exact score must not go to the one before. */
  refused: boolean;
  entry: EntryActions;
};

type RowProps = Scoring & { count: number; current: number; entry: EntryActions };

/** Seven options of 48 pt, and the screen's margins. */
const ROOM_FOR_SEVEN = 7 * 48 + 16;

/** A plotted hit stays a measured one: its bearing was plotted, and its distance is now exact. */
const rescored = (
  scoring: Scoring,
  score: Score,
  { position, estimated, source }: Shot,
): ShotInput => {
  const moved = position && !estimated && placed(scoring, score, bearingOf(position));
  return moved ? { source, position: moved } : { source, ...score };
};

const Row = memo(({ count, current, entry, ...scoring }: RowProps): ReactElement => {
  const { t } = useTranslation();
  const choose = (index: number): void =>
    entry.amendLast((last) =>
      rescored(scoring, scoresAround(scoring, last, count)[index] ?? last, last),
    );
  return (
    <View
      role="radiogroup"
      aria-label={t("plot.exact")}
      className="mt-0.5 h-[52px] flex-row border-y-2 border-phosphor"
    >
      {Array.from({ length: count }, (_, index) => (
        <TapArea
          key={index}
          role="radio"
          aria-checked={index === current}
          accessibilityHint={t("plot.exact")}
          // A tap moves the row, so the second of a double tap would find another score.
          restMs={DOUBLE_TAP_MS}
          onPress={() => index !== current && choose(index)}
          className={`flex-1 select-none items-center justify-center ${index === current ? "bg-phosphor" : "active:bg-faint"}`}
        >
          <Caption
            index={index}
            points={scoring.decimal ? 25 : 36}
            tone={index === current ? "inverse" : "normal"}
          />
        </TapArea>
      ))}
    </View>
  );
});

/** The scores around the last shot's. One tap moves it along its bearing to that score. */
export const ExactScore = ({ last, refused, entry, ...scoring }: Props): ReactElement => {
  const { t, format } = useLive();
  const count = useWindowDimensions().width >= ROOM_FOR_SEVEN ? 7 : 5;
  if (refused || !last?.position)
    return (
      <View className="mt-0.5 h-[52px] justify-center border-y-2 border-faint">
        <AppText size="small" tone="muted" maxFontSizeMultiplier={1} className="text-center">
          {t(refused ? "plot.notLogged" : "plot.thenExact")}
        </AppText>
      </View>
    );
  const scores = scoresAround(scoring, last, count);
  const current = scores.findIndex((score) => sameScore(scoring, score, last));
  return (
    <Captions value={scores.map((score) => format.bareShot(score, scoring.decimal))}>
      <Row {...scoring} count={count} current={current} entry={entry} />
    </Captions>
  );
};
