import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Fact } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import type { Panel } from "../../../../rules/scan/panel";
import { type Score, totalOf } from "../../../../rules/shots/scoring";

type Props = { panel: Panel; adding: Score[]; decimal: boolean };

export const spanOf = (from: number, to: number): string =>
  from === to ? String(from) : `${from}-${to}`;

/** Which sum the shots were checked against, and which rows no sum covers. */
export const PanelFacts = ({ panel, adding, decimal }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstNumber, scores, totalTenths, checkedBy, leftOut } = panel;
  return (
    <View className="border-t-2 border-faint">
      <Fact
        label={t(`scan.checkedBy.${checkedBy}`, {
          rows: spanOf(firstNumber, firstNumber + scores.length - 1),
        })}
        value={format.score(totalTenths, panel.decimal)}
      />
      {leftOut.length > 0 && (
        <Fact
          tone="caution"
          label={t("scan.leftOut")}
          value={leftOut.map(({ from, to }) => spanOf(from, to)).join(", ")}
        />
      )}
      {adding.length > 0 && totalOf(adding) !== totalTenths && (
        <Fact label={t("scan.toAdd")} value={format.score(totalOf(adding), decimal)} />
      )}
    </View>
  );
};
