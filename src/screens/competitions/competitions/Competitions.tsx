import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, Card, RemoteList, Screen } from "../../../components";
import { useProfile, useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";

export const Competitions = ({ navigation }: ScreenProps<"Competitions">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const competitions = useRemoteList(["competitions"], (api, offset) =>
    api.listCompetitions({ query: { offset } }),
  );
  const foot = useProfile().role === "admin" && (
    <AddButton
      label={t("competitions.add")}
      onPress={() => navigation.navigate("CompetitionForm", {})}
    />
  );
  return (
    <Screen title={t("competitions.title")} foot={foot}>
      <RemoteList remote={competitions} empty={t("competitions.none")}>
        {({ id, name, date, discipline, status }) => (
          <Card
            verbatim
            title={name}
            figure={t(`competitions.status.${status}`)}
            detail={`${t(`discipline.${discipline}`)} · ${format.day(date)}`}
            onPress={() => navigation.navigate("CompetitionDetails", { competitionId: id })}
          />
        )}
      </RemoteList>
    </Screen>
  );
};
