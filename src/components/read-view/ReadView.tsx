import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../i18n/format";
import { summaryOf } from "../../rules/scoring";
import type { Session } from "../../validation/session";
import type { Verdict } from "../../validation/verdict";
import { AppText } from "../app-text/AppText";
import { Section } from "../section/Section";
import { SeriesTable } from "./SeriesTable";
import { VerdictList } from "./VerdictList";

type Props = {
  session: Session;
  /** Those written against this session. */
  verdicts: readonly Verdict[];
};

/** The whole read of a finished session, as the athlete and their coaches see it. */
export const ReadView = ({ session, verdicts }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-4">
      <AppText size="figure" className="text-center">
        {format.result(summaryOf(session))}
      </AppText>
      <VerdictList verdicts={verdicts} />
      <Section title={t("read.series.title")}>
        <SeriesTable session={session} marked={[]} />
      </Section>
    </View>
  );
};
