import { useTranslation } from "react-i18next";
import type { Option } from "../../../types/field";

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;

/** The timetable counts Sunday as 7, where the names count it as 0. */
export const useWeekdays = (): Option<number>[] => {
  const { t } = useTranslation();
  return MONDAY_FIRST.map((day) => ({ value: day || 7, label: t(`reminders.weekdays.${day}`) }));
};
