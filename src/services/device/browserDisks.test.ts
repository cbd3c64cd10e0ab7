import "fake-indexeddb/auto";
import { BroadcastChannel } from "node:worker_threads";
import { IDBFactory, IDBObjectStore } from "fake-indexeddb";
import { openDB } from "idb";
import { DATABASE, TABLE } from "./browserDatabase";
import { openBrowserDisks } from "./browserDisks";

let local: Map<string, string>;

beforeEach(() => {
  local = new Map();
  const channels: BroadcastChannel[] = [];
  Object.assign(globalThis, {
    indexedDB: new IDBFactory(),
    BroadcastChannel: function (name: string) {
      channels.push(new BroadcastChannel(name));
      return channels.at(-1);
    },
    localStorage: {
      get length() {
        return local.size;
      },
      key: (index) => [...local.keys()][index],
      getItem: (key) => local.get(key) ?? null,
      setItem: (key, text) => local.set(key, text),
      removeItem: (key) => local.delete(key),
    },
  });
  closeChannels = () => channels.forEach((channel) => channel.close());
});
let closeChannels: () => void;
afterEach(() => {
  closeChannels();
  jest.restoreAllMocks();
});

const openTab = async (name = "device") => {
  const disks = openBrowserDisks();
  await disks.load();
  const disk = disks.openDisk(name);
  const lost: string[] = [];
  disks.onLostWrite((error: any) => lost.push(error.reason));
  const held = () => Object.fromEntries(disk.keys().map((key) => [key, disk.get(key)]));
  // From a later task, so that it does not take the failure away from the user.
  const settled = () =>
    Promise.resolve()
      .then(disk.durable)
      .catch(() => {});
  return { disks, disk, lost, held, settled };
};

const failNextWrite = () =>
  jest.spyOn(IDBObjectStore.prototype, "put").mockImplementationOnce(function (this: any) {
    this.transaction.abort();
  } as any);

test("a write reads back at once, and reaches other tabs and the next launch", async () => {
  const [a, b] = [await openTab(), await openTab()];
  const heard = new Promise((resolve) => b.disk.onOutsideChange!(resolve));
  a.disk.set("kept", "1");
  a.disk.set("gone", "2");
  a.disk.remove("gone");
  expect(a.held()).toEqual({ kept: "1" });
  expect(await heard).toBe("kept");
  expect([b.held(), (await openTab()).held()]).toEqual([{ kept: "1" }, { kept: "1" }]);
});

test("of two tabs that write one key at once, the second is told, and takes the first's", async () => {
  const [a, b] = [await openTab(), await openTab()];
  a.disk.set("running", "a");
  b.disk.set("running", "b");
  b.disk.set("with it", "b");
  await Promise.all([a.settled(), b.settled()]);
  expect([a.lost, b.lost]).toEqual([[], ["otherTab"]]);
  expect([b.held(), (await openTab()).held()]).toEqual([{ running: "a" }, { running: "a" }]);
});

test("a failed write is reported and taken back, with what was written after it", async () => {
  const { disk, lost, held, settled } = await openTab();
  failNextWrite();
  disk.set("shot 1", "9");
  await Promise.resolve();
  disk.set("shot 2", "8");
  await settled();
  expect([held(), lost]).toEqual([{}, ["writeFailed", "writeFailed"]]);
  disk.set("shot 1", "7");
  await disk.durable!();
  expect((await openTab()).held()).toEqual({ "shot 1": "7" });
});

test("a failed write that its writer waits for takes no shot with it", async () => {
  const { disk, lost, held, settled } = await openTab();
  failNextWrite();
  disk.set("page", "of a pull");
  const outcome = disk.durable!().catch((error) => error.reason);
  await Promise.resolve();
  disk.set("shot", "9");
  await settled();
  expect([await outcome, held(), lost]).toEqual(["writeFailed", { shot: "9" }, []]);
});

test("a closing page leaves its last writes to the next launch", async () => {
  const { disks, disk, settled } = await openTab();
  disk.set("shot", "9");
  disks.leave();
  failNextWrite();
  await settled();
  expect([(await openTab()).held(), local.size]).toEqual([{ shot: "9" }, 0]);
});

test("localStorage is emptied only once it is moved, and never replaces a newer value", async () => {
  local.set("device/account", "old");
  failNextWrite();
  await expect(openTab()).rejects.toThrow("writeFailed");
  const { disk, held } = await openTab();
  expect([held(), local.size]).toEqual([{ account: "old" }, 0]);
  disk.set("account", "new");
  await disk.durable!();
  local.set("device/account", "old");
  expect((await openTab()).held()).toEqual({ account: "new" });
});

test("a running session that has ended does not come back from localStorage, but a new session does", async () => {
  const name = `${"0".repeat(36)}@server`;
  const leave = (values: object) =>
    Object.entries(values).forEach(([key, text]) => local.set(`${name}/${key}`, text));
  leave({ format: "1", running: "old" });
  const { disk } = await openTab(name);
  disk.remove("running");
  await disk.durable!();
  leave({ format: "1", running: "old", "session/a": "new" });
  expect((await openTab(name)).held()).toEqual({ format: "1", "session/a": "new" });
});

test("stores are listed, and one is wiped", async () => {
  const { disks, disk } = await openTab();
  for (const name of ["device", "a@b", "c@d"]) disks.openDisk(name).set("session/1", "x");
  await disk.durable!();
  disks.wipeDisk("a@b");
  expect(disks.diskNames()).toEqual(["device", "c@d"]);
  await disk.durable!();
  expect((await openTab("a@b")).held()).toEqual({});
});

test("once the site's data is cleared, a write of what memory holds is not taken as stored", async () => {
  const { disk } = await openTab();
  const store = () => (disk.set("session", "1"), disk.durable!());
  await store();
  await (await openDB(DATABASE)).clear(TABLE);
  await expect(store()).rejects.toThrow("otherTab");
  await store();
  expect((await openTab()).held()).toEqual({ session: "1" });
});
