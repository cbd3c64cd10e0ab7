import { buildGoal } from "../../../testing/builders/progressBuilders";
import { buildHistory, buildSession } from "../../../testing/builders/sessionBuilders";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { createSignal } from "../store/signal";
import { keepAwardsReported, reportAwards } from "./awards";
import * as facts from "./storedFacts";

const start = async () => {
  const backend = await startBackend();
  const { id: userId, email } = await backend.addUser();
  const newPhone = async () => (await createPhone(backend).signIn(email)).workspace()!;
  const session = (score: number, day: number) =>
    buildSession(Array(10).fill(score), { userId, startedAt: Date.UTC(2026, 0, day) });
  const onServer = async () => ({
    ...Object.fromEntries(
      (await backend.db.selectFrom("badges").selectAll().execute()).map(({ code, earnedAt }) => [
        code,
        new Date(earnedAt).getUTCDate(),
      ]),
    ),
    goals: await backend.db.selectFrom("goals").select(["targetTenths", "achieved"]).execute(),
  });
  return { backend, userId, newPhone, session, onServer };
};

const settle = async (...phones) => {
  for (const phone of phones) {
    await phone.sync.run();
    reportAwards(phone);
    await phone.sync.run();
  }
};

test("the server stores what the sessions prove, and loses what a correction disproves", async () => {
  const { newPhone, session, userId, onServer } = await start();
  const [one, other] = [await newPhone(), await newPhone()];
  const [typo, goal] = [session(10.9, 1), buildGoal({ userId })];
  [typo, session(9, 2)].forEach(one.sessions.save);
  one.goals.save(goal);
  await settle(one);
  one.goals.save({ ...goal, deadline: "2098-01-01" });
  await settle(one, other);
  expect(await onServer()).toEqual({
    firstSession: 1,
    perfectShot: 1,
    series100: 1,
    goalMet: 1,
    goals: [{ targetTenths: 1000, achieved: 1 }],
  });

  other.sessions.save({ ...session(9, 1), id: typo.id });
  await settle(other);
  expect(await onServer()).toEqual({
    firstSession: 1,
    goals: [{ targetTenths: 1000, achieved: 0 }],
  });
  await one.sync.run();
  reportAwards(one);
  expect([...one.badges.unsynced(), ...one.goals.unsynced()]).toEqual([]);
});

test.each([
  ["edit", (goals, goal) => goals.save({ ...goal, targetTenths: 1050 }), [1050]],
  ["deletion", (goals, goal) => goals.delete(goal.id), []],
])("marking a goal achieved does not undo its %s on another phone", async (_, change, left) => {
  const { backend, newPhone, session, userId, onServer } = await start();
  const [desk, range] = [await newPhone(), await newPhone()];
  const goal = buildGoal({ userId });
  desk.goals.save(goal);
  await settle(desk, range);
  backend.clock.offset += 1000;
  change(desk.goals, goal);
  await settle(desk);
  backend.clock.offset += 1000;
  range.sessions.save(session(10, 1));
  reportAwards(range);
  await settle(range, desk);
  expect((await onServer()).goals).toEqual(
    left.map((targetTenths) => ({ targetTenths, achieved: 0 })),
  );
});

test("a goal that is saved after another phone deleted it is kept on both", async () => {
  const { backend, newPhone, userId } = await start();
  const [desk, range] = [await newPhone(), await newPhone()];
  const goal = buildGoal({ userId });
  desk.goals.save(goal);
  await settle(desk, range);
  desk.goals.delete(goal.id);
  await settle(desk);
  backend.clock.offset += 1000;
  range.goals.save({ ...goal, targetTenths: 1050 });
  await settle(range, desk);
  for (const { goals } of [desk, range])
    expect(goals.all()).toMatchObject([{ targetTenths: 1050 }]);
});

test("no shot is read at launch, during a session or before the whole history is here", async () => {
  const { newPhone, userId } = await start();
  const phone = await newPhone();
  const [first, ...history] = buildHistory(60, userId);
  history.forEach(phone.sessions.save);
  const read = jest.spyOn(facts, "storedFactsOf");
  const { emit, subscribe } = createSignal();
  const now = { state: {}, running: undefined as unknown };
  const sync = { subscribe, state: () => now.state };
  const logbook = { running: () => now.running };
  const syncEnds = (state = {}, running?: object) => {
    Object.assign(now, { state, running });
    emit();
    jest.advanceTimersToNextTimer();
  };
  jest.useFakeTimers();
  try {
    const stop = keepAwardsReported({ ...phone, sync, logbook } as any, (write) => write());
    syncEnds();
    phone.sessions.save(first);
    syncEnds({ running: true });
    syncEnds({ error: new Error("Offline") });
    syncEnds({}, {});
    expect(read).not.toHaveBeenCalled();
    syncEnds();
    expect(read).toHaveBeenCalledTimes(25);
    jest.runAllTimers();
    expect(phone.badges.get("sessions50")).toBeDefined();
    stop();
  } finally {
    jest.useRealTimers();
    read.mockRestore();
  }
});
