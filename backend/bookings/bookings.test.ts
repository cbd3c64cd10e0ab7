import { randomUUID } from "node:crypto";
import { startClub, statusOf } from "../../testing/drivers/accessTable";
import {
  bookLane,
  MONDAY,
  refusalOf,
  remindersIn,
  saveCompetition,
  saveFee,
  saveGun,
} from "../../testing/builders/rangeBuilders";

const listed = async ({ api }, when = "upcoming") =>
  (await api.listBookings({ query: { when } })).items;
const starts = (bookings) =>
  bookings.map(({ start }) => new Date(start).toISOString().slice(0, 16));
const cancel = ({ api }, { id }, following = false) =>
  api.cancelBooking({ params: { id }, body: { following } });
const board = async ({ api }, date = MONDAY) =>
  (await api.getDayBoard({ query: { date } })).bookings;

test("an overlap is refused with 409, and a booking may start as another ends", async () => {
  const { athlete, coach, outsider } = await startClub();
  await bookLane(athlete.api);
  expect(await refusalOf(bookLane(coach.api, { time: "18:30" }))).toMatchObject({
    status: 409,
    code: "laneTaken",
  });
  await bookLane(coach.api, { time: "19:00" });
  await bookLane(coach.api, { lane: 4 });
  await bookLane(outsider.api);
  expect(await board(athlete)).toMatchObject([
    { lane: 3, userName: "Athlete" },
    { lane: 3, userName: "Coach" },
    { lane: 4, userName: "Coach" },
  ]);
});

test("over plain REST a booking lasts 60 minutes and has the data model's fields", async () => {
  const { backend, athlete, clubId } = await startClub();
  const id = randomUUID();
  const payload = { id, lane: 1, date: MONDAY, time: "18:00" };
  const reply = await backend.server.inject({
    method: "POST",
    url: "/bookings",
    headers: athlete.headers,
    payload,
  });
  expect(reply.json().bookings).toMatchObject([
    {
      id,
      clubId,
      userId: athlete.id,
      lane: 1,
      start: `${MONDAY}T17:00:00.000Z`,
      end: `${MONDAY}T18:00:00.000Z`,
      gunId: null,
      recurrenceId: null,
      status: "booked",
    },
  ]);
});

test.each([
  { weeks: 53 },
  { lane: 0 },
  { minutes: 721 },
  { time: "24:00" },
  { date: "2060-02-30" },
  { date: "0060-03-01" },
])("%j is refused as invalid", async (fields) => {
  const { backend, athlete } = await startClub();
  const payload = { id: randomUUID(), lane: 1, date: MONDAY, time: "18:00", ...fields };
  const reply = await backend.server.inject({
    method: "POST",
    url: "/bookings",
    headers: athlete.headers,
    payload,
  });
  expect(reply.statusCode).toBe(400);
});

test("a gun is booked once at a time, only while it is OK, and flagged if that changes", async () => {
  const { athlete, coach, admin, outsider } = await startClub();
  const { id: gunId } = await saveGun(admin.api);
  await bookLane(athlete.api, { gunId });
  expect(await refusalOf(bookLane(coach.api, { gunId, lane: 4 }))).toMatchObject({
    status: 409,
    code: "gunTaken",
  });
  expect(await statusOf(bookLane(outsider.api, { gunId }))).toBe(404);
  for (const status of ["retired", "service"]) {
    await saveGun(admin.api, { id: gunId, status });
    expect(await refusalOf(bookLane(coach.api, { gunId, time: "10:00" }))).toMatchObject({
      status: 409,
      code: "gunUnavailable",
    });
  }
  expect(await board(coach)).toMatchObject([{ gunLabel: "Walther 1", gunStatus: "service" }]);
});

test("a weekly 18:00 booking stays at 18:00 across daylight saving, each with a reminder", async () => {
  const { backend, athlete } = await startClub();
  backend.clock.set(Date.parse("2027-03-01"));
  const { bookings } = await bookLane(athlete.api, { date: "2027-03-24", weeks: 2 });
  expect(starts(bookings)).toEqual(["2027-03-24T17:00", "2027-03-31T16:00"]);
  expect(await remindersIn(backend.db)).toMatchObject(
    bookings.map(({ id, start }) => ({
      id,
      userId: athlete.id,
      kind: "booking",
      fireAt: start - 3_600_000,
    })),
  );
  expect(
    await refusalOf(bookLane(athlete.api, { date: "2027-03-21", time: "02:30", weeks: 3 })),
  ).toMatchObject({ code: "timeSkipped", details: { dates: ["2027-03-28"] } });
});

test("a clash refuses the whole series and lists the dates", async () => {
  const { athlete, coach } = await startClub();
  for (const date of ["2060-03-08", "2060-03-22"]) await bookLane(coach.api, { date });
  expect(await refusalOf(bookLane(athlete.api, { weeks: 4 }))).toMatchObject({
    code: "laneTaken",
    details: { dates: ["2060-03-08", "2060-03-22"] },
  });
  expect(await listed(athlete)).toEqual([]);
});

test("a retried request gets the same bookings, and nobody else can use its id", async () => {
  const { backend, athlete, coach } = await startClub();
  const request = { id: randomUUID(), weeks: 3 };
  const first = await bookLane(athlete.api, request);
  expect(await bookLane(athlete.api, request)).toEqual(first);
  expect(await statusOf(bookLane(coach.api, { ...request, lane: 4 }))).toBe(400);
  expect([(await listed(athlete)).length, (await listed(coach)).length]).toEqual([3, 0]);
  // Once its first week is over, the series cannot be moved as a whole.
  backend.clock.set(Date.parse("2060-03-02"));
  await expect(bookLane(athlete.api, { ...request, date: "2060-03-03" })).rejects.toThrow(
    "bookingOver",
  );
});

