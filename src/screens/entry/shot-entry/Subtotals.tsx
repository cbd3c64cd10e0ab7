import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, TapArea } from "../../../components";
import type { Cell } from "../hooks/cell";
import { Caption } from "./Caption";
import { LeadIn } from "./LeadIn";

type Props = {
  planned: number;
  begun: number;
  /** The series whose shots are listed below. */
  shown: number;
  pick: number | undefined;
  picked: Cell<number | undefined>;
  points: number;
};

/**
 * Each series' total, from the captions around it. A tap picks that series, and the touch areas
 * reach up over the scoreboard.
 */
export const Subtotals = memo(
  ({ planned, begun, shown, pick, picked, points }: Props): ReactElement => {
    const { t } = useTranslation();
    return (
      <View
        testID="subtotals"
        className="h-12 flex-row items-end"
        style={{ marginTop: points - 48 }}
      >
        {Array.from({ length: planned }, (_, series) =>
          series < begun ? (
            <TapArea
              key={series}
              role="switch"
              aria-checked={series === pick}
              onPress={() => picked.set(series === pick ? undefined : series)}
              className="h-12 max-w-[25%] flex-1 select-none justify-end active:opacity-60"
            >
              <LeadIn words={t("entry.seriesAlone", { number: series + 1 })} />
              <Caption
                index={series}
                points={points}
                tone={series === shown ? "inverse" : "muted"}
                className={`text-center ${series === pick ? "bg-caution" : series === shown ? "bg-phosphor" : ""}`}
              />
            </TapArea>
          ) : (
            <AppText
              key={series}
              aria-hidden
              points={points}
              tone="muted"
              className="max-w-[25%] flex-1 text-center"
            >
              {"-"}
            </AppText>
          ),
        )}
      </View>
    );
  },
);
