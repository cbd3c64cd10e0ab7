import { randomUUID } from "node:crypto";
import { bookLane, logMaintenance, saveGun } from "../../testing/builders/rangeBuilders";
import { startClub } from "../../testing/drivers/accessTable";
import { allowanceOf } from "./allowance";
import { CLUB_BYTES, SHARE_BYTES } from "./clubQuota";

const leaveRoom = (backend, limit, holder, bytes) =>
  allowanceOf(backend, limit, holder).spend(limit.most - bytes);

test("booking and cancelling without end uses up one member's share, for 30 days", async () => {
  const { backend, athlete, coach } = await startClub();
  await leaveRoom(backend, SHARE_BYTES, athlete.id, 100_000);
  const [first] = (await bookLane(athlete.api, { weeks: 52 })).bookings;
  await athlete.api.cancelBooking({ params: first, body: { following: true } });
  await expect(bookLane(athlete.api, { weeks: 52 })).rejects.toThrow("clubShareUsed");
  expect((await bookLane(coach.api, { lane: 9, weeks: 52 })).bookings).toHaveLength(52);
  backend.clock.offset += 30 * 86_400_000;
  expect((await bookLane(athlete.api, { weeks: 52 })).bookings).toHaveLength(52);
});

test("a charge that is sent again counts only the fees that it adds", async () => {
  const { backend, admin, athlete, coach } = await startClub();
  await leaveRoom(backend, SHARE_BYTES, admin.id, 10_000);
  const charge = async (amountCents) => {
    const fees = [admin, athlete, coach].map(({ id }) => ({ id: randomUUID(), userId: id }));
    const body = { fees, amountCents, dueDate: "2060-03-01" };
    return (await admin.api.chargeMembers({ body })).added;
  };
  for (const added of [3, 0, 0]) expect(await charge(500)).toBe(added);
  expect(await charge(600)).toBe(3);
  await expect(charge(700)).rejects.toThrow("clubShareUsed");
});

test("founding another club brings no new share", async () => {
  const { backend, athlete } = await startClub();
  await leaveRoom(backend, SHARE_BYTES, athlete.id, 60_000);
  const moveOn = async () => {
    await athlete.api.leaveClub();
    await athlete.api.createClub({ body: { name: "Next", lanes: 4, timezone: "UTC" } });
  };
  await moveOn();
  await expect(moveOn()).rejects.toThrow("clubShareUsed");
});

test("calls made at once cannot overfill a club, and their text counts", async () => {
  const { backend, admin, clubId } = await startClub();
  const gun = await saveGun(admin.api);
  await leaveRoom(backend, CLUB_BYTES, clubId, 20_000);
  const log = () => logMaintenance(admin.api, gun, { work: "ö".repeat(4000) });
  await Promise.allSettled(Array.from({ length: 8 }, log));
  expect((await admin.api.listMaintenance({ params: gun, query: {} })).items).toHaveLength(2);
  await expect(log()).rejects.toThrow("clubFull");
});

test("a refused call costs nothing, and a full club's members can still cancel and leave", async () => {
  const { backend, athlete, clubId } = await startClub();
  await leaveRoom(backend, CLUB_BYTES, clubId, 1500);
  await leaveRoom(backend, SHARE_BYTES, athlete.id, 2500);
  await expect(bookLane(athlete.api, { lane: 99 })).rejects.toThrow("noSuchLane");
  const [booking] = (await bookLane(athlete.api)).bookings;
  await expect(bookLane(athlete.api, { lane: 9 })).rejects.toThrow("clubFull");
  await athlete.api.cancelBooking({ params: booking, body: { following: false } });
  await athlete.api.leaveClub();
});
