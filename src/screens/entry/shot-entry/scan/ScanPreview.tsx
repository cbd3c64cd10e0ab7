import { type ReactElement, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button, MainButton, Notice } from "../../../../components";
import { useLocalChange, useWorkspace } from "../../../../hooks";
import { offerOf, scannedAfter } from "../../../../rules/scan/offer";
import type { Panel } from "../../../../rules/scan/panel";
import { openScannedRows } from "../../../../services/scan/scannedRows";
import type { PaneProps } from "../pane";
import { OfferLines } from "./OfferLines";
import { PanelFacts } from "./PanelFacts";

type Props = PaneProps & { panel: Panel; onDone(): void };

/** The panel's rows, lined up with the log, to confirm or discard. */
export const ScanPreview = ({ session, list, entry, panel, onDone }: Props): ReactElement => {
  const { t } = useTranslation();
  const { store, logbook } = useWorkspace();
  const change = useLocalChange();
  const stored = useRef(false);
  const scanned = useMemo(() => openScannedRows(store), [store]);
  const before = scanned.get() ?? {};
  const offer = offerOf(session, list, panel, before);
  const { obstacle } = offer;

  const confirm = (): void => {
    if (stored.current || !entry.change(offer.changes)) return;
    stored.current = true;
    const after = logbook.running()?.session;
    if (after) change(() => scanned.set(scannedAfter(after, offer, before)));
    onDone();
  };

  return (
    <View className="flex-1 gap-1.5">
      <ScrollView tabIndex={0} className="flex-1">
        <View className="gap-1.5 pt-1">
          <Notice
            tone={obstacle === "nothingNew" ? "caution" : "alarm"}
            message={obstacle && t(`scan.obstacles.${obstacle}`)}
          />
          <OfferLines shots={offer.shots} decimal={session.decimal} />
        </View>
      </ScrollView>
      <PanelFacts panel={panel} offer={offer} decimal={session.decimal} />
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
