import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText, Button, Choice, MainButton, Notice } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import { changesOf, offerOf } from "../../../../rules/scan/offer";
import type { Panel } from "../../../../rules/scan/panel";
import type { PaneProps } from "../pane";
import { PanelFacts, spanOf } from "./PanelFacts";

type Props = PaneProps & { panel: Panel; onDone(): void };

/** What Confirm would store, under the numbers that the shots will have. */
export const ScanPreview = ({ session, list, entry, panel, onDone }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = useRef(false);
  const [everyRow, setEveryRow] = useState(false);
  const [declined, setDeclined] = useState<Record<number, boolean>>({});
  const { scores, corrections, overlap, warning, obstacle } = offerOf(
    session,
    list,
    panel,
    everyRow,
  );
  const next = session.shots.length + 1;
  const last = panel.firstNumber + panel.scores.length - 1;
  const taken = corrections.filter(({ number }) => !declined[number]);
  const changes = changesOf(session, scores, taken);
  const confirm = (): void => {
    stored.current ||= entry.change(changes);
    if (stored.current) onDone();
  };

  return (
    <View className="flex-1 gap-1.5">
      <ScrollView tabIndex={0} className="flex-1">
        <View className="gap-1.5 pt-1">
          <Notice message={obstacle && t(`scan.warnings.${obstacle}`)} />
          <Notice
            tone="caution"
            message={warning && t(`scan.warnings.${warning}`, { first: panel.firstNumber, next })}
          />
          {(everyRow || (warning === "differs" && overlap > 0)) && (
            <Choice
              label={t("scan.whichRows")}
              value={everyRow}
              onChange={setEveryRow}
              options={[
                { value: false, label: spanOf(next, last) },
                { value: true, label: spanOf(panel.firstNumber, last) },
              ]}
            />
          )}
          {corrections.map(({ number, logged, read }) => (
            <Choice
              key={number}
              label={t("scan.differs", { number })}
              value={declined[number] ?? false}
              onChange={(keep) => setDeclined({ ...declined, [number]: keep })}
              options={[
                {
                  value: true,
                  label: t("scan.keep", { score: format.shot(logged, session.decimal) }),
                },
                {
                  value: false,
                  label: t("scan.take", { score: format.shot(read, session.decimal) }),
                },
              ]}
            />
          ))}
          <View role="list" className="flex-row flex-wrap">
            {scores.map((score, index) => (
              <View key={index} accessible role="listitem" className="w-1/2">
                <AppText>
                  {t("scan.shot", {
                    number: next + index,
                    score: format.shot(score, session.decimal),
                  })}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      <PanelFacts panel={panel} adding={scores} decimal={session.decimal} />
      <View className="flex-row gap-2">
        <Button label={t("common.discard")} onPress={onDone} className="min-w-[32%]" />
        <MainButton
          label={t("common.confirm")}
          disabled={obstacle !== undefined || changes.length === 0}
          onPress={confirm}
        />
      </View>
    </View>
  );
};
