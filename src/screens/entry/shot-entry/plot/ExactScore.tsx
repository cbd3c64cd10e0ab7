import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText, TapArea } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import { bearingOf, placed } from "../../../../rules/shots/bearing";
import { sameScore, scoresAround } from "../../../../rules/shots/plot";
import type { Score, Scoring } from "../../../../rules/shots/scoring";
import type { ShotInput } from "../../../../rules/shots/shotChanges";
import type { Shot } from "../../../../validation/records/session";
import type { EntryActions } from "../pane";

type Props = Scoring & { last: Shot | undefined; entry: EntryActions };

type OptionProps = Scoring & Score & { current: boolean; entry: EntryActions };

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

const Choice = ({
  discipline,
  decimal,
  tenths,
  innerTen,
  current,
  entry,
}: OptionProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const score = { tenths, innerTen };
  const shown = decimal ? format.score(tenths, true) : format.shot(score, false);
  return (
    <TapArea
      role="radio"
      aria-label={t("plot.makeIt", { score: shown })}
      aria-checked={current}
      onPress={() =>
        current || entry.amendLast((last) => rescored({ discipline, decimal }, score, last))
      }
      className={`flex-1 select-none items-center justify-center ${current ? "bg-phosphor" : "active:bg-faint"}`}
    >
      <AppText points={decimal ? 25 : 36} tone={current ? "inverse" : "normal"}>
        {shown}
      </AppText>
    </TapArea>
  );
};

const Option = memo(Choice);

/** The scores around the last shot's. One tap moves it along its bearing to that score. */
export const ExactScore = ({ last, entry, ...scoring }: Props): ReactElement => {
  const { t } = useTranslation();
  const count = useWindowDimensions().width >= ROOM_FOR_SEVEN ? 7 : 5;
  if (!last?.position)
    return (
      <View className="h-[52px] justify-center border-y-2 border-faint">
        <AppText size="small" tone="muted" maxFontSizeMultiplier={1} className="text-center">
          {t("plot.thenExact")}
        </AppText>
      </View>
    );
  return (
    <View
      role="radiogroup"
      aria-label={t("plot.exact")}
      className="h-[52px] flex-row border-y-2 border-phosphor"
    >
      {scoresAround(scoring, last, count).map((score, index) => (
        <Option
          key={index}
          {...scoring}
          {...score}
          current={sameScore(scoring, score, last)}
          entry={entry}
        />
      ))}
    </View>
  );
};
