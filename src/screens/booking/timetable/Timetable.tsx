import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, EmptyLine, Loaded, Notice, Screen, Section } from "../../../components";
import { useAction, useClubWords, useProfile, useRemote, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import type { Opening, Timetable as Table } from "../../../validation/contract/timetable";
import { ClosedDateForm } from "./ClosedDateForm";
import { OpeningForm } from "./OpeningForm";
import { TimetableRow } from "./TimetableRow";
import { useWeekdays } from "./useWeekdays";

const keyOf = ({ weekday, opens, closes }: Opening): string => `${weekday} ${opens} ${closes}`;

export const Timetable = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { api } = useWorkspace();
  const { zoneNote, clashNote } = useClubWords();
  const weekdays = useWeekdays();
  const admin = useProfile().role === "admin";
  const [adding, setAdding] = useState<"hours" | "closedDate">();
  const timetable = useRemote(["timetable"], (api) => api.getTimetable());

  // Each change starts from the server's timetable, which another admin may have edited.
  const amend = async (change: (current: Table) => Partial<Table>): Promise<Table> => {
    const current = await api.getTimetable();
    return api.saveTimetable({ body: { ...current, ...change(current) } });
  };
  const removal = useAction(amend);
  const removeHours = (opening: Opening): void =>
    removal.run(({ hours }) => ({ hours: hours.filter((kept) => keyOf(kept) !== keyOf(opening)) }));
  const removeDate = (date: string): void =>
    removal.run(({ closedDates }) => ({
      closedDates: closedDates.filter((kept) => kept !== date),
    }));

  const foot = admin && (
    <>
      <AddButton label={t("timetable.addHours")} onPress={() => setAdding("hours")} />
      <AddButton label={t("timetable.addClosedDate")} onPress={() => setAdding("closedDate")} />
    </>
  );

  const hoursOn = (hours: Opening[], weekday: number, label: string): ReactElement[] => {
    const open = hours.filter((opening) => opening.weekday === weekday);
    if (open.length === 0)
      return [<TimetableRow key={weekday} day={label} hours={t("timetable.closed")} />];
    return open.map((opening) => (
      <TimetableRow
        key={keyOf(opening)}
        day={label}
        hours={`${opening.opens}–${opening.closes}`}
        onRemove={admin ? () => removeHours(opening) : undefined}
      />
    ));
  };

  return (
    <Screen title={t("timetable.title")} foot={foot}>
      <Notice tone="caution" message={zoneNote} />
      <Notice message={removal.error} />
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
                  onRemove={admin ? () => removeDate(date) : undefined}
                />
              ))}
            </Section>
          </>
        )}
      </Loaded>
      {adding === "hours" && (
        <OpeningForm
          send={(opening) => amend(({ hours }) => ({ hours: [...hours, opening] }))}
          onClose={() => setAdding(undefined)}
        />
      )}
      {adding === "closedDate" && (
        <ClosedDateForm
          send={({ date }) => amend(({ closedDates }) => ({ closedDates: [...closedDates, date] }))}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Screen>
  );
};
