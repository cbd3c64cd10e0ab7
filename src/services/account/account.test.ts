import { buildSession } from "../../../testing/builders/sessionBuilders";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { signInAt, startRunning } from "../../../testing/drivers/accountSteps";
import { SERVER_URL, startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";

/** A signed-in phone with one session that waits for upload, and one that is running. */
const start = async () => {
  const backend = await startBackend();
  const user = await backend.addUser();
  const phone = createPhone(backend);
  const services = await phone.signIn(user.email);
  const { account } = services;
  const workspace = services.workspace()!;
  const session = buildSession([9.5], { userId: user.id });
  workspace.sessions.save(session);
  startRunning(workspace, 10.1);

  const signIn = (email = user.email, url = SERVER_URL) => signInAt(services, backend, email, url);
  const expectNothingLost = async () => {
    const { sync, sessions, logbook } = await signIn();
    await sync.run();
    expect([sync.state().error, account.state.get().expired]).toEqual([undefined, false]);
    expect([sessions.all(), sessions.unsynced()]).toEqual([[session], []]);
    expect(logbook.running()?.session.shots).toHaveLength(1);
    const stored = await backend.db.selectFrom("sessions").select(["id", "userId"]).execute();
    expect(stored).toEqual([{ id: session.id, userId: user.id }]);
  };
  return { backend, phone, account, workspace, signIn, expectNothingLost };
};

test("a profile that arrives late does not replace a newer one", async () => {
  const { backend, phone, account, workspace } = await start();
  phone.network.beforeReply = async () => {
    phone.network.beforeReply = undefined;
    await backend.addClub({ [workspace.userId]: "admin" });
    await account.refreshProfile();
  };
  await account.refreshProfile();
  expect(account.state.get().profile!.role).toBe("admin");
});

test.each(["PUT /sessions", "GET /changes", "GET /me"])(
  "another account that signs in during %s gets nothing, and the first loses nothing",
  async (interrupted) => {
    const { backend, phone, account, workspace, signIn, expectNothingLost } = await start();
    const other = await backend.addUser();
    phone.network.beforeReply = async (call) => {
      if (!call.startsWith(interrupted)) return;
      phone.network.beforeReply = undefined;
      await account.signOut();
      await signIn(other.email);
    };
    await workspace.sync.run();
    await workspace.sync.run();
    expect(account.state.get()).toMatchObject({ profile: { id: other.id }, expired: false });

    const theirs = await signIn(other.email);
    await theirs.sync.run();
    expect([theirs.sessions.rows(), theirs.logbook.running()]).toEqual([[], undefined]);
    await expectNothingLost();
  },
);

test("another server address gets no session, and the first finds them all again", async () => {
  const { backend, workspace, signIn, expectNothingLost } = await start();
  const elsewhere = await signIn(undefined, "http://elsewhere.test");
  await Promise.all([elsewhere.sync.run(), workspace.sync.run()]);
  expect(elsewhere.sessions.rows()).toEqual([]);
  expect(await backend.db.selectFrom("sessions").selectAll().execute()).toEqual([]);
  await expectNothingLost();
});

test.each([
  ["is damaged", async () => '{"tok'],
  ["cannot be decrypted", () => Promise.reject(new Error("Could not decrypt"))],
])("a token that %s asks for sign-in, and lets the user sign out", async (_, broken) => {
  const { phone, account, workspace, expectNothingLost } = await start();
  const reading = jest.spyOn(phone.platform.vault, "get").mockImplementation(broken);
  await workspace.sync.run();
  expect(account.state.get().expired).toBe(true);
  await account.signOut();
  reading.mockRestore();
  await expectNothingLost();
});

test("a keychain that was only locked needs no new sign-in", async () => {
  const { phone, account, workspace } = await start();
  const reading = jest.spyOn(phone.platform.vault, "get").mockRejectedValue(new Error("Locked"));
  await workspace.sync.run();
  reading.mockRestore();
  await workspace.sync.run();
  expect([account.state.get().expired, workspace.sessions.unsynced()]).toEqual([false, []]);
});

test("damaged settings fall back to their defaults, and cost no shot", async () => {
  const { phone, account, workspace, expectNothingLost } = await start();
  phone.disks.get("device")!.set("account", '{"profile":{"id');
  for (const key of ["preferences", "sync"]) phone.disks.get(workspace.name)!.set(key, "[]");
  expect(account.state.get().profile).toBeNull();
  expect(workspace.preferences.get().entryMode).toBe("keypad");
  await expectNothingLost();
});

test("blocked storage is named as the reason why the app cannot start", async () => {
  const phone = createPhone(await startBackend());
  const get = () => {
    throw new Error("Access is denied for this document");
  };
  phone.platform.openDisk = () => ({ ...memoryDisk(), get });
  expect(phone.launch).toThrow("writeFailed");
});

test("each user gets their own language, whoever had the phone before", async () => {
  const { backend, account, signIn } = await start();
  const german = await backend.addUser();
  await german.api.saveProfile({ body: { language: "de" } });
  expect(account.state.get().language).toBe("en");
  await account.signOut();
  expect(account.state.get().language).toBeNull();
  await signIn(german.email);
  expect(account.state.get().language).toBe("de");
});
