import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Fact } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import type { Offer } from "../../../../rules/scan/offer";
import type { Panel } from "../../../../rules/scan/panel";
import { totalOf } from "../../../../rules/shots/scoring";
import { spansOf } from "./spansOf";

type Props = { panel: Panel; offer: Offer; decimal: boolean };

/** Which sum the rows were checked against, which rows no sum covers, and the session's new total. */
export const PanelFacts = ({ panel, offer, decimal }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const leftOut = spansOf(panel.shots.filter(({ checked }) => !checked));
  const scores = offer.shots.map(({ score }) => score);
  const innerTens = scores.filter(({ innerTen }) => innerTen).length;
  return (
    <View className="border-t-2 border-faint">
      <Fact
        label={t(`scan.checkedBy.${panel.checkedBy}`, {
          rows: spansOf(panel.shots.filter(({ checked }) => checked)),
        })}
        value={format.score(panel.totalTenths, panel.decimal)}
      />
      {leftOut !== "" && <Fact tone="caution" label={t("scan.leftOut")} value={leftOut} />}
      {!offer.obstacle && (
        <Fact
          label={t("scan.newTotal")}
          value={format.result({ totalTenths: totalOf(scores), innerTens, decimal })}
        />
      )}
    </View>
  );
};
