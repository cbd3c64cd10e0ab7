import { randomUUID } from "node:crypto";
import { startClub } from "../../testing/drivers/accessTable";
import { buildSession } from "../../testing/builders/sessionBuilders";
import {
  MONDAY,
  refusalOf,
  saveCompetition,
  seedCompetition,
} from "../../testing/builders/rangeBuilders";
import { saveSession } from "../sessions/saveSession";
import { storeSession } from "../../testing/builders/storeSession";

const entriesOf = async ({ api }, params, order = "relay") =>
  (await api.listEntries({ params, query: { order } })).items;

const join = async ({ backend, clubId }, name) => {
  const { id: userId } = await backend.addUser(name);
  await backend.db
    .insertInto("memberships")
    .values({ id: randomUUID(), userId, clubId, role: "athlete", joinedAt: 0 })
    .execute();
  return userId;
};

/** Stores a session of equal shots, after a sighter that would turn the order round. */
const shoot = ({ backend }, id, score, fields = {}) => {
  const sighters = buildSession([score > 9.5 ? 0 : 10]).shots.map((shot) => ({ ...shot, id: 99 }));
  return storeSession(backend, { id }, { score, sighters, ...fields });
};

test("12 entrants in relays of 6 get two relays, 75 minutes apart, and only once", async () => {
  const club = await startClub();
  const entrants = [];
  for (let count = 0; count < 12; count++) entrants.push(await join(club, `Entrant ${count}`));
  const params = await saveCompetition(club.admin.api, { entrants });
  expect(await club.admin.api.seedCompetition({ params })).toMatchObject({
    status: "seeded",
    entrants: 12,
  });
  const places = (relay, time) =>
    [1, 2, 3, 4, 5, 6].map((lane) => ({
      relay,
      lane,
      startTime: Date.parse(`${MONDAY}T${time}Z`),
    }));
  expect(await entriesOf(club.athlete, params)).toMatchObject([
    ...places(1, "09:00"),
    ...places(2, "10:15"),
  ]);
  for (const change of [
    () => club.admin.api.seedCompetition({ params }),
    () => saveCompetition(club.admin.api, { id: params.id, name: "Renamed" }),
    () =>
      club.admin.api.registerEntrant({
        params: { ...params, userId: entrants[0] },
        body: { registered: false },
      }),
  ])
    expect(await refusalOf(change())).toMatchObject({ status: 409, code: "notDraft" });
  expect((await club.admin.api.getCompetition({ params })).name).toBe("Spring cup");
});

const seeding = async ({ admin }, entrants) =>
  (await entriesOf(admin, await seedCompetition(admin.api, { entrants }))).map(
    ({ userName, average }) => `${userName} ${average}`,
  );

test("628.2 is seeded above 605.6, though it has fewer whole rings", async () => {
  const club = await startClub();
  const ids = [];
  for (const [name, nines, score] of [
    ["Many tens", 2, 10.1],
    ["Deep tens", 3, 10.5],
  ] as const) {
    const userId = await join(club, name);
    const shots = Array(60).fill(score).fill(9.9, 0, nines);
    await saveSession(club.backend.db, buildSession(shots, { userId }));
    ids.push(userId);
  }
  expect(await seeding(club, ids)).toEqual(["Deep tens 1047", "Many tens 1009"]);
});

test("seeding takes the last five sessions of the discipline, and adds 0.45 to whole rings among decimals", async () => {
  const club = await startClub();
  const ids = [];
  for (const name of ["Mixed", "Decimal 9.5", "Whole 9", "Decimal 9.4", "Once good", "Unranked"])
    ids.push(await join(club, name));
  await shoot(club, ids[0], 10.1, { shots: 30 });
  await shoot(club, ids[0], 9, { decimal: false });
  await shoot(club, ids[1], 9.5);
  await shoot(club, ids[1], 2, { discipline: "pistol" });
  await shoot(club, ids[2], 9, { decimal: false });
  await shoot(club, ids[3], 9.4);
  for (let day = 0; day < 11; day++)
    await shoot(club, ids[4], day < 6 ? 10.9 : 8.9, { daysAgo: 20 - day });
  for (const fields of [{ discipline: "pistol" }, { shots: 9 }, { daysAgo: -365 }])
    await shoot(club, ids[5], 10.9, fields);
  expect(await seeding(club, ids.reverse())).toEqual([
    "Mixed 994",
    "Decimal 9.5 950",
    "Whole 9 945",
    "Decimal 9.4 940",
    "Once good 890",
    "Unranked null",
  ]);
});

test("a field in whole rings keeps its own averages, and an athlete sees only theirs", async () => {
  const club = await startClub();
  const { admin, coach, athlete } = club;
  await shoot(club, coach.id, 10, { decimal: false });
  await shoot(club, athlete.id, 9, { decimal: false });
  const params = await seedCompetition(admin.api, { entrants: [coach.id, athlete.id] });
  expect(await entriesOf(coach, params)).toMatchObject([{ average: 1000 }, { average: 900 }]);
  expect(await entriesOf(athlete, params)).toMatchObject([{ average: null }, { average: 900 }]);
});

