import { randomUUID } from "node:crypto";
import { clubCalls } from "../../src/validation/contract/clubs";
import { accessTable } from "../../testing/drivers/accessTable";
import { storeSession } from "../../testing/builders/storeSession";

const body = { name: "Club", lanes: 4, timezone: "UTC" };
const MEMBERS = [200, 200, 200, 200, 403];
const ADMINS = [403, 403, 200, 200, 403];
const OWN_ADMINS = [403, 403, 200, 404, 403];
const OWN_COACHES = [403, 200, 200, 404, 403];

// Athlete, coach, admin, another club's admin, someone who has left.
// A call without an id reaches the caller's own club, so it answers the other admin too.
const TABLE = {
  createClub: [[409, 409, 409, 409, 200], () => ({ body })],
  joinClub: [[200, 200, 200, 409, 200], ({ code }) => ({ body: { code } })],
  leaveClub: [[200, 200, 409, 200, 200], () => undefined],
  getClub: [MEMBERS, () => undefined],
  saveClub: [ADMINS, () => ({ body })],
  renewInviteCode: [ADMINS, () => undefined],
  startTrial: [ADMINS, () => undefined],
  listMembers: [MEMBERS, () => ({ query: {} })],
  setMemberRole: [OWN_ADMINS, ({ athlete }) => ({ params: athlete, body: { role: "coach" } })],
  removeMember: [OWN_ADMINS, ({ athlete }) => ({ params: athlete })],
  listClubStandings: [MEMBERS, () => ({ query: { discipline: "rifle", decimal: true } })],
  listToday: [[403, 200, 200, 200, 403], () => ({ query: { timezone: "UTC" } })],
  getAthlete: [OWN_COACHES, ({ athlete }) => ({ params: athlete })],
  listAthleteSessions: [OWN_COACHES, ({ athlete }) => ({ params: athlete, query: {} })],
  reviewSession: [OWN_COACHES, ({ session }) => ({ params: session })],
  saveVerdict: [
    OWN_COACHES,
    ({ session }) => ({ body: { id: randomUUID(), sessionId: session.id, text: "Good" } }),
  ],
  withdrawVerdict: [[403, 200, 404, 404, 403], ({ verdict }) => ({ params: verdict })],
} as const;

test.each(Object.keys(clubCalls))("who may call %s", async (name) => {
  const [statuses, inputFor] = TABLE[name];
  const table = await accessTable(async ({ backend, athlete, coach, admin }) => {
    const session = await storeSession(backend, athlete);
    const verdict = await coach.api.saveVerdict({
      body: { id: randomUUID(), sessionId: session.id, text: "Good" },
    });
    const code = (await admin.api.getClub()).inviteCode;
    return (caller) => caller.api[name](inputFor({ athlete, session, verdict, code }));
  });
  expect(table).toEqual(statuses);
});
