import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FactList, Section } from "../../../components";
import { useFormat } from "../../../i18n/format";
import type { Count } from "../../../services/import/previewImport";

type Props = Count & { title: string };

export const CountFacts = ({ title, sessions, shots, first, last }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={title}>
      <FactList
        facts={[
          { label: t("bring.sessions"), value: format.number(sessions) },
          sessions > 0 && { label: t("import.shots"), value: format.number(shots) },
          sessions > 0 && {
            label: t("common.date"),
            value: [...new Set([first, last].map(format.day))].join(" – "),
          },
        ]}
      />
    </Section>
  );
};
