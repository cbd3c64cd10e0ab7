import { buildHistory, buildSession } from "../../../testing/builders/sessionBuilders";
import { buildGoal } from "../../../testing/builders/progressBuilders";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { keepAwards, settleAwards } from "./awards";
import { hasFacts } from "./storedFacts";

const start = async () => {
  const backend = await startBackend();
  const { id: userId, email } = await backend.addUser();
  const newPhone = async () => {
    const phone = createPhone(backend);
    return { ...(await phone.signIn(email)).workspace()!, phone };
  };
  const session = (score: number, startedAt: number) =>
    buildSession(Array(10).fill(score), { userId, startedAt: Date.UTC(2026, 0, startedAt) });
  return { backend, userId, newPhone, session };
};

const earned = ({ badges }) =>
  Object.fromEntries(
    badges.all().map(({ code, earnedAt }) => [code, new Date(earnedAt).getUTCDate()]),
  );

const settle = async (...phones) => {
  for (const phone of phones) {
    await phone.sync.run();
    settleAwards(phone);
    await phone.sync.run();
  }
};

test("deleting a session takes back what only it earned, also after a kill", async () => {
  const { newPhone, session, userId } = await start();
  const first = await newPhone();
  const [typo, real] = [session(10.9, 1), session(9, 2)];
  [typo, real].forEach(first.sessions.save);
  first.goals.save(buildGoal({ userId }));
  await settle(first);
  expect(earned(first)).toEqual({ firstSession: 1, perfectShot: 1, series100: 1, goalMet: 1 });
  expect(first.goals.all()[0].achieved).toBe(true);

  first.sessions.delete(typo.id);
  const relaunched = first.phone.launch().workspace()!;
  await settle(relaunched);
  expect(earned(relaunched)).toEqual({ firstSession: 2 });
  expect(relaunched.goals.all()[0].achieved).toBe(false);

  relaunched.sessions.save(session(10.9, 3));
  await settle(relaunched);
  expect(earned(relaunched)).toMatchObject({ perfectShot: 3, goalMet: 3 });
});

test("deleting a goal that was met keeps its badge", async () => {
  const { newPhone, session, userId } = await start();
  const phone = await newPhone();
  const goal = buildGoal({ userId });
  phone.sessions.save(session(10, 1));
  phone.goals.save(goal);
  await settle(phone);
  phone.goals.delete(goal.id);
  await settle(phone);
  expect(earned(phone).goalMet).toBe(1);
});

test("a phone with part of the history neither takes awards back nor redates them", async () => {
  const { backend, newPhone, session, userId } = await start();
  const [whole, partial] = [await newPhone(), await newPhone()];
  const later = session(10.9, 5);
  [session(10.9, 1), later].forEach(whole.sessions.save);
  whole.goals.save(buildGoal({ userId, deadline: "2026-01-03" }));
  await settle(whole);
  const awarded = earned(whole);

  // Cut off half-way, it has the goal, one badge and the later session.
  partial.phone.network.fault = "offline";
  const synced = ({ editedAt }) => ({ mark: "synced" as const, editedAt });
  const [goal] = whole.goals.list();
  partial.goals.put(goal.data, synced(goal));
  partial.badges.put(whole.badges.get("perfectShot")!, synced(whole.badges.row("perfectShot")!));
  partial.sessions.put(later, synced(whole.sessions.row(later.id)!));
  await settle(partial);
  expect(earned(partial)).toEqual({ firstSession: 5, series100: 5, perfectShot: 1 });
  expect(partial.goals.all()[0].achieved).toBe(true);

  partial.phone.network.fault = undefined;
  await partial.sync.run();
  const onServer = await backend.db.selectFrom("badges").selectAll().execute();
  expect(earned({ badges: { all: () => onServer } })).toEqual(awarded);

  await settle(partial, whole);
  expect([earned(whole), earned(partial)]).toEqual([awarded, awarded]);
  for (const phone of [whole, partial]) {
    settleAwards(phone);
    expect([...phone.badges.unsynced(), ...phone.goals.unsynced()]).toEqual([]);
  }
});

test("a session deleted on one phone loses its badge on both", async () => {
  const { newPhone, session } = await start();
  const [one, other] = [await newPhone(), await newPhone()];
  const typo = session(10.9, 1);
  one.sessions.save(typo);
  await settle(one, other);
  expect(earned(other).perfectShot).toBe(1);
  other.sessions.delete(typo.id);
  await settle(other, one, other);
  expect([earned(one), earned(other)]).toEqual([{}, {}]);
});

test("marking a goal achieved does not undo its edit on another phone", async () => {
  const { backend, newPhone, session, userId } = await start();
  const [desk, range] = [await newPhone(), await newPhone()];
  const goal = buildGoal({ userId });
  desk.goals.save(goal);
  await settle(desk, range);
  backend.clock.offset += 1000;
  desk.goals.save({ ...goal, targetTenths: 1050 });
  await settle(desk);
  backend.clock.offset += 1000;
  range.sessions.save(session(10, 1));
  settleAwards(range);
  await settle(range, desk);
  for (const { goals } of [desk, range])
    expect(goals.all()).toMatchObject([{ targetTenths: 1050, achieved: false }]);
});

test("a long history is read in short steps, and none of it at launch", async () => {
  const { newPhone, userId } = await start();
  const phone = { ...(await newPhone()), sync: { run: jest.fn() } as any };
  buildHistory(60, userId).forEach(phone.sessions.save);
  const read = () => phone.sessions.list().filter((row) => hasFacts(row.data)).length;
  jest.useFakeTimers();
  try {
    const stop = keepAwards(phone, (write) => write());
    expect(read()).toBe(0);
    jest.advanceTimersToNextTimer();
    expect(read()).toBe(25);
    jest.runAllTimers();
    expect(phone.badges.get("sessions50")).toBeDefined();
    stop();
  } finally {
    jest.useRealTimers();
  }
});
