import { millisecondsInHour } from "date-fns/constants";
import { useEffect } from "react";
import { flash } from "../../components";
import { i18n } from "../../i18n";
import { formatFor } from "../../i18n/format";
import { remindedTimeOf, unsentOf } from "../../rules/reminders/plan";
import { dueAt } from "../../rules/reminders/practice";
import { notifier } from "../../services/device/notifier";
import { onForeground } from "../../services/device/onForeground";
import { openAlarms } from "../../services/reminders/alarms";
import type { Note } from "../../services/reminders/notifier";
import { askToNotify, watchPermission } from "../../services/reminders/permission";
import type { Workspace } from "../../services/workspace";
import type { Reminder } from "../../validation/records/reminder";
import { useServices, useWorkspace } from "../../hooks/useServices";

/** What sync brings this soon after launch was not booked just now. */
const LAUNCH_MS = 15_000;

/** The system gets this long to show a reminder before the app looks. */
const GRACE_MS = 3000;

const word = ({ id, kind, fireAt }: Reminder): Note => ({
  id,
  title: i18n.t(`reminders.kinds.${kind}`),
  body: i18n.t(`reminders.messages.${kind}`, {
    when: formatFor(i18n.language).dayAndTime(remindedTimeOf({ kind, fireAt })),
  }),
});

const showFailure = (): void => flash(i18n.t("reminders.failed"));

/** The permission makes sense to someone who has just booked a lane. */
const askAfterBooking = ({ reminders, preferences, logbook, now }: Workspace): (() => void) => {
  const launchedAt = now();
  const bookings = (): number => reminders.all().filter(({ kind }) => kind === "booking").length;
  let known = bookings();
  let asked = false;
  return reminders.subscribe(() => {
    const booked = bookings() > known && now() - launchedAt > LAUNCH_MS;
    known = bookings();
    if (asked || !booked || !preferences.get().remindersOn || logbook.running()) return;
    asked = true;
    askToNotify().catch(showFailure);
  });
};

/** Calls back just after each reminder's time, so that none stays listed as coming up. */
const afterEachTime = ({ reminders, now }: Workspace, listener: () => void): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = (): void => {
    clearTimeout(timer);
    const next = unsentOf(reminders.all()).find((reminder) => dueAt(reminder) + GRACE_MS > now());
    if (!next) return;
    timer = setTimeout(
      () => {
        wait();
        listener();
      },
      Math.min(dueAt(next) + GRACE_MS - now(), millisecondsInHour),
    );
  };
  wait();
  const stops = [reminders.subscribe(wait), onForeground(wait), () => clearTimeout(timer)];
  return () => stops.forEach((stop) => stop());
};

/** Keeps the system's notifications in step with the account's reminders. */
export const useReminderAlarms = (): void => {
  const services = useServices();
  const workspace = useWorkspace();

  useEffect(() => {
    const alarms = openAlarms({ workspace, notifier, word });
    const align = (): void => void alarms.align().catch(showFailure);
    notifier.keepQuietWhile(() => workspace.logbook.running() !== undefined);
    align();
    i18n.on("languageChanged", align);
    const stops = [
      () => i18n.off("languageChanged", align),
      workspace.reminders.subscribe(align),
      workspace.preferences.subscribe(align),
      watchPermission(() => void alarms.rearm().catch(showFailure)),
      afterEachTime(workspace, align),
      askAfterBooking(workspace),
    ];
    return () => {
      stops.forEach((stop) => stop());
      if (services.workspace() !== workspace) alarms.release().catch(showFailure);
    };
  }, [services, workspace]);
};
