import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText, Button, Fact, MainButton, Notice } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import { offerOf } from "../../../../rules/scan/offer";
import type { Panel } from "../../../../rules/scan/panel";
import { totalOf } from "../../../../rules/shots/scoring";
import type { PaneProps } from "../pane";

type Props = PaneProps & { panel: Panel; onDone(): void };

export const ScanPreview = ({ session, list, entry, panel, onDone }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const added = useRef(false);
  const { firstNumber, scores, warning, obstacle } = offerOf(session, list, panel);
  const confirm = (): void => {
    added.current ||= entry.add(scores.map((score) => ({ ...score, source: "scan" })));
    if (added.current) onDone();
  };

  return (
    <View className="flex-1 gap-1.5">
      <ScrollView tabIndex={0} className="flex-1">
        <View className="gap-1.5 pt-1">
          <Notice message={obstacle && t(`scan.warnings.${obstacle}`)} />
          <Notice
            tone="caution"
            message={warning && t(`scan.warnings.${warning}`, { number: firstNumber })}
          />
          <View role="list" className="flex-row flex-wrap">
            {scores.map((score, index) => (
              <View key={index} accessible role="listitem" className="w-1/2">
                <AppText size="large">
                  {t("scan.shot", {
                    number: firstNumber + index,
                    score: format.shot(score, session.decimal),
                  })}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <View className="border-t-2 border-faint">
        <Fact label={t("scan.panelTotal")} value={format.score(panel.totalTenths, panel.decimal)} />
        {totalOf(scores) !== panel.totalTenths && (
          <Fact label={t("scan.toAdd")} value={format.score(totalOf(scores), session.decimal)} />
        )}
      </View>
      <View className="flex-row gap-2">
        <Button label={t("common.discard")} onPress={onDone} className="min-w-[32%]" />
        <MainButton
          label={t("common.confirm")}
          disabled={obstacle !== undefined}
          onPress={confirm}
        />
      </View>
    </View>
  );
};
