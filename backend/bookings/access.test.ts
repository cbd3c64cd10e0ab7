import { randomUUID } from "node:crypto";
import { rangeCalls } from "../../src/validation/contract/range";
import { accessTable, startClub } from "../../testing/drivers/accessTable";
import {
  bookLane,
  logMaintenance,
  MONDAY,
  saveCompetition,
  saveFee,
  saveGun,
} from "../../testing/builders/rangeBuilders";

// Athlete, coach, admin, the admin of another club, and someone who has left.
const OWN_CLUB = {
  member: [200, 200, 200, 200, 403],
  coach: [403, 200, 200, 200, 403],
  admin: [403, 403, 200, 200, 403],
};
const THIS_CLUB = {
  member: [200, 200, 200, 404, 403],
  coach: [403, 200, 200, 404, 403],
  admin: [403, 403, 200, 404, 403],
};

const nothing = async () => ({});
const gun = ({ admin }) => saveGun(admin.api);
const fee = ({ admin, athlete }) => saveFee(admin.api, { userId: athlete.id });
const charge = async ({ athlete }) => ({
  amountCents: 100,
  dueDate: MONDAY,
  fees: [{ id: randomUUID(), userId: athlete.id }],
});
const booking = async ({ athlete }) => (await bookLane(athlete.api)).bookings[0];
const draft = async ({ admin, athlete }) => ({
  ...(await saveCompetition(admin.api, { entrants: [athlete.id] })),
  userId: admin.id,
});
const seeded = async (club) => {
  const params = await club.admin.api.seedCompetition({ params: await draft(club) });
  const { items } = await club.admin.api.listEntries({ params, query: { order: "rank" } });
  return { ...params, entryId: items[0].id };
};

/** The expected statuses, the record that the call's params name, and its query or body. */
const TABLE: Record<keyof typeof rangeCalls, [number[], (club) => Promise<any>, object?]> = {
  getTimetable: [OWN_CLUB.member, nothing],
  saveTimetable: [OWN_CLUB.admin, nothing, { hours: [], closedDates: [MONDAY] }],
  listBookings: [OWN_CLUB.member, nothing, { when: "past" }],
  bookLane: [
    OWN_CLUB.member,
    nothing,
    { id: randomUUID(), lane: 1, date: MONDAY, time: "18:00", minutes: 60, gunId: null, weeks: 1 },
  ],
  cancelBooking: [[200, 403, 200, 404, 403], booking, { following: false }],
  getDayBoard: [OWN_CLUB.member, nothing, { date: MONDAY }],
  listGuns: [OWN_CLUB.coach, nothing],
  listBookableGuns: [OWN_CLUB.member, nothing],
  getGun: [THIS_CLUB.coach, gun],
  saveGun: [THIS_CLUB.admin, gun],
  listMaintenance: [THIS_CLUB.coach, gun],
  logMaintenance: [THIS_CLUB.coach, gun, { id: randomUUID(), date: "2020-01-02", work: "Cleaned" }],
  deleteMaintenance: [
    THIS_CLUB.coach,
    async (club) => logMaintenance(club.coach.api, await gun(club)),
  ],
  listFees: [OWN_CLUB.member, nothing],
  listClubFees: [OWN_CLUB.admin, nothing],
  getFeeInstructions: [OWN_CLUB.member, nothing],
  saveFeeInstructions: [OWN_CLUB.admin, nothing, { text: "Cash" }],
  getFee: [[200, 404, 200, 404, 403], fee],
  chargeMembers: [[403, 403, 200, 409, 403], charge],
  saveFee: [[403, 403, 200, 409, 403], fee],
  deleteFee: [THIS_CLUB.admin, fee],
  reportFeePaid: [[200, 404, 404, 404, 403], fee],
  markFee: [THIS_CLUB.admin, fee, { paid: true }],
  listCompetitions: [OWN_CLUB.member, nothing],
  getCompetition: [THIS_CLUB.member, draft],
  saveCompetition: [THIS_CLUB.admin, draft],
  deleteCompetition: [THIS_CLUB.admin, draft],
  listCandidates: [THIS_CLUB.admin, draft],
  registerEntrant: [THIS_CLUB.admin, draft, { registered: true }],
  seedCompetition: [THIS_CLUB.admin, draft],
  unseedCompetition: [THIS_CLUB.admin, seeded],
  listEntries: [THIS_CLUB.member, seeded, { order: "rank" }],
  saveEntryTotal: [THIS_CLUB.coach, seeded, { total: 6000 }],
  closeCompetition: [THIS_CLUB.admin, seeded],
};

test.each(Object.keys(rangeCalls))("who may call %s", async (name) => {
  const [expected, prepare, input] = TABLE[name];
  const statuses = await accessTable(async (club) => {
    const params = await prepare(club);
    return ({ api }) => api[name]({ params, query: input ?? {}, body: input ?? params });
  });
  expect(statuses).toEqual(expected);
});

test("another club's lists hold nothing of this club", async () => {
  const club = await startClub();
  for (const add of [gun, fee, booking, draft]) await add(club);
  const { api } = club.outsider;
  for (const list of [api.listGuns, api.listBookableGuns, api.listClubFees, api.listCompetitions])
    expect((await list({ query: {} })).items).toEqual([]);
  expect((await api.getDayBoard({ query: { date: MONDAY } })).bookings).toEqual([]);
});
