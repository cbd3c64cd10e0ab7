import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, EmptyLine, Loaded, Notice, Screen, Section } from "../../../components";
import { useClubWords, useProfile } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { keyOfRow } from "../../../rules/range/mergeTimetable";
import type { Opening } from "../../../validation/contract/timetable";
import { ClosedDateForm } from "./ClosedDateForm";
import { OpeningForm } from "./OpeningForm";
import { TimetableRow } from "./TimetableRow";
import { type AddRow, useTimetable } from "./useTimetable";
import { useWeekdays } from "./useWeekdays";

export const Timetable = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { zoneNote, clashNote } = useClubWords();
  const weekdays = useWeekdays();
  const admin = useProfile().role === "admin";
  // A form keeps the `add` that it opened with, which knows the rows that were there before its tries.
  const [adding, setAdding] = useState<{ Form: typeof OpeningForm; add: AddRow }>();
  const { timetable, add, remove } = useTimetable();

  const foot = admin && timetable.data && (
    <>
      <AddButton
        label={t("timetable.addHours")}
        onPress={() => setAdding({ Form: OpeningForm, add })}
      />
      <AddButton
        label={t("timetable.addClosedDate")}
        onPress={() => setAdding({ Form: ClosedDateForm, add })}
      />
    </>
  );

  const hoursOn = (hours: Opening[], weekday: number, label: string): ReactElement[] => {
    const open = hours.filter((opening) => opening.weekday === weekday);
    if (open.length === 0)
      return [<TimetableRow key={weekday} day={label} hours={t("timetable.closed")} />];
    return open.map((opening) => (
      <TimetableRow
        key={keyOfRow(opening)}
        day={label}
        hours={`${opening.opens}–${opening.closes}`}
        remove={admin ? (askFirst) => remove(opening, askFirst) : undefined}
      />
    ));
  };

  return (
    <Screen title={t("timetable.title")} foot={foot}>
      <Notice tone="caution" message={zoneNote} />
      <Notice tone="caution" message={clashNote(t("timetable.clashes"), timetable.data?.clashes)} />
      <Loaded remote={timetable}>
        {({ hours, closedDates }) => (
          <>
            <Section title={t("timetable.hours")}>
              {hours.length === 0 ? (
                <EmptyLine message={t("timetable.alwaysOpen")} />
              ) : (
                weekdays.flatMap(({ value, label }) => hoursOn(hours, value, label))
              )}
            </Section>
            <Section title={t("timetable.closedDates")}>
              {closedDates.length === 0 && <EmptyLine message={t("timetable.noClosedDates")} />}
              {closedDates.map((date) => (
                <TimetableRow
                  key={date}
                  day={format.day(date)}
                  remove={admin ? (askFirst) => remove(date, askFirst) : undefined}
                />
              ))}
            </Section>
          </>
        )}
      </Loaded>
      {adding && <adding.Form add={adding.add} onClose={() => setAdding(undefined)} />}
    </Screen>
  );
};
