import { buildSession } from "../../../testing/builders/sessionBuilders";
import { deleteElsewhere, goSolo, signInAt } from "../../../testing/drivers/accountSteps";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { SOLO_ID } from "../account/solo";
import { openBringing } from "./bringing";
import { openDeletion } from "./deletion";

/** Like MMKV's file, it holds every value that it was given until it is scrubbed. */
const appendingDisk = () => {
  const disk = memoryDisk();
  const file: string[] = [];
  return {
    ...disk,
    file,
    set: (key: string, value: string) => (file.push(value), disk.set(key, value)),
    scrub: () => void file.splice(0),
  };
};

/** A second phone, which holds one synced session. */
const start = async () => {
  const backend = await startBackend();
  const user = await backend.addUser("Kim Private");
  const phone = createPhone(backend);
  const device = appendingDisk();
  phone.disks.set("device", device);
  const services = await phone.signIn(user.email);
  const workspace = services.workspace()!;
  const log = (score) => workspace.sessions.save(buildSession([score], { userId: user.id }));
  log(8);
  await workspace.sync.run();
  const hearOfDeletion = async () => {
    await deleteElsewhere(backend, user);
    await services.workspace()!.sync.run();
    expect(services.workspace()).toBeUndefined();
    return openDeletion(services, user.id);
  };
  const traces = () => {
    const all = JSON.stringify([
      [...phone.disks.values()].map((disk) => [...disk.values]),
      [...phone.secrets],
      device.file,
    ]);
    return [user.id, user.email, user.name].filter((trace) => all.includes(trace));
  };
  return { backend, user, phone, services, workspace, log, hearOfDeletion, traces };
};

test("with nothing unsynced, the account is wiped unasked, at every address that it had", async () => {
  const { backend, user, services, hearOfDeletion, traces } = await start();
  await (await signInAt(services, backend, user.email, "https://moved.example.org")).sync.run();
  expect(await (await hearOfDeletion()).settle()).toBeUndefined();
  expect(traces()).toEqual([]);
  expect(services.account.state.get()).toMatchObject({ profile: null, deleted: "reported" });
});

test("the name that was given without an account goes too, once its logbook was brought", async () => {
  const { backend, user, services, hearOfDeletion, traces } = await start();
  await goSolo(services);
  await services.account.saveProfile({ name: user.name });
  await openBringing(services, await signInAt(services, backend, user.email)).bring();
  expect(await (await hearOfDeletion()).settle()).toBeUndefined();
  expect(traces()).toEqual([]);
});

test.each(["its own store", "a declined offer"])(
  "an unsynced session in %s is asked about, and can be kept without the synced ones",
  async (place) => {
    const { backend, user, services, log, hearOfDeletion, traces } = await start();
    log(9);
    if (place === "a declined offer")
      await (await signInAt(services, backend, user.email, "https://moved.example.org")).sync.run();
    const deletion = await hearOfDeletion();
    expect(await deletion.settle()).toMatchObject({ sessions: 1, goals: 0 });
    await deletion.keep();
    expect(services.workspace()!.sessions.all()).toMatchObject([
      { userId: SOLO_ID, shots: [{ tenths: 90 }] },
    ]);
    expect(traces()).toEqual([]);
  },
);

test.each([
  { status: 401, code: "signedOut" },
  { status: 401 },
  { status: 404, code: "notFound" },
  { status: 410 },
])("%j wipes nothing", async (fault) => {
  const { phone, services, workspace } = await start();
  phone.network.fault = fault;
  await workspace.sync.run();
  expect(services.account.state.get().deleted).toBeNull();
  expect(services.workspace()!.sessions.all()).toHaveLength(1);
});

test("an answer of accountDeleted counts only for a call that bore the phone's own token", async () => {
  const { user, phone, services, workspace } = await start();
  phone.network.fault = { status: 401, code: "accountDeleted" };
  const { account } = services;
  const other = "https://other.example.org";
  await expect(account.requestCode(other, user.email, "en")).rejects.toThrow("accountDeleted");
  await expect(account.apiFor(other, user.id).getProfile()).rejects.toThrow("accountDeleted");
  phone.secrets.clear();
  await workspace.sync.run();
  expect(account.state.get()).toMatchObject({ deleted: null, expired: true });
});
