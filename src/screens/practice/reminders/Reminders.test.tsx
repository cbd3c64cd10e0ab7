import { randomUUID } from "node:crypto";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { system } from "expo-notifications";
import { Platform } from "react-native";
import { bookLane } from "../../../../testing/builders/rangeBuilders";
import { openClubApp } from "../../../../testing/drivers/openClubApp";
import { prepareApp, press, settle } from "../../../../testing/drivers/renderApp";
import { ServicesContext, SignedInContext } from "../../../hooks";
import { formatFor } from "../../../i18n/format";
import { useReminderAlarms } from "../../../app/jobs/useReminderAlarms";

const HOUR = 3_600_000;

const tomorrowAt = (hour: number) => new Date(Date.now() + 24 * HOUR).setHours(hour, 0, 0, 0);
const TOMORROW = formatFor("en").day(tomorrowAt(12));

const pull = (workspace, kind: string, fireAt: number) =>
  workspace.reminders.put(
    { id: randomUUID(), userId: workspace.userId, kind, fireAt, sent: false },
    { mark: "synced", editedAt: 1 },
  );

const openReminders = async (open) => {
  await open();
  await press("Settings", "tab");
  await press("Reminders: On");
};

test("setting a weekly practice asks for the permission, and schedules it", async () => {
  const { open, stored } = await prepareApp();
  await openReminders(open);
  expect(screen.getByText(/No reminders yet/)).toBeOnTheScreen();
  expect(system.prompts).toBe(0);
  await press("Weekly practice: Off");
  await press("Save");
  await settle();
  expect(system.prompts).toBe(1);
  expect(screen.queryByRole("alert")).toBeNull();
  const times = [...system.waiting.values()].map(({ trigger }) => new Date(trigger.date));
  expect(times.map((at) => [at.getDay(), at.getHours()])).toEqual(Array(8).fill([1, 18]));

  await press("Remind me on this phone", "switch");
  await settle();
  expect(system.waiting.size).toBe(0);
  await press("Weekly practice: Monday 18:00");
  await press("Turn off");
  expect(stored().reminders.all()).toEqual([]);
  await waitFor(() => expect(stored().reminders.unsynced()).toEqual([]));
});

test("Coming up asks the server, and gives a booking's own time", async () => {
  const { user } = await openClubApp("athlete", "Settings");
  const [{ start }] = (await bookLane(user.api)).bookings;
  await press("Reminders: On");
  expect(
    await screen.findByText(formatFor("en").dayAndTime(start), { exact: false }),
  ).toBeOnTheScreen();
});

test("a refusal says where to change it", async () => {
  system.allows = false;
  await openReminders((await prepareApp()).open);
  await press("Allow");
  expect(await screen.findByText(/Notifications are blocked/)).toBeOnTheScreen();
});

test("on Android, one that left no trace shows on the Log tab until it is closed", async () => {
  const android = jest.replaceProperty(Platform, "OS", "android");
  system.permission.granted = true;
  const { backend, phone, workspace, open } = await prepareApp();
  phone.network.fault = "offline";
  pull(workspace, "fee", tomorrowAt(9));
  pull(workspace, "booking", tomorrowAt(17));
  await open();
  // The fee is in the tray. The phone was off when the booking fell due.
  system.shown.push([...system.waiting.values()][0]);
  system.waiting.clear();
  backend.clock.offset += 48 * HOUR;
  await open();
  await open();
  const notice = `You may have missed: Lane booking · ${TOMORROW} 18:00`;
  expect(screen.getByText(notice)).toBeOnTheScreen();
  await press("Close");
  expect(screen.queryByText(notice)).toBeNull();
  android.restore();
});

test("a new booking asks, but not at launch or over a session; signing out cancels", async () => {
  const { backend, phone } = await prepareApp();
  const services = phone.launch();
  const workspace = services.workspace()!;
  const Job = () => void useReminderAlarms();
  const { unmount } = render(
    <ServicesContext value={services}>
      <SignedInContext value={{ workspace } as any}>
        <Job />
      </SignedInContext>
    </ServicesContext>,
  );
  const book = async () => {
    pull(workspace, "booking", Date.now() + 5 * HOUR);
    await settle();
  };
  await book();
  backend.clock.offset += 60_000;
  const plan = { discipline: "rifle", type: "match", plannedShots: 10, decimal: true } as const;
  workspace.logbook.start({ ...plan, hand: "right" });
  await book();
  expect(system.prompts).toBe(0);
  expect(await system.handler.handleNotification()).toMatchObject({ shouldPlaySound: false });

  workspace.logbook.discard();
  await book();
  expect([system.prompts, system.waiting.size]).toEqual([1, 3]);
  await act(() => services.account.signOut());
  unmount();
  await settle();
  expect(system.waiting.size).toBe(0);
});
