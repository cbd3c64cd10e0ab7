import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  ConfirmButton,
  FactList,
  Loaded,
  Notice,
  Screen,
  TextTabs,
} from "../../../components";
import { useAction, useClubWords, useProfile, useWorkspace } from "../../../hooks";
import { useCompetition, useEntries } from "../hooks/useCompetition";
import type { ScreenProps } from "../../../types/routes";
import type { CompetitionEntry, EntryOrder } from "../../../validation/contract/competitions";
import { EntryList } from "./EntryList";
import { TotalForm } from "./TotalForm";

export const LiveScoreboard = ({ route }: ScreenProps<"LiveScoreboard">): ReactElement => {
  const { t } = useTranslation();
  const { clashNote } = useClubWords();
  const { role } = useProfile();
  const { competitionId: id } = route.params;
  const competition = useCompetition(id);
  const status = competition.data?.status;
  const [order, setOrder] = useState<EntryOrder>(
    status === "live" || status === "closed" ? "rank" : "relay",
  );
  const entries = useEntries(id, order);
  const [scoring, setScoring] = useState<CompetitionEntry>();
  const closing = useAction(useWorkspace().api.closeCompetition);
  const takesTotals = role !== "athlete" && (status === "seeded" || status === "live");
  const missing = competition.data ? competition.data.entrants - competition.data.totals : 0;
  const warning = missing > 0 ? `${t("competitions.missingTotals", { missing })}\n\n` : "";
  const tabs = [
    { value: "relay", label: t("competitions.relays") },
    { value: "rank", label: t("competitions.results") },
  ] as const;

  const foot = role === "admin" && status === "live" && (
    <View className="flex-1 gap-2">
      <Notice message={closing.error} />
      <ConfirmButton
        label={t("competitions.close")}
        question={warning + t("competitions.closeQuestion")}
        busy={closing.busy}
        onPress={() => closing.run({ params: { id } })}
      />
    </View>
  );

  return (
    <Screen title={t("competitions.scoreboard")} foot={foot}>
      {competition.data && (
        <FactList
          facts={[
            { label: t("common.name"), value: competition.data.name },
            {
              label: t("range.status"),
              value: t(`competitions.status.${competition.data.status}`),
            },
          ]}
        />
      )}
      {role === "admin" && (
        <Notice
          tone="caution"
          message={clashNote(t("competitions.clashes"), competition.data?.clashes)}
        />
      )}
      <TextTabs tabs={tabs} value={order} onChange={setOrder} />
      {takesTotals && <AppText>{t("competitions.totalHint")}</AppText>}
      <Loaded remote={entries}>
        {(list) =>
          status !== "draft" && (
            <EntryList
              entries={list}
              order={order}
              rifle={competition.data?.discipline === "rifle"}
              onOpen={takesTotals ? setScoring : undefined}
            />
          )
        }
      </Loaded>
      {scoring && (
        <TotalForm
          // A new rank can take the entry off the pages that are loaded.
          entry={entries.data?.find((entry) => entry.id === scoring.id) ?? scoring}
          onSaved={(saved) => {
            entries.amend((list) =>
              list.map((entry) => (entry.id === scoring.id ? { ...entry, ...saved } : entry)),
            );
            setScoring(undefined);
          }}
          onClose={() => setScoring(undefined)}
        />
      )}
    </Screen>
  );
};