test("cancelling one, or it and those following, frees the lane and drops the reminders", async () => {
  const { backend, athlete, coach } = await startClub();
  const { bookings } = await bookLane(athlete.api, { weeks: 5 });
  await cancel(athlete, bookings[0]);
  await cancel(athlete, bookings[3], true);
  expect(await listed(athlete)).toEqual(bookings.slice(1, 3));
  expect((await remindersIn(backend.db)).map(({ id }) => id)).toEqual([
    bookings[1].id,
    bookings[2].id,
  ]);
  expect(await statusOf(bookLane(coach.api))).toBe(200);
});

test("a booking is upcoming until it ends, and then cannot be made or cancelled", async () => {
  const { backend, athlete } = await startClub();
  backend.clock.set(Date.parse(`${MONDAY}T17:10Z`));
  const { bookings } = await bookLane(athlete.api);
  expect(await listed(athlete)).toEqual(bookings);
  expect(await remindersIn(backend.db)).toEqual([]);
  backend.clock.set(Date.parse(`${MONDAY}T18:01Z`));
  expect([await listed(athlete), await listed(athlete, "past")]).toEqual([[], bookings]);
  expect(await refusalOf(cancel(athlete, bookings[0]))).toMatchObject({ code: "bookingOver" });
  for (const fields of [{ lane: 1 }, { id: bookings[0].id, time: "20:00" }])
    expect(await refusalOf(bookLane(athlete.api, fields))).toMatchObject({ code: "bookingOver" });
});

test("bookings keep to the club's timetable and lanes", async () => {
  const { athlete, admin } = await startClub();
  const hours = { weekday: 1, opens: "17:00", closes: "21:00" };
  const saved = await admin.api.saveTimetable({
    body: { hours: [hours, hours], closedDates: ["2060-03-08", "2060-03-08"] },
  });
  expect(saved).toEqual({ hours: [hours], closedDates: ["2060-03-08"], clashes: [] });
  expect(await refusalOf(bookLane(athlete.api, { weeks: 3 }))).toMatchObject({
    code: "rangeClosed",
    details: { dates: ["2060-03-08"] },
  });
  expect(await refusalOf(bookLane(athlete.api, { date: "2060-03-02" }))).toMatchObject({
    code: "rangeClosed",
  });
  expect(await refusalOf(bookLane(athlete.api, { lane: 11 }))).toMatchObject({
    code: "noSuchLane",
    details: { lanes: 10 },
  });
  expect(await statusOf(bookLane(athlete.api, { lane: 10 }))).toBe(200);
});

test("the board's day is the club's, and shows a booking on both days that it touches", async () => {
  const { athlete } = await startClub({ timezone: "Pacific/Auckland" });
  await bookLane(athlete.api, { time: "00:00" });
  await bookLane(athlete.api, { time: "23:30" });
  const days = await Promise.all(
    ["2060-02-29", MONDAY, "2060-03-02"].map((date) => board(athlete, date)),
  );
  expect(days.map((day) => day.length)).toEqual([0, 2, 1]);
});

test("asked for a phone's day, the board has the bookings that the phone lists under it", async () => {
  const { athlete } = await startClub({ timezone: "Pacific/Auckland" });
  await bookLane(athlete.api, { time: "09:00" });
  const inLondon = async (date) =>
    starts(
      (await athlete.api.getDayBoard({ query: { date, timezone: "Europe/London" } })).bookings,
    );
  expect([await inLondon("2060-02-29"), await inLondon(MONDAY)]).toEqual([
    ["2060-02-29T20:00"],
    [],
  ]);
});

test("a member sees what an admin cancelled, but not what they cancelled themselves", async () => {
  const { athlete, admin } = await startClub();
  const { bookings } = await bookLane(athlete.api, { weeks: 4 });
  await cancel(athlete, bookings[2]);
  await cancel(admin, bookings[1], true);
  expect(await listed(athlete)).toMatchObject([
    { id: bookings[0].id, status: "booked" },
    { id: bookings[1].id, status: "cancelled" },
    { id: bookings[3].id, status: "cancelled" },
  ]);
  expect(await board(admin, "2060-03-08")).toEqual([]);
});

test("leaving frees future bookings and draft places, and a deleted account leaves no name", async () => {
  const { backend, athlete, admin } = await startClub();
  await bookLane(athlete.api, { weeks: 2 });
  const fee = await saveFee(admin.api, { userId: athlete.id });
  const draft = await saveCompetition(admin.api, { entrants: [athlete.id, admin.id] });
  const seeded = await saveCompetition(admin.api, { entrants: [athlete.id] });
  await admin.api.seedCompetition({ params: seeded });
  const entries = async (params) =>
    (await admin.api.listEntries({ params, query: { order: "rank" } })).items;

  backend.clock.set(Date.parse("2060-03-02"));
  await athlete.api.leaveClub();
  expect(await board(admin, "2060-03-08")).toEqual([]);
  expect(await entries(draft)).toMatchObject([{ userName: "Admin" }]);
  expect(
    (await remindersIn(backend.db)).filter(
      ({ kind, fireAt }) => kind === "fee" || fireAt > backend.now(),
    ),
  ).toEqual([]);

  await backend.db.deleteFrom("users").where("id", "=", athlete.id).execute();
  const kept = [
    ...(await board(admin)),
    ...(await entries(seeded)),
    await admin.api.getFee({ params: fee }),
  ];
  expect(kept).toMatchObject(Array(3).fill({ userId: null, userName: null }));
});
