import { randomUUID } from "node:crypto";
import { startClub, statusOf } from "../../testing/drivers/accessTable";
import { createPhone } from "../../testing/drivers/testPhone";
import { buildSession } from "../../testing/builders/sessionBuilders";
import { saveSession } from "../sessions/saveSession";
import { storeSession } from "../../testing/builders/storeSession";

const TODAY = { query: { timezone: "Europe/Berlin" } };

const joiner = async ({ backend, admin }, name) => {
  const user = await backend.addUser(name);
  await user.api.joinClub({ body: { code: (await admin.api.getClub()).inviteCode } });
  return user;
};

test("Today compares like with like, and puts first sessions and the inactive last", async () => {
  const club = await startClub();
  const { backend, athlete, coach } = club;
  const [riser, novice, absent] = [
    await joiner(club, "Riser"),
    await joiner(club, "Novice"),
    await joiner(club, "Absent"),
  ];
  await joiner(club, "Unseen");
  for (const [daysAgo, score] of [9.5, 10, 10, 10, 10, 10, 2, 2].entries())
    await storeSession(backend, athlete, { score, daysAgo });
  await storeSession(backend, athlete, { score: 3, daysAgo: 0.5, discipline: "pistol" });
  await storeSession(backend, athlete, { score: 3, daysAgo: 6.5, decimal: false });
  await storeSession(backend, riser, { score: 9.8, shots: 20 });
  await storeSession(backend, riser, { score: 9, daysAgo: 40 });
  await storeSession(backend, novice, { discipline: "pistol" });
  await storeSession(backend, novice, { daysAgo: 1 });
  const last = await storeSession(backend, absent, { daysAgo: 15 });

  expect((await coach.api.listToday(TODAY)).items).toMatchObject([
    { name: "Riser", reason: { code: "up", change: 0.8, comparedWith: 1 } },
    { name: "Athlete", reason: { code: "down", change: -0.5, comparedWith: 5, mixed: false } },
    { name: "Novice", reason: { code: "first", discipline: "pistol" } },
    { name: "Absent", reason: { code: "inactive", lastSessionAt: last.startedAt } },
    { name: "Unseen", reason: { code: "inactive", lastSessionAt: null } },
  ]);
});

test("Today compares mixed scoring modes in whole rings", async () => {
  const club = await startClub();
  const { backend, athlete, coach } = club;
  for (let daysAgo = 1; daysAgo <= 6; daysAgo++) {
    const startedAt = backend.now() - daysAgo * 86_400_000;
    const fields = { userId: athlete.id, decimal: false, startedAt };
    await saveSession(backend.db, buildSession([9, ...Array(9).fill(8)], fields));
  }
  await storeSession(backend, athlete, { score: 5 });
  const steady = await joiner(club, "Steady");
  const sighters = buildSession([10.9]).shots.map((shot) => ({ ...shot, id: 99 }));
  await storeSession(backend, steady, { score: 9.9, daysAgo: 1, sighters });
  await storeSession(backend, steady, { score: 9, decimal: false });

  expect((await coach.api.listToday(TODAY)).items).toMatchObject([
    { name: "Athlete", reason: { code: "down", change: -3.1, comparedWith: 5, mixed: true } },
    { name: "Steady", reason: { code: "level", change: 0, mixed: true } },
  ]);
});

test("a session of under ten shots, or one dated next year, counts neither on Today nor in the trend", async () => {
  const { backend, athlete, coach } = await startClub();
  for (const fields of [
    { score: 2, daysAgo: -365 },
    { score: 2, shots: 1 },
    { score: 9.5, daysAgo: 1 },
    { score: 2, daysAgo: 2, shots: 9 },
    { score: 9, daysAgo: 3 },
  ])
    await storeSession(backend, athlete, fields);
  expect((await coach.api.listToday(TODAY)).items).toMatchObject([
    { reason: { code: "up", change: 0.5, comparedWith: 1 } },
  ]);
  const { results } = await coach.api.getAthlete({ params: athlete });
  expect(results.map(({ total }) => total)).toEqual([950, 900]);
});

test("a first pistol session hides no fall in rifle, and digs up none from weeks ago", async () => {
  const club = await startClub();
  const { backend, athlete, coach } = club;
  for (const [user, daysAgo] of [
    [athlete, 0.1],
    [await joiner(club, "Adopter"), 30],
  ]) {
    await storeSession(backend, user, { score: 10.2, daysAgo: daysAgo + 1 });
    await storeSession(backend, user, { score: 8.2, daysAgo });
    await storeSession(backend, user, { discipline: "pistol" });
  }
  expect((await coach.api.listToday(TODAY)).items).toMatchObject([
    { name: "Athlete", reason: { code: "down", discipline: "rifle", change: -2 } },
    { name: "Adopter", reason: { code: "first", discipline: "pistol" } },
  ]);
});

test("an athlete's results cover all 130 of their sessions", async () => {
  const { backend, athlete, coach } = await startClub();
  for (let daysAgo = 0; daysAgo < 130; daysAgo++)
    await storeSession(backend, athlete, { daysAgo, score: daysAgo === 129 ? 10.7 : 9 });
  const { results } = await coach.api.getAthlete({ params: athlete });
  expect([results.length, results.at(-1).total]).toEqual([130, 1070]);
});

