import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Fact } from "../../../components";
import { useFormat } from "../../../i18n/format";
import type { Tally } from "../../../services/bringing/tally";

export const TallyFacts = ({ sessions, goals, span }: Tally): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const days = new Set(span?.map(format.day));
  return (
    <View className="gap-1">
      {sessions > 0 && <Fact label={t("bring.sessions")} value={format.number(sessions)} />}
      {span && <Fact label={t("common.date")} value={[...days].join(" – ")} />}
      {goals > 0 && <Fact label={t("bring.goals")} value={format.number(goals)} />}
    </View>
  );
};
