import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyLine,
  Loaded,
  ScoredChart,
  Screen,
  Section,
  SessionCard,
  TrendChart,
} from "../../../components";
import { useRemote, useRemoteList } from "../../../hooks";
import type { Scoring } from "../../../rules/shots/scoring";
import type { ScreenProps } from "../../../types/routes";

export const Athlete = ({ navigation, route }: ScreenProps<"Athlete">): ReactElement => {
  const { t } = useTranslation();
  const [scoring, setScoring] = useState<Scoring>();
  const params = { id: route.params.userId };
  const name = useRemote(["athlete", params.id], (api) => api.getAthlete({ params })).data?.name;
  const sessions = useRemoteList(["athleteSessions", params.id], (api, offset) =>
    api.listAthleteSessions({ params, query: { offset } }),
  );

  return (
    <Screen title={name ?? t("role.athlete")} verbatim={name !== undefined}>
      <Loaded remote={sessions}>
        {(list) =>
          list.length === 0 ? (
            <EmptyLine message={t("coaching.noSessions")} />
          ) : (
            <>
              <ScoredChart all={list} Chart={TrendChart} chosen={scoring} onChoose={setScoring} />
              <Section title={t("coaching.sessions")}>
                {list.map((session) => (
                  <SessionCard
                    key={session.id}
                    session={session}
                    onPress={() => navigation.navigate("AthleteSession", { sessionId: session.id })}
                  />
                ))}
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
};
