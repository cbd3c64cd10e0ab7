import { randomUUID } from "node:crypto";
import { setImmediate as nextTask } from "node:timers/promises";
import { type AxiosAdapter, AxiosError } from "axios";
import { loadSessions } from "../../../backend/sessions/loadSessions";
import { seededRandom, shotInput } from "../../../testing/builders/sessionBuilders";
import { memoryDisk } from "../../../testing/fakes/memoryDisk";
import { backUpRecords } from "../../../testing/drivers/recordsBackup";
import { createTransport, type Fault } from "../../../testing/fakes/standIn";
import { SERVER_URL, startBackend, type TestBackend } from "../../../testing/drivers/testBackend";
import type { ShotChange } from "../../rules/shots/shotChanges";
import type { Session } from "../../validation/records/session";
import { createApi } from "../api/api";
import { absorb } from "../bringing/bringing";
import { UPGRADES } from "../store/formats";
import { openWorkspace } from "../workspace";
import { choose } from "./conflicts";

const SCHEDULES = Number(process.env.SCHEDULES ?? 500);
const STEPS = 22;
const format = String(UPGRADES.length + 1);
const YEAR = 365 * 86_400_000;
const PLAN = { discipline: "rifle", type: "training", plannedShots: 60, decimal: true } as const;
const FAULTS: Fault[] = [
  "offline",
  "timeout",
  "lostReply",
  { status: 401, code: "signedOut" },
  { status: 500 },
];

const byId = (sessions: readonly Session[]) =>
  [...sessions].sort((a, b) => a.id.localeCompare(b.id));

/** The feeling, each shot by its id, and each paragraph of the note by its text. */
const valuesOf = (session?: Session): Record<string, string> =>
  session
    ? {
        ...Object.fromEntries(session.note.split("\n\n").map((text) => [text, "written"])),
        feeling: String(session.feeling),
        ...Object.fromEntries(
          session.shots.map(({ id, tenths, position }) => [id, JSON.stringify([tenths, position])]),
        ),
      }
    : {};

