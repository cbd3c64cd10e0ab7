import { randomUUID } from "node:crypto";
import { setImmediate as nextTask } from "node:timers/promises";
import { type AxiosAdapter, AxiosError } from "axios";
import { loadSessions } from "../../../backend/sessions/loadSessions";
import { seededRandom, shotInput } from "../../../testing/builders/sessionBuilders";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { backUpRecords } from "../../../testing/drivers/recordsBackup";
import { createTransport, type Fault } from "../../../testing/fakes/standIn";
import { SERVER_URL, startBackend, type TestBackend } from "../../../testing/drivers/testBackend";
import type { Session } from "../../validation/records/session";
import { createApi } from "../api/api";
import { openWorkspace } from "../workspace";

const SCHEDULES = 1000;
const STEPS = 22;
const YEAR = 365 * 86_400_000;
const PLAN = { discipline: "rifle", type: "training", plannedShots: 10, decimal: true } as const;
const FAULTS: Fault[] = [
  "offline",
  "timeout",
  "lostReply",
  { status: 401, code: "signedOut" },
  { status: 500 },
];

const byId = (sessions: readonly Session[]) =>
  [...sessions].sort((a, b) => a.id.localeCompare(b.id));

/** Two phones whose calls wait until the schedule moves them on, one leg at a time. */
const playSchedule = async (backend: TestBackend, seed: number, happened: Set<string>) => {
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)];
  const take = <T>(items: T[]) => items.splice(Math.floor(random() * items.length), 1)[0];
  const user = await backend.addUser();
  const { transport, network } = createTransport(backend.server);
  let time = Date.UTC(2026, 0);
  let calm = false;
  const legs: (() => Promise<unknown> | void)[] = [];

  const scheduled: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      legs.push(async () => {
        const fault = calm || random() < 0.75 ? undefined : pick(FAULTS);
        const send = (withFault?: Fault) => {
          network.fault = withFault;
          backend.clock.set(time);
          return transport(config);
        };
        if (fault) happened.add(JSON.stringify(fault));
        // A call that timed out may still reach the server, after later ones.
        if (fault === "timeout") legs.push(() => send().catch(() => {}));
        const reply = send(fault);
        await reply.catch(() => {});
        legs.push(() => void reply.then(resolve, reject));
      });
    });

  const createDevice = (clockError: number) => {
    const disk = memoryDisk();
    const launch = () => {
      const life = { writesLeft: Infinity };
      const spend = () => {
        if (life.writesLeft-- <= 0) throw new Error("Killed");
      };
      const api = createApi({
        serverUrl: SERVER_URL,
        token: async () => user.token,
        onSignedOut: () => {},
        transport: (config) =>
          life.writesLeft > 0 ? scheduled(config) : Promise.reject(new AxiosError("Killed")),
      });
      const account = { serverUrl: () => SERVER_URL, apiFor: () => api, refreshProfile: () => {} };
      const workspace = openWorkspace(account as any, user.id, {
        now: () => time + clockError,
        newId: randomUUID,
        openDisk: () => ({
          ...disk,
          set: (key, value) => (spend(), disk.set(key, value)),
          remove: (key) => (spend(), disk.remove(key)),
        }),
      } as any);
      return { life, ...workspace };
    };
    const device = { app: launch(), launch };
    return device;
  };
  const devices = [createDevice(0), createDevice(pick([0, 0, 0, -30 * YEAR, 70 * YEAR]))];
  type App = (typeof devices)[0]["app"];

  // The model: each version that reached a disk, the versions that it replaced, and the deletions.
  const versions = new Map<string, { editedAt: number; session: Session }[]>();
  const replaced = new Set<string>();
  const deleted = new Set<string>();
  const watching = (app: App, id: string, change: () => void) => {
    const before = app.sessions.get(id);
    try {
      change();
    } catch (error) {
      if (app.life.writesLeft >= 0) throw error;
    }
    const session = app.sessions.get(id);
    if (JSON.stringify(session) === JSON.stringify(before)) return;
    if (!session) return void deleted.add(id);
    if (before) replaced.add(before.note);
    const { editedAt } = app.sessions.row(id)!;
    versions.set(id, [...(versions.get(id) ?? []), { editedAt, session }]);
  };
  let notes = 0;
  const finish = (app: App) => {
    app.logbook.start({ ...PLAN, hand: "right" });
    app.logbook.add([shotInput([random() * 5, random() * 5])]);
    app.logbook.debrief({ note: `note ${notes++}` });
    const id = app.logbook.running()?.session.id;
    if (id) watching(app, id, app.logbook.finish);
  };
  const moveOn = async () => {
    await take(legs)?.();
    await nextTask();
  };
  const settle = async (app: App) => {
    let done = false;
    void app.sync.run().then(() => (done = true));
    while (!done || legs.length > 0) await moveOn();
  };

  // Both phones start with one session in common, so that their edits meet.
  calm = true;
  finish(devices[0].app);
  for (const { app } of devices) await settle(app);
  calm = false;

  let restore: (() => Promise<void>) | undefined;
  const actions: Record<string, (app: App, session?: Session) => unknown> = {
    finish,
    edit: (app, session) =>
      session &&
      watching(app, session.id, () => app.sessions.save({ ...session, note: `note ${notes++}` })),
    delete: (app, session) =>
      session && watching(app, session.id, () => app.sessions.delete(session.id)),
    sync: (app) => void app.sync.run(),
    // At once, or in the middle of whatever it writes next.
    kill: (app) => (app.life.writesLeft = pick([0, 0, 1, 2, 3, 4, 5])),
    network: async () => {
      for (let count = pick([1, 2, 4]); count > 0; count--) await moveOn();
    },
    backup: async () => {
      if (restore) happened.add("restore");
      await restore?.();
      restore = restore ? undefined : await backUpRecords(backend.db, user.id);
    },
  };
  const odds = { finish: 2, edit: 5, delete: 1, sync: 5, kill: 2, network: 10, backup: 1 };
  const bag = Object.entries(odds).flatMap(([name, count]) => Array<string>(count).fill(name));

  for (let step = 0; step < STEPS; step++) {
    time += pick([0, 0, 1000]);
    const device = pick(devices);
    if (device.app.life.writesLeft <= 0) device.app = device.launch();
    await actions[pick(bag)](device.app, pick(device.app.sessions.all()));
    await nextTask();
  }

  calm = true;
  while (legs.length > 0) await moveOn();
  for (const device of devices) {
    device.app.life.writesLeft = 0;
    device.app = device.launch();
  }
  for (const index of [0, 1, 0]) await settle(devices[index].app);

  const { items } = await user.api.listSessions({ query: {} });
  const ids = items.map(({ id }) => id);
  const onServer = byId(await loadSessions(backend.db, ids));
  expect(ids.sort()).toEqual([...versions.keys()].filter((id) => !deleted.has(id)).sort());
  for (const session of onServer) {
    const made = versions.get(session.id)!;
    const last = Math.max(...made.map(({ editedAt }) => editedAt));
    const winners = made.filter(({ editedAt }) => editedAt === last);
    if (winners.length > 1) happened.add("tie");
    expect(winners.map((winner) => winner.session)).toContainEqual(session);
    expect(replaced).not.toContain(session.note);
  }
  for (const { app } of devices) {
    expect(byId(app.sessions.all())).toEqual(onServer);
    expect(app.sessions.unsynced()).toEqual([]);
    expect(versions.has(app.logbook.running()?.session.id ?? "")).toBe(false);
  }
};

test("two phones converge under any schedule, with nothing lost, doubled or brought back", async () => {
  const backend = await startBackend();
  const happened = new Set<string>();
  for (let seed = 0; seed < SCHEDULES; seed++) {
    await playSchedule(backend, seed, happened).catch((error) => {
      error.message = `Schedule ${seed}: ${error.message}`;
      throw error;
    });
  }
  expect(happened).toEqual(
    new Set([...FAULTS.map((fault) => JSON.stringify(fault)), "tie", "restore"]),
  );
}, 600_000);
