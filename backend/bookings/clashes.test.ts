import { daysAfter } from "../../src/rules/range/clubTime";
import { RANGE_LIMITS } from "../../src/validation/rangeBasics";
import {
  bookLane,
  MONDAY,
  refusalOf,
  remindersIn,
  saveCompetition,
  seedCompetition,
} from "../../testing/builders/rangeBuilders";
import { startClub, statusOf } from "../../testing/drivers/accessTable";

const board = ({ api }, date = MONDAY) => api.getDayBoard({ query: { date } });
const flags = async ({ api }) =>
  (await api.listBookings({ query: { when: "upcoming" } })).items.map(({ clash }) => clash);
const at = (time) => Date.parse(`${MONDAY}T${time}+01:00`);

/** Lanes 1 and 2 from 10:00, and lane 1 from 11:15 to 12:30. */
const seedThree = ({ admin, coach, athlete }, fields = {}) =>
  seedCompetition(admin.api, {
    entrants: [admin.id, coach.id, athlete.id],
    relaySize: 2,
    ...fields,
  });

test("a seeded competition holds its lanes on the board and in booking, until it is a draft again", async () => {
  const club = await startClub();
  const { api } = club.athlete;
  const params = await seedThree(club);
  expect((await board(club.athlete)).relayLanes).toMatchObject([
    { competitionName: "Spring cup", relay: 1, lane: 1, start: at("10:00"), end: at("11:15") },
    { relay: 1, lane: 2 },
    { relay: 2, lane: 1, start: at("11:15"), end: at("12:30") },
  ]);
  expect(
    await refusalOf(bookLane(api, { lane: 1, time: "12:15", date: "2060-02-23", weeks: 3 })),
  ).toMatchObject({
    code: "laneTaken",
    details: { dates: [MONDAY] },
  });
  for (const [lane, time] of [
    [1, "09:00"],
    [1, "12:30"],
    [2, "11:15"],
    [3, "10:00"],
  ])
    expect(await statusOf(bookLane(api, { lane, time }))).toBe(200);
  expect(await statusOf(bookLane(club.outsider.api, { lane: 1, time: "10:00" }))).toBe(200);

  await club.admin.api.unseedCompetition({ params });
  expect((await board(club.athlete)).relayLanes).toEqual([]);
  expect(await statusOf(bookLane(api, { lane: 1, time: "10:00" }))).toBe(200);
});

test("seeding names the bookings that clash, which stay flagged until they are cancelled", async () => {
  const club = await startClub();
  const { admin, athlete } = club;
  const [clashing] = (await bookLane(athlete.api, { lane: 2, time: "11:00" })).bookings;
  await bookLane(athlete.api, { lane: 2, time: "12:00" });
  const params = await seedThree(club);
  expect(params.clashes).toEqual([{ ...clashing, clash: "competition" }]);
  expect(await flags(athlete)).toEqual(["competition", null]);
  await admin.api.cancelBooking({ params: clashing, body: { following: false } });
  expect((await admin.api.getCompetition({ params })).clashes).toEqual([]);
});

test("two competitions cannot have one lane, and closing one frees the relays still to come", async () => {
  const club = await startClub();
  const params = await seedThree(club);
  const second = { name: "Pistol cup", firstStart: "12:00" };
  expect(await refusalOf(seedThree(club, second))).toMatchObject({
    code: "relaysClash",
    details: { name: "Spring cup" },
  });
  club.backend.clock.set(at("11:00"));
  await club.admin.api.closeCompetition({ params });
  expect((await board(club.athlete)).relayLanes).toMatchObject([{ relay: 1 }, { relay: 1 }]);
  expect(await statusOf(seedThree(club, second))).toBe(200);
});

