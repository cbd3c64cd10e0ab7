import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, RemoteList, Screen } from "../../../components";
import { useRemoteList } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { scoringName } from "../../../i18n/scoringName";
import type { Reason } from "../../../rules/club/triage";
import { deviceZone } from "../../../utils/deviceZone";

export const Today = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const athletes = useRemoteList(["today"], (api, offset) =>
    api.listToday({ query: { timezone: deviceZone(), offset } }),
  );

  const word = (reason: Reason): { figure?: string; detail: string } => {
    if (reason.code === "inactive") {
      const { lastSessionAt: at } = reason;
      const detail = at === null ? t("today.never") : t("today.since", { day: format.day(at) });
      return { figure: t("today.inactive"), detail };
    }
    const discipline =
      "mixed" in reason && reason.mixed
        ? scoringName(t, { discipline: reason.discipline, decimal: false })
        : t(`discipline.${reason.discipline}`);
    if (reason.code === "first") return { detail: t("today.first", { discipline }) };
    const change = format.number(Math.abs(reason.change), 2);
    return {
      figure: { up: "+", down: "-", level: "" }[reason.code] + change,
      detail: t(`today.${reason.code}`, { discipline, change, count: reason.comparedWith }),
    };
  };

  return (
    <Screen title={t("tabs.Today.name")}>
      <RemoteList remote={athletes} empty={t("today.empty")}>
        {({ userId, name, reason }) => (
          <Card
            verbatim
            title={name}
            {...word(reason)}
            onPress={() =>
              navigate("Athlete", {
                userId,
                discipline: "discipline" in reason ? reason.discipline : undefined,
              })
            }
          />
        )}
      </RemoteList>
    </Screen>
  );
};