/** Two phones whose calls wait until the schedule moves them on, one leg at a time. */
const playSchedule = async (backend: TestBackend, seed: number, happened: Set<string>) => {
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)];
  const take = <T>(items: T[]) => items.splice(Math.floor(random() * items.length), 1)[0];
  let user = await backend.addUser();
  let serverUrl = SERVER_URL;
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
    const disks = new Map<string, ReturnType<typeof memoryDisk>>();
    let signedIn = { user, serverUrl };
    const launch = () => {
      const { user, serverUrl } = signedIn;
      const life = { writesLeft: Infinity };
      const spend = () => {
        if (life.writesLeft-- <= 0) throw new Error("Killed");
      };
      const api = createApi({
        serverUrl,
        token: async () => user.token,
        onSignedOut: () => {},
        transport: (config) =>
          life.writesLeft > 0 ? scheduled(config) : Promise.reject(new AxiosError("Killed")),
      });
      const account = { serverUrl: () => serverUrl, apiFor: () => api, refreshProfile: () => {} };
      const platform: any = {
        now: () => time + clockError,
        newId: randomUUID,
        wipeDisk: (name) => (spend(), disks.delete(name)),
        openDisk: (name) => {
          const disk = disks.get(name) ?? disks.set(name, memoryDisk({ format })).get(name)!;
          return {
            ...disk,
            set: (key, value) => (spend(), disk.set(key, value)),
            remove: (key) => (spend(), disk.remove(key)),
          };
        },
      };
      const workspace = openWorkspace(account as any, user.id, platform);
      const leftBehind = () => [...disks.keys()].filter((name) => name !== workspace.name);
      const bring = () =>
        absorb({ platform, closeWorkspace: () => {} } as any, workspace, leftBehind()).catch(
          (error) => {
            if (life.writesLeft >= 0) throw error;
          },
        );
      return { life, disk: disks.get(workspace.name), leftBehind, bring, ...workspace };
    };
    const signInAgain = () => {
      device.app.life.writesLeft = 0;
      signedIn = { user, serverUrl };
      device.app = launch();
    };
    const wipe = () => {
      disks.clear();
      signInAgain();
    };
    const device = { app: launch(), launch, signInAgain, wipe };
    return device;
  };
  const devices = [createDevice(0), createDevice(pick([0, 0, 0, -30 * YEAR, 70 * YEAR]))];
  type App = (typeof devices)[0]["app"];

  // The model, for each session: every value that reached a disk, and who edited and deleted it.
  type Write = { editedAt: number; value: unknown };
  type Story = { parts: Map<string, Write[]>; editors: unknown[]; deleters: unknown[] };
  const stories = new Map<string, Story>();
  /** Shots and notes that someone removed while looking at them. */
  const removed = new Set<string>();
  /** Sessions of which a wiped store held edits that the server lacked. */
  const forgotten = new Set<string>();
  const record = (who: unknown, editedAt: number, was?: Session, is?: Session) => {
    const id = (was ?? is)?.id;
    if (!id) return;
    const story = stories.get(id) ?? { parts: new Map(), editors: [], deleters: [] };
    stories.set(id, story);
    if (was) story[is ? "editors" : "deleters"].push(who);
    const [before, after] = [valuesOf(was), valuesOf(is)];
    for (const part of Object.keys({ ...before, ...after })) {
      if (before[part] === after[part]) continue;
      if (!after[part]) removed.add(part);
      story.parts.set(part, [...(story.parts.get(part) ?? []), { editedAt, value: after[part] }]);
    }
  };
  const watching = (app: App, id: string, change: () => void) => {
    const before = app.sessions.get(id);
    try {
      change();
    } catch (error) {
      if (app.life.writesLeft >= 0) throw error;
    }
    record(app.disk, app.sessions.row(id)?.editedAt ?? 0, before, app.sessions.get(id));
  };
  const onServer = async () => {
    const { items } = await user.api.listSessions({ query: {} });
    return byId(
      await loadSessions(
        backend.db,
        items.map(({ id }) => id),
      ),
    );
  };
  let notes = 0;
  const anyShot = () => shotInput([random() * 5, random() * 5]);
  const finish = (app: App) => {
    app.logbook.start({ ...PLAN, hand: "right" });
    app.logbook.add([anyShot(), anyShot()]);
    app.logbook.debrief({ note: `note ${notes++}` });
    const id = app.logbook.running()?.session.id;
    if (id) watching(app, id, app.logbook.finish);
  };
  const edits: ((session: Session) => Partial<Session> | ShotChange)[] = [
    () => ({ note: `note ${notes++}` }),
    () => ({ feeling: pick([1, 2, 3, 4, 5]) }),
    () => ({ list: "shots", index: pick([0, 1]), remove: 1, insert: [anyShot()] }),
    ({ shots }) => ({ list: "shots", index: shots.length, remove: 0, insert: [anyShot()] }),
    () => ({ list: "shots", index: 2, remove: 1, insert: [] }),
  ];
  const edit = (app: App, session: Session) => {
    const change = pick(edits)(session);
    if ("list" in change) app.logbook.change(session.id, change);
    else app.sessions.save({ ...session, ...change });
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

  // A REST client that knows nothing of `edits`, and writes back a copy that it fetched earlier.
  let copy = await user.api.getSession({ params: devices[0].app.sessions.all()[0] });
  const writeCopy = async () => {
    const { id, shots } = copy;
    const version = pick([copy.version, copy.version, undefined]);
    const change = pick([
      { note: `note ${notes++}` },
      { shots: shots.slice(0, 2) },
      { shots: [...shots, { ...shots[0], id: notes++ }] },
      undefined,
    ]);
    const written = change && { ...copy, ...change, version };
    const isNews = JSON.stringify(valuesOf(written)) !== JSON.stringify(valuesOf(copy));
    const editedAt = time + 100;
    try {
      if (!written) await user.api.deleteSession({ params: { id }, query: { editedAt, version } });
      else await user.api.putSession({ params: { id }, body: { editedAt, record: written } });
    } catch (error) {
      return void happened.add(error.message);
    }
    const changes = backend.db
      .selectFrom("changes")
      .select("editedAt")
      .where("userId", "=", user.id);
    const stored = await changes.where("recordId", "=", id).executeTakeFirstOrThrow();
    if (isNews) record({}, stored.editedAt, copy, written);
  };

  let restore: (() => Promise<void>) | undefined;
  const actions: Record<string, (app: App, session?: Session) => unknown> = {
    finish: (app) => app.leftBehind().length === 0 && finish(app),
    edit: (app, session) => session && watching(app, session.id, () => edit(app, session)),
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
    // One phone follows at once, and the other only at the end.
    moveOrWipe: async (app) => {
      const event = pick(["move", "wipe"]);
      happened.add(event);
      if (event === "move") serverUrl = `${SERVER_URL}:${notes++}`;
      else {
        await backend.db.deleteFrom("users").where("id", "=", user.id).execute();
        [user, restore] = [await backend.addUser(), undefined];
      }
      devices.find((device) => device.app === app)!.signInAgain();
    },
    bring: (app) => app.bring(),
    // After these two the server may have a shot's only copy, so no older backup is restored.
    rest: async () => {
      await writeCopy();
      restore = undefined;
      const next = pick((await user.api.listSessions({ query: {} })).items);
      if (next) copy = await user.api.getSession({ params: next });
    },
    wipeStore: async (app) => {
      happened.add("wipeStore");
      const held = await onServer();
      for (const { id } of app.sessions.rows()) {
        const here = valuesOf(app.sessions.get(id));
        const there = valuesOf(held.find((session) => session.id === id));
        for (const part in here) if (!there[part]) removed.add(part);
        const unsent = app.sessions.row(id)!.mark !== "synced";
        if (unsent || JSON.stringify(here) !== JSON.stringify(there)) forgotten.add(id);
      }
      restore = undefined;
      devices.find((device) => device.app === app)!.wipe();
    },
  };
  const odds = { finish: 2, edit: 8, delete: 1, sync: 5, kill: 2, network: 10, backup: 1 };
  // A quarter of the schedules lose their server. Half have a REST client, and phones that are wiped.
  if (seed % 4 === 0) Object.assign(odds, { moveOrWipe: 2, bring: 3 });
  if (seed % 2 === 1) Object.assign(odds, { delete: 2, rest: 4, wipeStore: 1 });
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
    device.signInAgain();
    await device.app.bring();
  }
  for (const { app } of [...devices, ...devices]) {
    await settle(app);
    for (const { id } of app.sessions.list().filter((row) => row.rival)) {
      happened.add("question");
      choose(app.sessions, id, "merged");
      await settle(app);
    }
  }

  const sessions = await onServer();
  expect([...stories.keys()]).toEqual(expect.arrayContaining(sessions.map(({ id }) => id)));
  for (const [id, { parts, editors, deleters }] of stories) {
    const session = sessions.find((each) => each.id === id);
    const values = valuesOf(session);
    expect([...parts.keys()]).toEqual(expect.arrayContaining(Object.keys(values)));
    expect(
      [...parts.keys()].filter((part) => part !== "feeling" && !values[part] && !removed.has(part)),
    ).toEqual([]);
    if (forgotten.has(id)) continue;
    if (deleters.some((deleter) => editors.every((editor) => editor === deleter)))
      expect(session).toBeUndefined();
    if (session && deleters.length > 0) happened.add("deletionUndone");
    if (session?.note.includes("\n")) happened.add("twoNotes");
    for (const [part, writes] of deleters.length === 0 ? parts : []) {
      if (part.startsWith("note")) continue;
      const last = Math.max(...writes.map(({ editedAt }) => editedAt));
      const winners = writes.filter(({ editedAt }) => editedAt === last);
      if (winners.length > 1) happened.add("tie");
      expect(winners.map(({ value }) => value)).toContain(values[part]);
    }
  }
  for (const { app } of devices) {
    expect(byId(app.sessions.all())).toEqual(sessions);
    expect(app.sessions.unsynced()).toEqual([]);
    expect(stories.has(app.logbook.running()?.session.id ?? "")).toBe(false);
  }
};

test("under any schedule, all converge, and a shot is gone only if someone who saw it removed it", async () => {
  const backend = await startBackend();
  const happened = new Set<string>();
  for (let seed = 0; seed < SCHEDULES; seed++) {
    await playSchedule(backend, seed, happened).catch((error) => {
      error.message = `Schedule ${seed}: ${error.message}`;
      throw error;
    });
  }
  expect(happened).toEqual(
    new Set([
      ...FAULTS.map((fault) => JSON.stringify(fault)),
      "tie",
      "deletionUndone",
      "twoNotes",
      "question",
      "changedSince",
      "wipeStore",
      "restore",
      "move",
      "wipe",
    ]),
  );
}, 600_000);
