import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Fact } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import type { Offer } from "../../../../rules/scan/offer";
import { spansOf } from "./spansOf";

type Props = Pick<Offer, "shots"> & { decimal: boolean };

/** First what Confirm changes, so that it is in view; then each row, under its shot's number. */
export const OfferLines = ({ shots, decimal }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const read = shots.filter(({ row }) => row !== undefined);
  const [first] = read;
  const added = spansOf(shots.filter(({ kind }) => kind === "added"));
  const notOnPanel = spansOf(shots.filter(({ kind }) => kind === "notOnPanel"));
  return (
    <>
      <View testID="scan-changes">
        {added !== "" && <Fact label={t("scan.added")} value={added} />}
        {first && first.row !== first.number && (
          <AppText tone="caution">
            {t("scan.renumbered", { row: first.row, number: first.number })}
          </AppText>
        )}
        {read.map(
          (shot) =>
            shot.kind === "corrected" && (
              <AppText key={shot.number} tone="caution">
                {t("scan.corrected", {
                  number: shot.number,
                  logged: format.bareShot(shot.logged, decimal),
                  score: format.bareShot(shot.score, decimal),
                })}
              </AppText>
            ),
        )}
        {notOnPanel !== "" && (
          <Fact tone="caution" label={t("scan.notOnPanel")} value={notOnPanel} />
        )}
      </View>
      <View role="list" className="flex-row flex-wrap">
        {read.map(({ number, score, kind }) => (
          <View key={number} accessible role="listitem" className="w-1/2">
            <AppText tone={kind === "kept" ? "muted" : undefined}>
              {t("scan.shot", { number, score: format.shot(score, decimal) })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};