test("a verdict marks its session, and once withdrawn leaves the athlete's phone", async () => {
  const { backend, athlete, coach } = await startClub();
  const { sync, verdicts } = (await createPhone(backend).signIn(athlete.email)).workspace()!;
  const { id: sessionId } = await storeSession(backend, athlete);
  const params = await coach.api.saveVerdict({
    body: { id: randomUUID(), sessionId, text: "Good" },
  });
  const seen = async () => {
    await sync.run();
    const { sessionsWithVerdict } = await coach.api.getAthlete({ params: athlete });
    return [sessionsWithVerdict, verdicts.all().map(({ text }) => text)];
  };
  expect(await seen()).toEqual([[sessionId], ["Good"]]);
  await coach.api.withdrawVerdict({ params });
  expect(await seen()).toEqual([[], []]);
});

test("Today comes in pages", async () => {
  const { backend } = await startClub();
  const [coach, ...athletes] = await Promise.all(
    Array.from({ length: 102 }, () => backend.addUser()),
  );
  await backend.addClub({
    [coach.id]: "admin",
    ...Object.fromEntries(athletes.map(({ id }) => [id, "athlete"])),
  });
  const first = await coach.api.listToday(TODAY);
  const second = await coach.api.listToday({ query: { ...TODAY.query, offset: first.next! } });
  expect(new Set([...first.items, ...second.items].map(({ userId }) => userId)).size).toBe(101);
  expect(second.next).toBeNull();
});

test("a verdict sent again is reworded, and another coach cannot reword it", async () => {
  const { backend, athlete, coach, admin } = await startClub();
  const session = await storeSession(backend, athlete);
  const body = { id: randomUUID(), sessionId: session.id, text: "Hold longer" };
  await coach.api.saveVerdict({ body });
  await coach.api.saveVerdict({ body: { ...body, text: "Hold shorter" } });
  expect(await statusOf(admin.api.saveVerdict({ body }))).toBe(404);
  expect(await admin.api.reviewSession({ params: session })).toMatchObject({
    session,
    verdicts: [{ text: "Hold shorter", coachName: "Coach" }],
  });
});

test.each([" ", "x".repeat(4001)])("an empty or overlong verdict is refused (%#)", async (text) => {
  const { backend, athlete, coach } = await startClub();
  const payload = { id: randomUUID(), sessionId: (await storeSession(backend, athlete)).id, text };
  const reply = await backend.server.inject({
    method: "POST",
    url: "/verdicts",
    headers: coach.headers,
    payload,
  });
  expect(reply.statusCode).toBe(400);
});

test("history and verdicts follow an athlete to a new club, and the old one loses them at once", async () => {
  const { backend, athlete, coach, outsider } = await startClub();
  const session = await storeSession(backend, athlete);
  const body = { id: randomUUID(), sessionId: session.id, text: "Good rhythm" };
  await coach.api.saveVerdict({ body });
  await athlete.api.leaveClub();

  expect((await coach.api.listToday(TODAY)).items).toEqual([]);
  expect(await statusOf(coach.api.reviewSession({ params: session }))).toBe(404);
  expect(await statusOf(coach.api.saveVerdict({ body }))).toBe(404);

  await athlete.api.joinClub({ body: { code: (await outsider.api.getClub()).inviteCode! } });
  await storeSession(backend, coach);
  expect((await outsider.api.getAthlete({ params: athlete })).results).toHaveLength(1);
  const { items } = await outsider.api.listAthleteSessions({ params: athlete, query: {} });
  expect(items).toMatchObject([{ id: session.id, totalTenths: 1000 }]);
  expect((await outsider.api.reviewSession({ params: session })).verdicts).toMatchObject([body]);
});

test("a coach's two devices leave one verdict, and a stale one does not undo a withdrawal", async () => {
  const { backend, athlete, coach } = await startClub();
  const params = await storeSession(backend, athlete);
  const write = (fields) =>
    statusOf(
      coach.api.saveVerdict({ body: { id: randomUUID(), sessionId: params.id, ...fields } }),
    );
  const stored = async () => (await coach.api.reviewSession({ params })).verdicts;
  expect((await Promise.all([write({ text: "A" }), write({ text: "B" })])).sort()).toEqual([
    200, 409,
  ]);
  const seen = await stored();
  expect(await write({ text: "A B", seen })).toBe(200);
  expect(await stored()).toMatchObject([{ id: seen[0].id, text: "A B" }]);

  await coach.api.withdrawVerdict({ params: seen[0] });
  expect(await write({ ...seen[0], seen })).toBe(404);
  expect(await write({ ...seen[0], text: "C", seen })).toBe(409);
  expect(await stored()).toEqual([]);
});

test("a stored pair keeps both texts, and is reworded or withdrawn as one", async () => {
  const { backend, athlete, coach } = await startClub();
  const { id: sessionId } = await storeSession(backend, athlete);
  const store = async (text, createdAt) => {
    const verdict = { id: randomUUID(), sessionId, coachId: coach.id, text, createdAt };
    await backend.db.insertInto("verdicts").values(verdict).execute();
    return verdict;
  };
  const texts = async () =>
    (await coach.api.reviewSession({ params: { id: sessionId } })).verdicts.map(({ text }) => text);
  const [first] = [await store("A", 1), await store("B", 2)];
  expect(await texts()).toEqual(["A", "B"]);
  await coach.api.saveVerdict({ body: { ...first, text: "A and B", seen: [{ text: "A\n\nB" }] } });
  expect(await texts()).toEqual(["A and B"]);
  await coach.api.withdrawVerdict({ params: await store("C", 3) });
  expect(await texts()).toEqual([]);
});
