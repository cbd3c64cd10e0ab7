import { useTranslation } from "react-i18next";
import type { Option } from "../types/field";
import {
  type Discipline,
  disciplineSchema,
  type SessionType,
  sessionTypeSchema,
} from "../validation/basics";

type Options = {
  disciplines: Option<Discipline>[];
  sessionTypes: Option<SessionType>[];
  scorings: Option<boolean>[];
};

/** The choices that several forms offer. */
export const useOptions = (): Options => {
  const { t } = useTranslation();
  return {
    disciplines: disciplineSchema.options.map((value) => ({
      value,
      label: t(`discipline.${value}`),
    })),
    sessionTypes: sessionTypeSchema.options.map((value) => ({
      value,
      label: t(`sessionType.${value}`),
    })),
    scorings: [
      { value: true, label: t("scoring.decimal") },
      { value: false, label: t("scoring.whole") },
    ],
  };
};
