import { useTranslation } from "react-i18next";
import type { Option } from "../../types/field";

const NAMES = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
] as const;

export const useWeekdays = (): Option<number>[] => {
  const { t } = useTranslation();
  return NAMES.map((name, index) => ({ value: index + 1, label: t(`timetable.weekdays.${name}`) }));
};
