import { randomUUID } from "node:crypto";
import { sendCode } from "../../backend/accounts/codes";
import { calls } from "../../src/validation/contract";
import { wireSession } from "../../src/validation/contract/wireRecords";
import { buildSession } from "../builders/sessionBuilders";
import { startBackend } from "./testBackend";

/** Every name and text on the tour holds this word, so that a leak shows. */
export const PRIVATE = "private";

const TODAY = "2030-01-07T12:00:00.000Z";
const DAY = "2030-01-21";

type Input = { params?: Record<string, string>; query?: object; body?: unknown };
type CallName = keyof typeof calls;

/** The request for Fastify's `inject`, with the parts as they are on the wire. */
const requestFor = (name: CallName, { params = {}, query, body }: Input, headers = {}) => ({
  method: calls[name].method,
  url: calls[name].path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key])),
  query: query as Record<string, string>,
  headers: { ...headers, ...(body !== undefined && { "content-type": "application/json" }) },
  payload: body === undefined ? undefined : JSON.stringify(body),
});

/**
 * A club's life, in which each call of the contract is made at least once and succeeds.
 * A new call needs a stop here. The access, fuzz and writes tests then cover it.
 */
export const startTour = async () => {
  const backend = await startBackend();
  const { db } = backend;
  backend.clock.set(Date.parse(TODAY));
  const person = (role: string) => backend.addUser(PRIVATE, `${PRIVATE}-${role}@example.org`);
  const admin = await person("admin");
  const coach = await person("coach");
  const athlete = await person("athlete");

  const byId = () => ({ params: { id: randomUUID() } });
  const [session, goal, reminder, gun, booking, fee, competition, draft, verdict, repair] =
    Array.from({ length: 10 }, byId);
  const badge = { params: { code: "firstSession" } };
  const user = ({ id }) => ({ params: { id } });
  const upload = (target, fields) => ({
    ...target,
    body: { editedAt: 1, record: { ...target.params, userId: athlete.id, ...fields } },
  });
  const club = { name: PRIVATE, lanes: 8, timezone: "Europe/Berlin" };
  const match = {
    name: PRIVATE,
    date: DAY,
    firstStart: "10:00",
    discipline: "rifle",
    relaySize: 4,
  };
  const logged = buildSession([10.4, [1.5, -2], 6.8], {
    ...session.params,
    userId: athlete.id,
    note: PRIVATE,
    startedAt: Date.parse(TODAY) - 3_600_000,
  });
  const only = (table) =>
    db.selectFrom(table).selectAll().executeTakeFirstOrThrow() as Promise<any>;
  const invitation = async () => {
    const { inviteCode } = await db
      .selectFrom("clubs")
      .select("inviteCode")
      .where("ownerId", "=", admin.id)
      .executeTakeFirstOrThrow();
    return { body: { code: inviteCode } };
  };
  const freshCode = async ({ email }) => {
    await sendCode(backend, { email, address: "127.0.0.1" }, "en");
    return { body: { email, code: backend.codes.get(email) } };
  };

  type Stop = [CallName, typeof admin, (Input | (() => Promise<Input>))?];

  /** After these, every kind of record exists. */
  const filling: Stop[] = [
    ["requestCode", athlete, { body: { email: athlete.email, language: "en" } }],
    ["verifyCode", athlete, () => freshCode(athlete)],
    [
      "saveProfile",
      athlete,
      { body: { name: PRIVATE, discipline: "rifle", language: "de", hand: "left" } },
    ],
    ["putSession", athlete, upload(session, wireSession.encode(logged))],
    [
      "putGoal",
      athlete,
      upload(goal, {
        metric: "total",
        discipline: "rifle",
        decimal: true,
        shotCount: 60,
        target: 620.5,
        from: "2030-01-01",
        deadline: DAY,
        achieved: false,
      }),
    ],
    ["putBadge", athlete, upload(badge, { earnedAt: TODAY })],
    ["putReminder", athlete, upload(reminder, { fireAt: TODAY, kind: "practice", sent: false })],
    ["sendReceipt", athlete, { body: { offer: "month", purchasedAt: TODAY } }],
    ["createClub", admin, { body: club }],
    ["saveClub", admin, { body: club }],
    [
      "renewInviteCode",
      admin,
      async () => ({ body: { seen: [{ inviteCode: (await invitation()).body.code }] } }),
    ],
    ["startTrial", admin],
    ["joinClub", coach, invitation],
    ["joinClub", athlete, invitation],
    ["setMemberRole", admin, { ...user(coach), body: { role: "coach" } }],
    ["saveVerdict", coach, { body: { ...verdict.params, sessionId: logged.id, text: PRIVATE } }],
    [
      "saveTimetable",
      admin,
      {
        body: {
          hours: [{ weekday: 1, opens: "08:00", closes: "22:00" }],
          closedDates: ["2030-12-25"],
        },
      },
    ],
    [
      "saveGun",
      admin,
      { ...gun, body: { label: PRIVATE, kind: "rifle", serial: PRIVATE, status: "ok" } },
    ],
    [
      "logMaintenance",
      coach,
      { ...gun, body: { ...repair.params, date: "2030-01-04", work: PRIVATE } },
    ],
    [
      "bookLane",
      athlete,
      {
        body: {
          ...booking.params,
          lane: 3,
          date: DAY,
          time: "18:00",
          minutes: 60,
          gunId: gun.params.id,
          weeks: 2,
        },
      },
    ],
    ["saveFeeInstructions", admin, { body: { text: PRIVATE } }],
    ["saveFee", admin, { ...fee, body: { userId: athlete.id, amountCents: 2500, dueDate: DAY } }],
    ["reportFeePaid", athlete, { ...fee, body: { amountCents: 2500 } }],
    ["saveCompetition", admin, { ...competition, body: match }],
    ["saveCompetition", admin, { ...draft, body: match }],
    [
      "registerEntrant",
      admin,
      { params: { ...competition.params, userId: athlete.id }, body: { registered: true } },
    ],
    ["seedCompetition", admin, competition],
    ["unseedCompetition", admin, competition],
    ["seedCompetition", admin, competition],
    [
      "saveEntryTotal",
      coach,
      async () => ({
        params: { ...competition.params, entryId: (await only("entries")).id },
        body: { total: 616.4 },
      }),
    ],
  ];

  const page = { query: { offset: "0" } };
  const reading: Stop[] = [
    ["getProfile", athlete],
    ["listSessions", athlete, page],
    ["getSession", athlete, session],
    ["pullChanges", athlete, { query: { cursor: randomUUID(), seen: randomUUID() } }],
    ["getOffers", athlete],
    ["listToday", coach, { query: { timezone: "Asia/Tokyo" } }],
    ["getAthlete", coach, user(athlete)],
    ["listAthleteSessions", coach, { ...user(athlete), ...page }],
    ["reviewSession", coach, session],
    ["getClub", athlete],
    ["listMembers", athlete, page],
    ["listClubStandings", athlete, { query: { discipline: "rifle", decimal: "true" } }],
    ["getTimetable", athlete],
    ["listBookings", athlete, { query: { when: "upcoming" } }],
    ["getDayBoard", athlete, { query: { date: DAY } }],
    ["listGuns", coach, page],
    ["listBookableGuns", athlete, page],
    ["getGun", coach, gun],
    ["listMaintenance", coach, { ...gun, ...page }],
    ["listFees", athlete, page],
    ["listClubFees", admin, page],
    ["getFeeInstructions", athlete],
    ["getFee", athlete, fee],
    ["listCompetitions", athlete, page],
    ["getCompetition", athlete, competition],
    ["listCandidates", admin, { ...draft, ...page }],
    ["listEntries", athlete, { ...competition, query: { order: "relay" } }],
  ];

  const later = { query: { editedAt: "2" } };
  const emptying: Stop[] = [
    ["closeCompetition", admin, competition],
    ["deleteCompetition", admin, draft],
    ["markFee", admin, { ...fee, body: { paid: true, paymentRef: PRIVATE } }],
    ["markFee", admin, { ...fee, body: { paid: false } }],
    ["deleteFee", admin, { ...fee, body: { seen: [{ paid: false, paymentRef: null }] } }],
    [
      "chargeMembers",
      admin,
      {
        body: {
          description: PRIVATE,
          amountCents: 2500,
          dueDate: DAY,
          fees: [{ id: randomUUID(), userId: athlete.id }],
          seen: [null],
        },
      },
    ],
    ["deleteMaintenance", coach, { params: { ...gun.params, entryId: repair.params.id } }],
    ["withdrawVerdict", coach, { ...verdict, body: { seen: [{ text: PRIVATE }] } }],
    ["cancelBooking", athlete, { ...booking, body: { following: true } }],
    ["deleteReminder", athlete, { ...reminder, ...later }],
    ["deleteBadge", athlete, { ...badge, ...later }],
    ["deleteGoal", athlete, { ...goal, ...later }],
    ["deleteSession", athlete, { ...session, ...later }],
    ["removeMember", admin, user(coach)],
    ["leaveClub", athlete],
    ["signOutOthers", athlete],
    ["requestDeletionCode", athlete],
    ["deleteAccount", athlete, () => freshCode(athlete)],
    ["signOut", coach],
  ];

  const stops = [...filling, ...reading, ...emptying].map(([name, caller, input = {}]) => ({
    name,
    caller,
    input: typeof input === "function" ? input : async () => input,
    send: (parts: Input, headers: object = caller.headers) =>
      backend.server.inject(requestFor(name, parts, headers)),
  }));

  return { backend, admin, stops, filling: stops.slice(0, filling.length) };
};

/** A tour of its own, walked as far as the first stop that `isTheStop`, which is yet to be made. */
export const tourUpTo = async (isTheStop: (stop: { name: CallName }, place: number) => boolean) => {
  const { stops, ...tour } = await startTour();
  const place = stops.findIndex(isTheStop);
  for (const stop of stops.slice(0, place)) {
    if (calls[stop.name].method !== "GET") await stop.send(await stop.input());
  }
  return { ...tour, stops, stop: stops[place] };
};
