import { buildSession, shotInput } from "../../../testing/builders/sessionBuilders";
import { backUpRecords } from "../../../testing/drivers/recordsBackup";
import { startBackend } from "../../../testing/drivers/testBackend";
import { createPhone } from "../../../testing/drivers/testPhone";
import { type Choice, choose } from "./conflicts";

/** Two phones that hold one session of 9.1, 9.2 and 9.3. */
const start = async (plannedShots = 10, count = 3) => {
  const backend = await startBackend();
  const user = await backend.addUser();
  const scores = Array.from({ length: count }, (_, index) => (91 + index) / 10);
  const session = buildSession(scores, { userId: user.id, plannedShots });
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

test("of one field the later edit wins, although the other phone edited last", async () => {
  const { id, a, b, settled } = await start();
  a.note("earlier");
  b.note("later");
  a.correct(2, 5);
  expect(await settled()).toEqual([[91, 50, 93]]);
  expect(a.sessions.get(id)!.note).toBe("later");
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

test("an upload that names no edits replaces the session, but no later edit", async () => {
  const { backend, user, session, id, a, b, settled } = await start();
  a.correct(1, 5);
  await a.sync.run();
  const body = { editedAt: backend.now() + 1, record: { ...session, note: "script" } };
  await user.api.putSession({ params: { id }, body });
  b.correct(3, 6);
  expect(await settled()).toEqual([[91, 92, 60]]);
  expect(a.sessions.get(id)!.note).toBe("script");
  await expect(
    user.api.putSession({ params: { id }, body: { ...body, edits: { note: body.editedAt + 1 } } }),
  ).rejects.toThrow("invalid");
});

test("a deletion beats a correction, but a shot added meanwhile keeps the session", async () => {
  const corrected = await start();
  corrected.a.sessions.delete(corrected.id);
  corrected.b.correct(1, 5);
  expect(await corrected.settled()).toEqual([]);

  const { id, a, b, settled } = await start();
  a.sessions.delete(id);
  b.add(8.4);
  b.correct(1, 5);
  expect(await settled()).toEqual([[50, 92, 93, 84]]);
  expect(a.sessions.get(id)).toBeUndefined();
});

test.each<[Choice, number[]]>([
  ["mine", [60]],
  ["theirs", [50]],
  ["both", [50, 60]],
])("versions that do not fit together both wait, until the choice is %s", async (choice, last) => {
  const { id, a, b, settled } = await start(10, 9);
  a.add(5);
  b.add(6);
  for (const { sync } of [a, b, a]) await sync.run();
  b.sync.unpark();
  expect(b.launch().workspace()!.sessions.unsynced()).toMatchObject([
    { mark: "parked", data: { totalTenths: 915 }, rival: { data: { totalTenths: 905 } } },
  ]);
  choose(b.sessions, id, choice, b.newId);
  expect((await settled(b, a)).map((scores) => scores.at(-1))).toEqual(last);
});