test.each([
  ["a closed date", { hours: [], closedDates: [MONDAY] }, [MONDAY]],
  [
    "a weekday without hours",
    { hours: [{ weekday: 2, opens: "17:00", closes: "21:00" }], closedDates: [] },
    [MONDAY],
  ],
  [
    "an earlier closing",
    { hours: [{ weekday: 1, opens: "17:00", closes: "18:30" }], closedDates: [] },
    [],
  ],
])(
  "%s flags its bookings, tells the admin and stops the reminders, until it is undone",
  async (_, body, closedDates) => {
    const { backend, admin, athlete } = await startClub();
    const [booking] = (await bookLane(athlete.api)).bookings;
    const reminders = await remindersIn(backend.db);
    const clashes = [{ ...booking, clash: "closed" }];
    expect((await admin.api.saveTimetable({ body })).clashes).toEqual(clashes);
    expect((await admin.api.getTimetable()).clashes).toEqual(clashes);
    expect(await board(athlete)).toMatchObject({ closedDates, bookings: clashes });
    expect([await flags(athlete), await remindersIn(backend.db)]).toEqual([["closed"], []]);

    await admin.api.saveTimetable({ body: { hours: [], closedDates: [] } });
    expect([await flags(athlete), await remindersIn(backend.db)]).toEqual([[null], reminders]);
  },
);

test("a new time zone that leaves a booking outside the hours stops its reminder too", async () => {
  const { backend, admin, athlete } = await startClub();
  const hours = [{ weekday: 1, opens: "17:00", closes: "21:00" }];
  await admin.api.saveTimetable({ body: { hours, closedDates: [] } });
  await bookLane(athlete.api);
  await admin.api.saveClub({ body: { name: "Moved", lanes: 10, timezone: "Asia/Tokyo" } });
  expect([await flags(athlete), await remindersIn(backend.db)]).toEqual([["closed"], []]);
});

const answerTo = async (call) => (await refusalOf(call)).code ?? "done";
const openUntil = (closes) => ({
  hours: [{ weekday: 1, opens: "09:00", closes }],
  closedDates: [],
});

test("a new timetable asks first only where it shuts a booking out, or drops the last hours", async () => {
  const { admin, athlete } = await startClub();
  const save = (timetable, askFirst = true) =>
    answerTo(admin.api.saveTimetable({ body: { ...timetable, askFirst } }));
  const always = { hours: [], closedDates: [] };
  await bookLane(athlete.api);
  expect(await save(always)).toBe("done");
  expect(await save(openUntil("21:00"))).toBe("done");
  expect(await save(always)).toBe("opensAlways");
  expect(await save(openUntil("18:00"))).toBe("shutsOutBookings");
  expect(await save(openUntil("18:00"), false)).toBe("done");
  expect(await save(openUntil("17:00"))).toBe("done");
});

test("a stale screen cannot add a date to a timetable that has become full", async () => {
  const { admin } = await startClub();
  const closedDates = Array.from({ length: RANGE_LIMITS.closedDates }, (_, day) =>
    daysAfter(MONDAY, day + 1),
  );
  await admin.api.saveTimetable({ body: { hours: [], closedDates } });
  const body = { hours: [], closedDates: [MONDAY], seen: [{ hours: [], closedDates: [] }] };
  expect(await answerTo(admin.api.saveTimetable({ body }))).toBe("invalid");
});

test("seeding asks first only where a relay ends after closing time", async () => {
  const { admin, coach } = await startClub();
  const params = await saveCompetition(admin.api, { entrants: [admin.id, coach.id], relaySize: 1 });
  const seed = async (closes, askFirst) => {
    await admin.api.saveTimetable({ body: openUntil(closes) });
    await admin.api.unseedCompetition({ params });
    return answerTo(admin.api.seedCompetition({ params, body: { askFirst } }));
  };
  expect(await seed("12:30", true)).toBe("done");
  expect(await seed("12:00", true)).toBe("relaysWhileClosed");
  expect(await seed("12:00", false)).toBe("done");
});

test("a club's hours and lanes neither heed nor touch another club's", async () => {
  const { backend, admin, outsider } = await startClub();
  const theirs = { ...openUntil("21:00"), closedDates: ["2060-12-25"] };
  await outsider.api.saveTimetable({ body: theirs });
  await bookLane(outsider.api, { lane: 9 });
  await saveCompetition(outsider.api);
  await admin.api.saveClub({ body: { name: "Small", lanes: 2, timezone: "UTC" } });
  const ours = { hours: [], closedDates: [MONDAY] };
  expect(await admin.api.saveTimetable({ body: ours })).toMatchObject(ours);
  expect(await outsider.api.getTimetable()).toMatchObject(theirs);
  expect(await remindersIn(backend.db)).toMatchObject([{ userId: outsider.id }]);
});
