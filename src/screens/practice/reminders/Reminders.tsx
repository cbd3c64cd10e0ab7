import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyLine, Fact, flash, Screen, Section, TreeMenu } from "../../../components";
import { usePreferences, useRecords, useSyncOnFocus, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { remindedTimeOf, unsentOf } from "../../../rules/reminders/plan";
import { dueAt, practiceTimeOf } from "../../../rules/reminders/practice";
import { openExactAlarmSettings } from "../../../services/device/openExactAlarmSettings";
import { askToNotify } from "../../../services/reminders/permission";
import { PermissionNotice } from "./PermissionNotice";
import { PracticeSheet } from "./PracticeSheet";

const MOST_LISTED = 10;

export const Reminders = (): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { reminders, now } = useWorkspace();
  const [{ remindersOn }, update] = usePreferences();
  const [editing, setEditing] = useState(false);
  useSyncOnFocus();
  const unsent = unsentOf(useRecords(reminders));
  const somePractice = unsent.find(({ kind }) => kind === "practice");
  const practice = somePractice && practiceTimeOf(somePractice);
  const ahead = unsent.filter((reminder) => dueAt(reminder) > now());
  const nextPractice = ahead.find(({ kind }) => kind === "practice");
  const listed = ahead
    .filter((reminder) => reminder.kind !== "practice" || reminder === nextPractice)
    .slice(0, MOST_LISTED);

  const ask = (): void => void askToNotify().catch(() => flash(t("reminders.failed")));
  const turnOn = (): void => {
    update({ remindersOn: true });
    ask();
  };

  return (
    <Screen title={t("settings.reminders")}>
      {remindersOn && <PermissionNotice onAsk={ask} />}
      <TreeMenu
        title={t("tabs.Settings.name")}
        items={[
          {
            label: t("reminders.onThisPhone"),
            on: remindersOn,
            onPress: remindersOn ? () => update({ remindersOn: false }) : turnOn,
          },
          {
            label: t("reminders.practice"),
            value: practice
              ? t("reminders.weekly", {
                  weekday: t(`reminders.weekdays.${practice.weekday}`),
                  time: practice.time,
                })
              : t("common.off"),
            onPress: () => setEditing(true),
          },
          openExactAlarmSettings !== undefined && {
            label: t("reminders.exact"),
            onPress: openExactAlarmSettings,
          },
        ]}
      />
      {remindersOn && (
        <Section title={t("reminders.upcoming")}>
          {listed.map((reminder) => (
            <Fact
              key={reminder.id}
              label={t(`reminders.kinds.${reminder.kind}`)}
              value={format.dayAndTime(remindedTimeOf({ ...reminder, fireAt: dueAt(reminder) }))}
            />
          ))}
          {listed.length === 0 && <EmptyLine message={t("reminders.empty")} />}
        </Section>
      )}
      {editing && (
        <PracticeSheet current={practice} onSet={turnOn} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
};
