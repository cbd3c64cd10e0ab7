import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, Fact, Section } from "../../../components";
import { useClubWords } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { wholeRings } from "../../../rules/shots/scoring";
import type { CompetitionEntry, EntryOrder } from "../../../validation/contract/competitions";

type Props = {
  entries: CompetitionEntry[];
  order: EntryOrder;
  rifle: boolean;
  onOpen?: (entry: CompetitionEntry) => void;
};

export const EntryList = ({ entries, order, rifle, onOpen }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { times, memberName } = useClubWords();
  const decimal = rifle || entries.some(({ total }) => total && total !== wholeRings(total));

  const card = (entry: CompetitionEntry): ReactElement => {
    const { id, userName, rank, relay, lane, total, average } = entry;
    const name = memberName(userName);
    const seededBy =
      order === "relay" &&
      average !== null &&
      t("competitions.average", { average: format.number(average / 100, 2) });
    const place = t(order === "rank" ? "competitions.place" : "range.laneNumber", { relay, lane });
    return (
      <Card
        key={id}
        verbatim
        title={order === "rank" && rank ? t("clubBoard.place", { rank, name }) : name}
        figure={total === null ? undefined : format.score(total, decimal)}
        detail={seededBy ? `${place} · ${seededBy}` : place}
        onPress={onOpen && (() => onOpen(entry))}
      />
    );
  };

  if (order === "rank") return <View className="gap-2">{entries.map(card)}</View>;
  const starts = new Map(entries.map(({ relay, startTime }) => [relay, startTime]));
  return (
    <>
      {[...starts].map(
        ([relay, start]) =>
          start !== null && (
            <Section key={relay} title={t("competitions.relay", { relay })}>
              <Fact
                label={t("competitions.start")}
                value={`${format.day(start)} ${times(start)}`}
              />
              {entries.filter((entry) => entry.relay === relay).map(card)}
            </Section>
          ),
      )}
      <AppText>{t("competitions.seedingRule")}</AppText>
    </>
  );
};
