import { randomUUID } from "node:crypto";
import { startClub } from "../../testing/drivers/accessTable";
import { startBackend } from "../../testing/drivers/testBackend";

const INPUT = { name: "<b>O'Neil</b>", lanes: 8, timezone: "Europe/Berlin" };
const refused = (code: string, status = 409) => ({ failure: { code, status } });
const rolesIn = async (user) =>
  (await user.api.listMembers({ query: {} })).items.map(({ name, role }) => `${name} ${role}`);

test("a founder owns the club, and others join by its code as they type it", async () => {
  const backend = await startBackend();
  const [founder, joiner] = [await backend.addUser("Zed"), await backend.addUser("amy")];
  const club = await founder.api.createClub({ body: INPUT });
  expect(club).toMatchObject({ ...INPUT, ownerId: founder.id, planStatus: "none" });

  const code = ` ${club.inviteCode!.slice(0, 4)}-${club.inviteCode!.slice(4)}`.toLowerCase();
  expect(await joiner.api.joinClub({ body: { code } })).toMatchObject({ inviteCode: null });
  await joiner.api.joinClub({ body: { code } });
  expect(await rolesIn(joiner)).toEqual(["amy athlete", "Zed admin"]);
  expect(await joiner.api.getProfile()).toMatchObject({ clubId: club.id, role: "athlete" });
});

test("a user is in one club at a time, and a refused club is not created", async () => {
  const { backend, athlete, outsider } = await startClub();
  const code = (await outsider.api.getClub()).inviteCode!;
  for (const call of [
    () => athlete.api.joinClub({ body: { code } }),
    () => athlete.api.createClub({ body: INPUT }),
  ])
    await expect(call()).rejects.toMatchObject(refused("alreadyInClub"));
  expect(await backend.db.selectFrom("clubs").select("id").execute()).toHaveLength(2);
});

test("a renewed invite code replaces the old one", async () => {
  const { admin, leaver } = await startClub();
  const old = (await admin.api.getClub()).inviteCode!;
  const code = (await admin.api.renewInviteCode()).inviteCode!;
  await expect(leaver.api.joinClub({ body: { code: old } })).rejects.toMatchObject(
    refused("unknownInvite", 404),
  );
  await leaver.api.joinClub({ body: { code } });
  expect(await rolesIn(admin)).toContain("Leaver athlete");
});

test.each([
  { lanes: 0 },
  { lanes: 201 },
  { name: " " },
  { timezone: "Mars/Base" },
  { timezone: "+02:00" },
])("a club with %j is refused", async (fault) => {
  const backend = await startBackend();
  const { headers } = await backend.addUser();
  const payload = { ...INPUT, ...fault };
  const reply = await backend.server.inject({ method: "POST", url: "/clubs", headers, payload });
  expect(reply.statusCode).toBe(400);
});

test("the last admin can neither leave nor step down, and ownership passes on", async () => {
  const { backend, admin, coach } = await startClub();
  const stepDown = () => admin.api.setMemberRole({ params: admin, body: { role: "coach" } });
  await expect(admin.api.leaveClub()).rejects.toMatchObject(refused("lastAdmin"));
  await expect(stepDown()).rejects.toMatchObject(refused("lastAdmin"));

  await admin.api.setMemberRole({ params: coach, body: { role: "admin" } });
  await expect(coach.api.removeMember({ params: admin })).rejects.toMatchObject(
    refused("ownerStays"),
  );
  await admin.api.leaveClub();
  expect(await coach.api.getClub()).toMatchObject({ ownerId: coach.id });
  const past = backend.db.selectFrom("memberships").selectAll().where("userId", "=", admin.id);
  expect(await past.execute()).toMatchObject([{ leftAt: expect.any(Number) }]);
});

test("of two admins who leave at once, one stays", async () => {
  const { admin, coach, athlete } = await startClub();
  await admin.api.setMemberRole({ params: coach, body: { role: "admin" } });
  await Promise.allSettled([admin.api.leaveClub(), coach.api.leaveClub()]);
  expect((await rolesIn(athlete)).filter((line) => line.endsWith("admin"))).toHaveLength(1);
});

test("the only member may leave, which closes the club", async () => {
  const { outsider, leaver } = await startClub();
  const code = (await outsider.api.getClub()).inviteCode!;
  await outsider.api.leaveClub();
  await expect(leaver.api.joinClub({ body: { code } })).rejects.toMatchObject(
    refused("unknownInvite", 404),
  );
});

test("a booked lane cannot be taken away until its member leaves, which cancels the booking", async () => {
  const { backend, clubId, admin, athlete } = await startClub();
  const start = backend.now() + 3_600_000;
  await backend.db
    .insertInto("bookings")
    .values({
      id: randomUUID(),
      clubId,
      userId: athlete.id,
      lane: 9,
      start,
      end: start + 3_600_000,
      status: "booked",
    })
    .execute();
  await expect(admin.api.saveClub({ body: INPUT })).rejects.toMatchObject(refused("lanesInUse"));
  await admin.api.removeMember({ params: athlete });
  expect(await admin.api.saveClub({ body: INPUT })).toMatchObject(INPUT);
});

test.each([
  [" america / new york", "America/New_York"],
  ["Asia/Kolkata", "Asia/Kolkata"],
])("the time zone %j is kept as %s", async (timezone, kept) => {
  const { admin } = await startClub();
  expect((await admin.api.saveClub({ body: { ...INPUT, timezone } })).timezone).toBe(kept);
});

test("a removed member comes back only with a new code, while the old one admits others", async () => {
  const { admin, athlete, leaver } = await startClub();
  const body = { code: (await admin.api.getClub()).inviteCode! };
  await admin.api.removeMember({ params: athlete });
  await expect(athlete.api.joinClub({ body })).rejects.toMatchObject(refused("removedFromClub"));
  await leaver.api.joinClub({ body });
  await athlete.api.joinClub({ body: { code: (await admin.api.renewInviteCode()).inviteCode! } });
  expect(await rolesIn(admin)).toEqual([
    "Admin admin",
    "Athlete athlete",
    "Coach coach",
    "Leaver athlete",
  ]);
});
