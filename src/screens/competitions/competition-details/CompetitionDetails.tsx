import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  Button,
  ConfirmButton,
  ConfirmDialog,
  FactList,
  Loaded,
  Notice,
  RemoteList,
  Screen,
  Section,
} from "../../../components";
import {
  latestError,
  useAction,
  useClubWords,
  useLostReply,
  useProfile,
  useWorkspace,
} from "../../../hooks";
import { useCompetition, useEntries } from "../hooks/useCompetition";
import { useFormat } from "../../../i18n/format";
import type { ScreenProps } from "../../../types/routes";

export const CompetitionDetails = ({
  route,
  navigation,
}: ScreenProps<"CompetitionDetails">): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useWorkspace();
  const { memberName, zoneNote } = useClubWords();
  const admin = useProfile().role === "admin";
  const params = { id: route.params.competitionId };
  const competition = useCompetition(params.id);
  const entries = useEntries(params.id, "relay");
  const openScoreboard = (): void => navigation.navigate("LiveScoreboard", route.params);
  const seeding = useAction(
    (_: void, askFirst) => api.seedCompetition({ params, body: { askFirst } }),
    openScoreboard,
  );
  const unseeding = useAction(api.unseedCompetition);
  const removal = useAction(api.deleteCompetition, () => navigation.goBack());
  const amend = (screen: "Entrants" | "CompetitionForm"): void => {
    for (const action of [seeding, unseeding, removal]) action.reset();
    navigation.navigate(screen, route.params);
  };
  const status = competition.data?.status;
  const drafting = admin && status === "draft";
  useLostReply(seeding, status !== undefined && status !== "draft", openScoreboard);
  useLostReply(unseeding, status === "draft");
  useLostReply(removal, competition.denied === true, navigation.goBack);

  const foot = status && (
    <View className="flex-1 gap-2">
      <Notice message={latestError(seeding, unseeding, removal)} />
      {seeding.question && <ConfirmDialog {...seeding.question} />}
      {status !== "draft" && (
        <Button label={t("competitions.scoreboard")} onPress={openScoreboard} />
      )}
      {drafting && (
        <View className="flex-row gap-2">
          <Button
            label={t("competitions.register")}
            onPress={() => amend("Entrants")}
            className="flex-[2]"
          />
          <Button
            label={t("competitions.seed")}
            busy={seeding.busy}
            onPress={seeding.run}
            className="flex-1"
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen title={t("competitions.one")} foot={foot}>
      <Loaded remote={competition}>
        {({ name, date, firstStart, discipline, relaySize, status, entrants, totals }) => (
          <>
            <FactList
              facts={[
                { label: t("common.name"), value: name },
                { label: t("range.status"), value: t(`competitions.status.${status}`) },
                { label: t("common.discipline"), value: t(`discipline.${discipline}`) },
                { label: t("common.date"), value: format.day(date) },
                { label: t("competitions.firstStart"), value: firstStart },
                { label: t("competitions.relaySize"), value: format.number(relaySize) },
                { label: t("competitions.entrants"), value: format.number(entrants) },
              ]}
            />
            <Notice tone="caution" message={zoneNote} />
            {admin && status !== "closed" && totals === 0 && (
              <View className="flex-row gap-2">
                <ConfirmButton
                  label={t("common.delete")}
                  question={t("competitions.deleteQuestion")}
                  busy={removal.busy}
                  onPress={() => removal.run({ params })}
                  className="flex-1"
                />
                {drafting ? (
                  <Button
                    label={t("common.edit")}
                    onPress={() => amend("CompetitionForm")}
                    className="flex-1"
                  />
                ) : (
                  <ConfirmButton
                    label={t("competitions.unseed")}
                    question={t("competitions.unseedQuestion")}
                    busy={unseeding.busy}
                    onPress={() => unseeding.run({ params })}
                    className="flex-1"
                  />
                )}
              </View>
            )}
            {admin && status === "live" && <AppText>{t("competitions.heldByTotals")}</AppText>}
            <Section title={t("competitions.entrants")}>
              <RemoteList remote={entries} empty={t("competitions.noEntrants")}>
                {({ userName }) => <AppText>{memberName(userName)}</AppText>}
              </RemoteList>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
};