test("without totals it returns to draft, less those who have left, and takes a late entry", async () => {
  const { admin, coach, athlete } = await startClub();
  const params = await seedCompetition(admin.api, { entrants: [admin.id, athlete.id] });
  const [{ id: entryId }] = await entriesOf(admin, params);
  const score = (total) =>
    admin.api.saveEntryTotal({ params: { ...params, entryId }, body: { total } });
  await score(6000);
  expect(await admin.api.getCompetition({ params })).toMatchObject({ entrants: 2, totals: 1 });
  expect(await refusalOf(admin.api.unseedCompetition({ params }))).toMatchObject({
    code: "hasResults",
  });
  await score(null);
  await athlete.api.leaveClub();
  expect(await admin.api.unseedCompetition({ params })).toMatchObject({
    status: "draft",
    entrants: 1,
  });
  expect(await entriesOf(admin, params)).toMatchObject([
    { relay: null, lane: null, startTime: null },
  ]);
  await seedCompetition(admin.api, { id: params.id, entrants: [coach.id] });
  expect(await entriesOf(admin, params)).toMatchObject([
    { lane: 1 },
    { userName: "Coach", lane: 2 },
  ]);
});

test("the first total makes it live, equal totals share a rank, and closing makes it final", async () => {
  const club = await startClub();
  const { admin, coach, athlete } = club;
  const entrants = [admin.id, athlete.id, coach.id, await join(club, "Late")];
  const params = await saveCompetition(admin.api, { entrants });
  const entries = await entriesOf(admin, params);
  const score = (index, total) =>
    coach.api.saveEntryTotal({
      params: { ...params, entryId: entries[index].id },
      body: { total },
    });
  expect(await refusalOf(score(0, 1))).toMatchObject({ code: "notSeeded" });
  expect(await refusalOf(admin.api.closeCompetition({ params }))).toMatchObject({
    code: "notSeeded",
  });

  await admin.api.seedCompetition({ params });
  for (const [index, total] of [0, 6164, 6164, 6540].entries()) await score(index, total);
  await score(3, null);
  expect((await athlete.api.getCompetition({ params })).status).toBe("live");
  expect(await entriesOf(athlete, params, "rank")).toMatchObject([
    { userName: "Athlete", rank: 1, total: 6164 },
    { userName: "Coach", rank: 1 },
    { userName: "Admin", rank: 3, total: 0 },
    { userName: "Late", rank: null },
  ]);
  expect(await refusalOf(admin.api.deleteCompetition({ params }))).toMatchObject({
    code: "hasResults",
  });
  await admin.api.closeCompetition({ params });
  expect(await refusalOf(score(3, 6000))).toMatchObject({ status: 409, code: "competitionClosed" });
});

test("a draft needs lanes for its relay, members as entrants, and a time that exists", async () => {
  const { admin, athlete, outsider } = await startClub();
  const seed = (fields) => seedCompetition(admin.api, fields);
  expect(await refusalOf(seed({ relaySize: 11 }))).toMatchObject({
    code: "relayTooLarge",
    details: { lanes: 10 },
  });
  expect((await admin.api.listCompetitions({ query: {} })).items).toEqual([]);
  expect(await refusalOf(seed({}))).toMatchObject({ code: "noEntrants" });
  expect(await refusalOf(seed({ entrants: [outsider.id] }))).toMatchObject({ code: "notInClub" });
  expect(
    await refusalOf(seed({ entrants: [athlete.id], date: "2027-03-28", firstStart: "02:15" })),
  ).toMatchObject({ code: "timeSkipped" });
  expect(await seed({ entrants: [athlete.id, athlete.id], relaySize: 10 })).toMatchObject({
    entrants: 1,
  });
});

test("a draft keeps the lanes that its relays need", async () => {
  const { admin } = await startClub();
  await saveCompetition(admin.api);
  const body = { name: "Small", lanes: 5, timezone: "UTC" };
  await expect(admin.api.saveClub({ body })).rejects.toThrow("lanesInUse");
});

test("a closed competition stays, also with no totals", async () => {
  const { admin } = await startClub();
  const params = await seedCompetition(admin.api, { entrants: [admin.id] });
  await admin.api.closeCompetition({ params });
  await expect(admin.api.deleteCompetition({ params })).rejects.toThrow("hasResults");
});

test("1,000 entrants are seeded and paged, and one more is refused", async () => {
  const { backend, admin, athlete } = await startClub();
  const params = await saveCompetition(admin.api);
  const rows = Array.from({ length: 999 }, () => ({ id: randomUUID(), competitionId: params.id }));
  await backend.db.insertInto("entries").values(rows).execute();
  await saveCompetition(admin.api, { id: params.id, entrants: [admin.id] });
  expect(
    await refusalOf(saveCompetition(admin.api, { id: params.id, entrants: [athlete.id] })),
  ).toMatchObject({ code: "tooManyEntrants" });
  await admin.api.seedCompetition({ params });
  const { items, next } = await admin.api.listEntries({
    params,
    query: { order: "relay", offset: 900 },
  });
  expect([items.at(-1), next]).toMatchObject([{ relay: 167, lane: 4 }, null]);
});
