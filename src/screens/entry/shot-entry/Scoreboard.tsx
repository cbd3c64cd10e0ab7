import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../../components";
import { useFormat } from "../../../i18n/format";
import { summaryOf } from "../../../rules/shots/scoring";
import type { PaneProps } from "./pane";
import { SimulatorClock } from "./SimulatorClock";

type FigureProps = { label: string; value: string; testID: string; className: string };

const Figure = ({ label, value, testID, className }: FigureProps): ReactElement => (
  <View accessible className={className}>
    <AppText upper size="small" numberOfLines={1} maxFontSizeMultiplier={1}>
      {label}
    </AppText>
    <AppText testID={testID} size="figure" maxFontSizeMultiplier={1} className="-mt-1">
      {value}
    </AppText>
  </View>
);

const CLOCK = <SimulatorClock />;

/** The last shot and the total, readable at arm's length. */
export const Scoreboard = ({ session, list }: Omit<PaneProps, "entry">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const last = session[list].at(-1);
  return (
    <View className="flex-row justify-between">
      <Figure
        testID="last"
        label={t(`entry.last.${list}`)}
        value={last ? format.shot(last, session.decimal) : "-"}
        // As wide as its widest score, so that the clock beside it stands still.
        className={`items-start ${session.decimal ? "min-w-[112px]" : "min-w-12"}`}
      />
      {CLOCK}
      <Figure
        testID="total"
        label={t("entry.total")}
        value={format.result(summaryOf(session))}
        className="items-end"
      />
    </View>
  );
};
