import { startClub } from "../../testing/drivers/accessTable";
import { buildSession } from "../../testing/builders/sessionBuilders";

const freshCode = async (backend, { api, email }) => {
  await api.requestCode({ body: { email } });
  return backend.codes.get(email);
};

test("deleting an account leaves no row that names it, and the club goes on", async () => {
  const { backend, athlete, admin, clubId } = await startClub();
  const record = buildSession([9.5], { userId: athlete.id });
  await athlete.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  await athlete.api.pullChanges({ query: {} });
  await athlete.api.deleteAccount({ body: { code: await freshCode(backend, athlete) } });

  let everything = "";
  for (const { name } of await backend.db.introspection.getTables())
    everything += JSON.stringify(
      await backend.db
        .selectFrom(name as any)
        .selectAll()
        .execute(),
    );
  expect(everything).toContain(admin.email);
  for (const trace of [athlete.id, athlete.email, athlete.name, record.id])
    expect(everything).not.toContain(trace);
  await expect(athlete.api.getProfile()).rejects.toThrow("signedOut");
  expect((await admin.api.getProfile()).clubId).toBe(clubId);
});

test("another user's code deletes nothing", async () => {
  const { backend, athlete, coach } = await startClub();
  const code = await freshCode(backend, coach);
  await expect(athlete.api.deleteAccount({ body: { code } })).rejects.toThrow("wrongCode");
  expect((await athlete.api.getProfile()).id).toBe(athlete.id);
});

test("a club's only admin must hand over first", async () => {
  const { backend, admin, clubId } = await startClub();
  const code = await freshCode(backend, admin);
  await expect(admin.api.deleteAccount({ body: { code } })).rejects.toMatchObject({
    failure: { status: 409 },
  });
  expect(await admin.api.getProfile()).toMatchObject({ clubId, role: "admin" });
});
