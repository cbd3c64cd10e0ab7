import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyLine,
  Loaded,
  RemoteList,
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
  const athlete = useRemote(["athlete", params.id], async (api) => {
    const { results, ...record } = await api.getAthlete({ params });
    return {
      ...record,
      results: results.map(({ total, ...rest }) => ({ ...rest, totalTenths: total })),
    };
  });
  const name = athlete.data?.name;
  const sessions = useRemoteList(["athleteSessions", params.id], (api, offset) =>
    api.listAthleteSessions({ params, query: { offset } }),
  );

  return (
    <Screen title={name ?? t("role.athlete")} verbatim={name !== undefined}>
      <Loaded remote={athlete}>
        {({ results, sessionsWithVerdict }) => (
          <>
            {results.length === 0 ? (
              <EmptyLine message={t("today.never")} />
            ) : (
              <ScoredChart
                all={results}
                Chart={TrendChart}
                chosen={
                  scoring ??
                  results.find(({ discipline }) => discipline === route.params.discipline)
                }
                onChoose={setScoring}
              />
            )}
            <Section title={t("coaching.sessions")}>
              <RemoteList remote={sessions} empty={t("coaching.noSessions")}>
                {(session) => (
                  <SessionCard
                    session={session}
                    warning={
                      sessionsWithVerdict.includes(session.id)
                        ? t("read.verdicts.title", { count: 1 })
                        : undefined
                    }
                    onPress={() => navigation.navigate("AthleteSession", { sessionId: session.id })}
                  />
                )}
              </RemoteList>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
};
