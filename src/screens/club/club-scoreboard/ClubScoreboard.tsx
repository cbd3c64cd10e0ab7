import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Card, RemoteList, Screen, TextTabs } from "../../../components";
import { useOptions, useProfile, useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";

export const ClubScoreboard = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const { disciplines, scorings } = useOptions();
  const [discipline, setDiscipline] = useState(profile.discipline);
  const [chosenScoring, setScoring] = useState<boolean>();
  // A rifle match is scored in decimals and a pistol match in whole rings, unless chosen otherwise.
  const decimal = chosenScoring ?? discipline === "rifle";
  const standings = useRemoteList(["clubStandings", discipline, decimal], (api, offset) =>
    api.listClubStandings({ query: { discipline, decimal, offset } }),
  );

  return (
    <Screen title={t("clubBoard.title")}>
      <View>
        <TextTabs tabs={disciplines} value={discipline} onChange={setDiscipline} />
        <TextTabs tabs={scorings} value={decimal} onChange={setScoring} />
      </View>
      <View className="gap-1">
        <AppText>{t("clubBoard.rule")}</AppText>
        <AppText>{t("clubBoard.source")}</AppText>
      </View>
      <RemoteList remote={standings} empty={t("clubBoard.empty")}>
        {({ rank, name, total, innerTens, startedAt }) => (
          <Card
            verbatim
            title={t("clubBoard.place", { rank, name })}
            figure={format.result({ totalTenths: total, innerTens, decimal })}
            detail={format.day(startedAt)}
          />
        )}
      </RemoteList>
    </Screen>
  );
};
