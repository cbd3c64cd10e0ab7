import { randomUUID } from "node:crypto";
import { recordChange } from "../../../backend/sync/recordChange";
import { buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { backUpRecords } from "../../../testing/drivers/recordsBackup";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { type Choice, choose, takeIn } from "./conflicts";

/** Two phones that hold one session. */
const start = async (scores = [9.1, 9.2, 9.3]) => {
  const backend = await startBackend();
  const user = await backend.addUser();
  const session = buildSession(scores, { userId: user.id, plannedShots: 10 });
  const { id } = session;
  await user.api.putSession({ params: { id }, body: { editedAt: 1, record: session } });
  const addPhone = async () => {
    const phone = createPhone(backend);
    const workspace = (await phone.signIn(user.email)).workspace()!;
    await workspace.sync.run();
    const splice = (index: number, remove: number, score: number) => {
      backend.clock.offset += 1000;
      const change = { list: "shots" as const, index, remove, insert: [shotInput(score)] };
      expect(workspace.logbook.change(id, change).fault).toBeUndefined();
    };
    return {
      ...phone,
      ...workspace,
      correct: (number: number, score: number) => splice(number - 1, 1, score),
      add: (score: number) => splice(workspace.sessions.get(id)!.shots.length, 0, score),
      note: (note: string) => {
        backend.clock.offset += 1000;
        workspace.sessions.save({ ...workspace.sessions.get(id)!, note });
      },
    };
  };
  const [a, b] = [await addPhone(), await addPhone()];
  /** Syncs until all agree, and gives the scores of each session. */
  const settled = async (first = a, second = b) => {
    for (const phone of [first, second, first]) await phone.sync.run();
    const [here, there] = [a, b].map(({ sessions }) =>
      [...sessions.all()].sort((x, y) => x.id.localeCompare(y.id)),
    );
    expect([here, a.sessions.unsynced(), b.sessions.unsynced()]).toEqual([there, [], []]);
    expect((await user.api.listSessions({ query: {} })).items).toHaveLength(here.length);
    return here.map(({ shots }) => shots.map((shot) => shot.tenths)).sort();
  };
  return { backend, user, session, id, a, b, settled };
};

test.each(["A", "B"])(
  "two offline phones both keep their work, when %s syncs first",
  async (first) => {
    const { a, b, settled } = await start();
    a.correct(1, 10.1);
    a.add(8.4);
    b.correct(3, 10.3);
    b.add(7.5);
    expect(await (first === "A" ? settled(a, b) : settled(b, a))).toEqual([[101, 92, 103, 84, 75]]);
  },
);

test("a session that is continued takes in what another phone changes meanwhile", async () => {
  const { id, a, b, settled } = await start();
  a.correct(1, 10.1);
  a.logbook.reopen(id);
  a.logbook.add([shotInput(8.8)]);
  b.logbook.change(id, { list: "shots", index: 1, remove: 1, insert: [] });
  b.logbook.change(id, { list: "shots", index: 0, remove: 0, insert: [shotInput(7.7)] });
  b.logbook.edit(id, { type: "match", plannedShots: 20 });
  for (const phone of [b, a]) await phone.sync.run();
  expect(a.logbook.finish().fault).toBeUndefined();
  expect(await settled()).toEqual([[77, 101, 93, 88]]);
  expect(a.sessions.get(id)).toMatchObject({ type: "match", plannedShots: 20 });
});

test.each(["A", "B"])("two notes are both kept, when %s syncs first", async (first) => {
  const { id, a, b, settled } = await start();
  a.note("Cold hands");
  b.note("New pellets");
  await (first === "A" ? settled(a, b) : settled(b, a));
  expect(a.sessions.get(id)!.note).toBe("Cold hands\n\nNew pellets");

  for (const note of ["Cold", "Calm"]) a.note(note);
  b.correct(1, 5);
  await settled(b, a);
  expect(b.sessions.get(id)!.note).toBe("Calm");
});

test("an edit that a restored server has lost is merged with one made since", async () => {
  const { backend, user, a, b, settled } = await start();
  const restore = await backUpRecords(backend.db, user.id);
  a.correct(1, 5);
  await a.sync.run();
  await restore();
  b.correct(2, 6);
  expect(await settled(b, a)).toEqual([[50, 60, 93]]);
});

test.each(["A", "B"])(
  "a deletion does not take shots that it never saw, when %s syncs first",
  async (first) => {
    const { id, a, b, settled } = await start(Array(4).fill(9.5));
    b.logbook.reopen(id);
    b.logbook.add(Array(5).fill(shotInput(10.1)));
    b.logbook.finish();
    // A's version is the later one, and still has not seen B's.
    a.correct(1, 5);
    a.sessions.delete(id);
    await (first === "A" ? settled(a, b) : settled(b, a));
    expect(a.sessions.list()).toMatchObject([{ id, data: { totalTenths: 885 } }]);

    a.sessions.delete(id);
    expect(await settled()).toEqual([]);
  },
);

test("a REST client's stale copy is refused, and the current one can be changed", async () => {
  const { backend, user, id, a, b, settled } = await start(Array(4).fill(9.5));
  const params = { id };
  const put = (record) =>
    user.api.putSession({ params, body: { editedAt: backend.now(), record } });
  const remove = (version) => user.api.deleteSession({ params, query: { version } });
  const fetched = () => user.api.getSession({ params });
  const stale = await fetched();
  for (let count = 0; count < 5; count++) a.add(10.1);
  await a.sync.run();
  backend.clock.offset += 1000;
  for (const version of [stale.version, undefined]) {
    await expect(put({ ...stale, version, note: "Script" })).rejects.toThrow("changedSince");
    await expect(remove(version)).rejects.toThrow("changedSince");
  }

  const current = { ...(await fetched()), note: "Script" };
  await put(current).then(() => put(current));
  await settled();
  expect(b.sessions.list()).toMatchObject([{ data: { totalTenths: 885, note: "Script" } }]);

  const { shots, ...head } = await fetched();
  b.correct(2, 6);
  await put({ ...head, shots: [{ ...shots[0], tenths: 50 }, shots[1]] });
  expect(await settled(b, a)).toEqual([[50, 60]]);
  await remove((await fetched()).version);
  expect(await settled()).toEqual([]);
});

test("a deletion that 0.2.0 stored takes a session as it was first stored, and no later shot", async () => {
  for (const added of [[], [8.4]]) {
    const { backend, id, a, b, settled } = await start([9.1]);
    added.forEach(b.add);
    const row = { id, mark: "pending", editedAt: backend.now() + 1000, data: null };
    a.store.set(`session/${id}`, JSON.stringify(row));
    expect(await settled(b, a)).toEqual(added.map(() => [91, 84]));
  }
});

test("a deletion that a 0.2.0 server took is undone only by a phone with something new", async () => {
  for (const unsent of [[], [7.5]]) {
    const { backend, user, id, a, b, settled } = await start([9.1]);
    a.add(8.4);
    a.note("Cold hands");
    await settled();
    unsent.forEach(b.add);
    await backend.db.deleteFrom("sessions").where("id", "=", id).execute();
    const key = { userId: user.id, kind: "session", recordId: id } as const;
    await recordChange(backend.db, { ...key, editedAt: backend.now() + 1000, deleted: true });
    expect(await settled()).toEqual(unsent.map(() => [91, 84, 75]));
  }
});

test("a deletion takes only a verdict that it has seen, and then takes it from every phone", async () => {
  const { backend, user, id, a, b, settled } = await start([9.1]);
  const coach = await backend.addUser();
  await backend.addClub({ [coach.id]: "admin", [user.id]: "athlete" });
  const verdicts = () => [a, b].flatMap((phone) => phone.verdicts.all().map(({ text }) => text));
  await coach.api.saveVerdict({ body: { id: randomUUID(), sessionId: id, text: "Calm" } });
  a.sessions.delete(id);
  expect([await settled(), verdicts()]).toEqual([[[91]], ["Calm", "Calm"]]);

  a.sessions.delete(id);
  b.add(8.4);
  expect([await settled(), verdicts()]).toEqual([[[91, 84]], []]);
  expect((await coach.api.reviewSession({ params: { id } })).verdicts).toEqual([]);
});

test.each<[Choice, number[]]>([
  ["mine", [66, 91]],
  ["theirs", [91, 66]],
  ["merged", [66, 91, 66]],
])("a 6.6 that each phone added is asked about, and the choice is %s", async (choice, scores) => {
  const { id, a, b, settled } = await start([9.1]);
  a.add(6.6);
  b.logbook.change(id, { list: "shots", index: 0, remove: 0, insert: [shotInput(6.6)] });
  for (const { sync } of [a, b, a]) await sync.run();
  expect([a, b].map(({ sessions }) => sessions.row(id)!.data!.totalTenths)).toEqual([157, 157]);
  b.note("Still waiting");
  choose(b.sessions, id, choice);
  expect(await settled(b, a)).toEqual([scores]);
});

test("a 6.6 that arrives while the session is continued with one is asked about at Finish", async () => {
  const { id, a, b, settled } = await start([9.1]);
  b.logbook.reopen(id);
  b.logbook.add([shotInput(6.6), shotInput(8)]);
  a.add(6.6);
  for (const { sync } of [a, b]) await sync.run();
  b.logbook.finish();
  b.note("Still waiting");
  await b.sync.run();
  expect([b.logbook.running(), b.sessions.row(id)]).toMatchObject([
    undefined,
    { data: { totalTenths: 237 }, rival: { data: { totalTenths: 157 } } },
  ]);
  choose(b.sessions, id, "mine");
  expect(await settled(b, a)).toEqual([[91, 66, 80]]);
});

test("a version that waits for a choice outlasts the arrival of an older one", async () => {
  const { session, id, a, b } = await start();
  for (const phone of [b, a]) {
    phone.add(6.6);
    await phone.sync.run();
  }
  takeIn(a.sessions, id, { record: session, editedAt: 1, edits: { "*": 1 } }, "synced");
  expect(a.sessions.row(id)!.rival).toMatchObject({ data: { shotCount: 4 } });
});

test("of three versions that do not fit together, none is dropped", async () => {
  const { session, id, a } = await start([9.1]);
  for (const added of [101, 102, 103]) {
    const record = { ...session, shots: [...session.shots, { ...session.shots[0], id: added }] };
    takeIn(a.sessions, id, { record, editedAt: 2, edits: { "*": 1, [added]: 2 } }, "pending");
  }
  choose(a.sessions, id, "both");
  expect(
    a.sessions
      .all()
      .map(({ shots }) => shots[1].id)
      .sort(),
  ).toEqual([101, 102, 103]);
});

test.each<[Choice, number[]]>([
  ["mine", [60]],
  ["theirs", [50]],
  ["both", [50, 60]],
])("versions that do not fit together both wait, until the choice is %s", async (choice, last) => {
  const { id, a, b, settled } = await start(Array(9).fill(9.5));
  a.add(5);
  b.add(6);
  for (const { sync } of [a, b, a]) await sync.run();
  b.sync.unpark();
  expect(b.launch().workspace()!.sessions.unsynced()).toMatchObject([
    { mark: "parked", data: { totalTenths: 915 }, rival: { data: { totalTenths: 905 } } },
  ]);
  choose(b.sessions, id, choice);
  expect((await settled(b, a)).map((scores) => scores.at(-1))).toEqual(last);
});
