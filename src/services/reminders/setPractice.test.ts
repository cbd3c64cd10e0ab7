import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { practiceTimeOf } from "../../rules/reminders/practice";
import { openAlarms } from "./alarms";
import { setPractice } from "./setPractice";

const notifier: any = {
  permission: async () => "granted",
  waiting: async () => [],
  schedule: async () => {},
};

const align = (workspace) =>
  openAlarms({ workspace, notifier, word: ({ id }) => ({ id }) as any }).align();

const twoPhones = async () => {
  const backend = await startBackend();
  const { email } = await backend.addUser();
  const mine = (await createPhone(backend).signIn(email)).workspace()!;
  const away = (await createPhone(backend).signIn(email)).workspace()!;
  return { backend, mine, away };
};

test.each([
  { weekday: 1, time: "18:00" },
  { weekday: 4, time: "07:15" },
] as const)("a practice set on two phones fires once a week, at the later $time", async (later) => {
  const { backend, mine, away } = await twoPhones();
  setPractice(mine, { weekday: 1, time: "18:00" });
  backend.clock.offset += 60_000;
  setPractice(away, later);
  for (const phone of [mine, away, mine]) await phone.sync.run();
  for (const phone of [mine, away]) await align(phone);
  for (const phone of [mine, away, mine]) await phone.sync.run();

  for (const { reminders } of [mine, away]) {
    expect(reminders.all().map(practiceTimeOf)).toEqual(Array(8).fill(later));
    expect(new Set(reminders.all().map(({ fireAt }) => fireAt)).size).toBe(8);
    expect(reminders.unsynced()).toEqual([]);
  }
});

test("a practice moved on one phone survives the renewals of another that was away", async () => {
  const { backend, mine, away } = await twoPhones();
  setPractice(mine, { weekday: 1, time: "18:00" });
  await mine.sync.run();
  await away.sync.run();

  backend.clock.offset += 15 * 86_400_000;
  setPractice(mine, { weekday: 4, time: "07:15" });
  await mine.sync.run();
  backend.clock.offset += 60_000;
  await align(away);
  expect(away.reminders.unsynced().length).toBeGreaterThan(0);
  await away.sync.run();
  await mine.sync.run();

  expect(away.reminders.all().map(({ localTime }) => localTime?.slice(11))).toEqual(
    Array(8).fill("07:15"),
  );
  for (const { reminders } of [mine, away])
    expect(reminders.all().map(practiceTimeOf)).toEqual(
      Array(8).fill({ weekday: 4, time: "07:15" }),
    );
});
