import { randomUUID } from "node:crypto";
import { startClub } from "../../testing/drivers/accessTable";
import { logMaintenance, MONDAY, refusalOf, saveGun } from "../../testing/builders/rangeBuilders";

test("retired guns come last, and athletes see only what they can book, without serials", async () => {
  const { admin, coach, athlete } = await startClub();
  await saveGun(admin.api, { label: "A", status: "retired" });
  await saveGun(admin.api, { label: "B", status: "service" });
  const { id } = await saveGun(admin.api, { label: "C" });
  expect((await coach.api.listGuns({ query: {} })).items.map(({ label }) => label)).toEqual([
    "B",
    "C",
    "A",
  ]);
  expect((await athlete.api.listBookableGuns({ query: {} })).items).toEqual([
    { id, label: "C", kind: "rifle" },
  ]);
});

test("another club's admin cannot overwrite a gun by its id", async () => {
  const { admin, outsider } = await startClub();
  const gun = await saveGun(admin.api);
  await expect(saveGun(outsider.api, { id: gun.id, label: "Mine" })).rejects.toThrow("notFound");
  expect(await admin.api.getGun({ params: gun })).toEqual(gun);
});

test("the maintenance log is newest first, takes a retry once, and outlives its author", async () => {
  const { backend, admin, coach } = await startClub();
  const params = await saveGun(admin.api);
  const seal = { id: randomUUID(), date: "2020-01-02", work: "New seal" };
  await coach.api.logMaintenance({ params, body: seal });
  await coach.api.logMaintenance({ params, body: seal });
  await admin.api.logMaintenance({
    params,
    body: { id: randomUUID(), date: "2020-01-05", work: "Cleaned" },
  });
  await backend.db.deleteFrom("users").where("id", "=", coach.id).execute();
  expect((await admin.api.listMaintenance({ params, query: {} })).items).toMatchObject([
    { work: "Cleaned", gunId: params.id, byUserId: admin.id, byName: "Admin" },
    { ...seal, byUserId: null, byName: null },
  ]);
});

test("maintenance cannot be dated after the club's day", async () => {
  const { backend, admin } = await startClub();
  const gun = await saveGun(admin.api);
  backend.clock.set(Date.parse("2060-02-29T23:30Z"));
  await logMaintenance(admin.api, gun, { date: MONDAY });
  for (const date of ["2060-03-02", "2072-01-01"])
    expect(await refusalOf(logMaintenance(admin.api, gun, { date }))).toMatchObject({
      code: "futureDate",
    });
});

test("a coach removes their own maintenance entries, and an admin anyone's", async () => {
  const { admin, coach } = await startClub();
  const gun = await saveGun(admin.api);
  const admins = await logMaintenance(admin.api, gun);
  expect(await refusalOf(coach.api.deleteMaintenance({ params: admins }))).toMatchObject({
    code: "forbidden",
  });
  for (const { api } of [coach, admin])
    await api.deleteMaintenance({ params: await logMaintenance(coach.api, gun) });
  expect((await coach.api.listMaintenance({ params: gun, query: {} })).items).toMatchObject([
    { id: admins.entryId },
  ]);
});

test("a serial number is taken once, however it is typed, but a stored pair can be edited", async () => {
  const { backend, admin, outsider } = await startClub();
  await saveGun(admin.api, { serial: "KBA1234" });
  await saveGun(outsider.api, { serial: "KBA1234" });
  const other = await saveGun(admin.api, { label: "Walther 2" });
  for (const gun of [{}, other])
    expect(await refusalOf(saveGun(admin.api, { ...gun, serial: "kba 1234" }))).toMatchObject({
      code: "serialTaken",
      details: { label: "Walther 1" },
    });
  await backend.db.updateTable("guns").set({ serial: "KBA1234" }).execute();
  const edited = { ...other, serial: "KBA1234", status: "retired" };
  expect(await saveGun(admin.api, edited)).toEqual(edited);
});

test("a coach who has left cannot rewrite their entry through a gun of their new club", async () => {
  const { admin, coach } = await startClub();
  const gun = await saveGun(admin.api);
  const { entryId: id } = await logMaintenance(coach.api, gun);
  await coach.api.leaveClub();
  await coach.api.createClub({ body: { name: "Next", lanes: 4, timezone: "UTC" } });
  const rewrite = logMaintenance(coach.api, await saveGun(coach.api), { id, work: "Nothing" });
  await expect(rewrite).rejects.toThrow("notFound");
  await expect(logMaintenance(admin.api, gun, { id, work: "Mine" })).rejects.toThrow("notFound");
  expect((await admin.api.listMaintenance({ params: gun, query: {} })).items).toMatchObject([
    { work: "New seal" },
  ]);
});
