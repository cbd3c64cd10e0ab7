import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { z } from "zod";
import { makeRead } from "../../src/rules/read/makeRead";
import { wireSession } from "../../src/validation/contract/wireRecords";
import { SYNC_LIMITS } from "../../src/validation/records/edits";
import { statusOf } from "../../testing/drivers/accessTable";
import { buildSession, type ShotSpec } from "../../testing/builders/sessionBuilders";
import { startBackend } from "../../testing/drivers/testBackend";

const readAlone = (session) => ({
  ...session,
  read: makeRead(session, []),
  version: expect.any(String),
});

const start = async () => {
  const backend = await startBackend();
  const user = await backend.addUser();
  const session = buildSession([10.4, 9.1, [1.25, -3]], { userId: user.id });
  const params = { id: session.id };
  const put = (record = session, editedAt = 10, api = user.api) =>
    api.putSession({ params: { id: record.id }, body: { editedAt, record } });
  const rowCounts = () =>
    Promise.all(
      (["sessions", "shots"] as const).map(
        async (table) => (await backend.db.selectFrom(table).selectAll().execute()).length,
      ),
    );
  const putEdited = (edit) => {
    const record = z.encode(wireSession, session);
    edit(record);
    const payload = { editedAt: 1, record };
    const url = `/sessions/${session.id}`;
    return backend.server.inject({ method: "PUT", url, headers: user.headers, payload });
  };
  return { backend, user, session, params, put, putEdited, rowCounts };
};

test("REST carries decimal scores, millimetres and ISO times", async () => {
  const { backend, user, session, put } = await start();
  await put();
  const reply = await backend.server.inject({
    url: `/sessions/${session.id}`,
    headers: user.headers,
  });
  expect(reply.json()).toMatchObject({
    total: 29.2,
    startedAt: new Date(session.startedAt).toISOString(),
    shots: [
      { sessionId: session.id, index: 0, score: 10.4, x: null, y: null, source: "keypad" },
      { index: 1, score: 9.1 },
      { index: 2, score: 9.7, x: 1.25, y: -3, source: "plot" },
    ],
  });
});

test("any session that the rules can score comes back exactly", async () => {
  const { user, put } = await start();
  const place = fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100);
  const shots = fc.array(fc.oneof(fc.nat(10), fc.tuple(place, place)), {
    minLength: 1,
    maxLength: 60,
  });
  const fields = fc.record({
    discipline: fc.constantFrom("rifle" as const, "pistol" as const),
    decimal: fc.boolean(),
    note: fc.string({ unit: "grapheme" }),
  });
  await fc.assert(
    fc.asyncProperty(shots, fields, async (specs: ShotSpec[], chosen) => {
      const session = buildSession(specs, { ...chosen, userId: user.id });
      await put(session);
      expect(await user.api.getSession({ params: { id: session.id } })).toEqual({
        ...session,
        read: expect.objectContaining({ sessionId: session.id }),
        version: expect.any(String),
      });
    }),
    { numRuns: 40 },
  );
});

test("the same upload 50 times at once makes one session", async () => {
  const { put, rowCounts } = await start();
  await Promise.all(Array.from({ length: 50 }, () => put()));
  expect(await rowCounts()).toEqual([1, 3]);
});

test("without a version, a later write replaces a session only as it was first stored", async () => {
  const { user, session, params, put } = await start();
  const later = { ...session, note: "later", shots: session.shots.slice(1) };
  await put(session, 10);
  expect(await statusOf(put(later, 10))).toBe(409);
  await put(later, 30);
  expect(await statusOf(put(session, 40))).toBe(409);
  expect(await user.api.getSession({ params })).toEqual(readAlone(later));
});

test("a deletion removes the shots, and no late upload of what it saw brings them back", async () => {
  const { user, session, params, put, rowCounts } = await start();
  await put();
  await user.api.deleteSession({ params, query: { editedAt: 1 } });
  expect(await statusOf(put(session, 99))).toBe(409);
  const record = buildSession([9], { userId: user.id });
  await user.api.deleteSession({ params: record, query: {} });
  await user.api.putSession({ params: record, body: { editedAt: 9, edits: { "*": 9 }, record } });
  expect(await rowCounts()).toEqual([0, 0]);
});

test("edits name only real parts, and at most 1,000", async () => {
  const { backend, user, session } = await start();
  const send = async (edits, record: unknown = z.encode(wireSession, session)) => {
    const { headers } = user;
    const [url, payload] = [`/sessions/${session.id}`, { editedAt: 5, edits, record }];
    const reply = await backend.server.inject({ method: "PUT", url, headers, payload });
    return `${reply.statusCode} ${reply.json().message}`;
  };
  const parts = (length) => ({ ...Array(length).fill(1) });
  expect(await send(parts(25_000))).toBe("400 body/edits: must name at most 1000 parts");
  for (const part of ["colour", "1.colour", "shots", "note.far_too_long"])
    expect(await send({ [part]: 1 })).toBe(`400 body/edits/${part}: must name parts of a session`);
  expect(await send({ note: 6 })).toMatch(/^400 .*no later than editedAt/);
  expect(await send(undefined, null)).toMatch(/^400 body\/record: can be null/);
  expect(await send(parts(1000))).toMatch(/^200/);
  const record = { ...(await user.api.getSession({ params: session })), feeling: 1 };
  expect(await send(undefined, z.encode(wireSession, record))).toMatch(/^400 .*at most 1000/);
});

test("a full account takes nothing more, but can still shrink, and fills no other", async () => {
  const { backend, user, session, put, rowCounts } = await start();
  const fill = (used) => backend.db.updateTable("users").set(used).execute();
  const remove = (id) => user.api.deleteSession({ params: { id }, query: {} });
  const small = buildSession([9], { userId: user.id });
  await fill({ storedRecords: SYNC_LIMITS.records - 2 });
  await put().then(() => remove(randomUUID()));
  await expect(put(small)).rejects.toThrow("accountFull");
  await expect(remove(randomUUID())).rejects.toThrow("accountFull");

  await fill({ storedRecords: 0, storedBytes: SYNC_LIMITS.bytes });
  await expect(put(small)).rejects.toThrow("accountFull");
  await expect(put({ ...session, note: "Longer" }, 20)).rejects.toThrow("accountFull");
  expect(await rowCounts()).toEqual([1, 3]);
  const other = await backend.addUser();
  await put(buildSession([9], { userId: other.id }), 1, other.api);
  await remove(session.id).then(() => put(small));
  expect(await rowCounts()).toEqual([2, 2]);

  await fill({ storedRecords: 2 * SYNC_LIMITS.records, storedBytes: 2 * SYNC_LIMITS.bytes });
  await remove(small.id);
  expect(await rowCounts()).toEqual([1, 1]);
});

test("cursors do not pile up: one that is 100,000 changes behind starts again", async () => {
  const { backend, user, put } = await start();
  const { cursor } = await user.api.pullChanges({ query: {} });
  const other = await backend.addUser();
  const query = { cursor: (await other.api.pullChanges({ query: {} })).cursor };
  await backend.db.updateTable("users").set({ changeSeq: SYNC_LIMITS.records }).execute();
  await put();
  await user.api.pullChanges({ query: {} });
  expect(await user.api.pullChanges({ query: { cursor } })).toMatchObject({
    restarted: true,
    changes: [{ kind: "session" }],
  });
  expect((await other.api.pullChanges({ query })).restarted).toBe(false);
});

test("only its owner reads, changes, deletes or pulls a session", async () => {
  const { backend, user, session, params, put } = await start();
  await put();
  const coach = await backend.addUser();
  await backend.addClub({ [coach.id]: "admin", [user.id]: "athlete" });
  expect([
    await statusOf(coach.api.getSession({ params })),
    await statusOf(put(session, 99, coach.api)),
    await statusOf(put({ ...session, userId: coach.id }, 99, coach.api)),
    await statusOf(coach.api.deleteSession({ params, query: {} })),
  ]).toEqual([404, 404, 404, 404]);
  const { cursor } = await user.api.pullChanges({ query: {} });
  expect(await coach.api.pullChanges({ query: { cursor } })).toMatchObject({
    changes: [],
    restarted: true,
  });
  expect((await coach.api.listSessions({ query: {} })).items).toEqual([]);
  expect(await user.api.getSession({ params })).toEqual(readAlone(session));
});

test("a new phone's first page is its own account's, whatever others have stored and deleted", async () => {
  const { backend, user, session, put } = await start();
  const other = await backend.addUser();
  const params = { code: "firstSession" } as const;
  const firstPage = async ({ api }) =>
    (await api.pullChanges({ query: { backlog: "all" } })).changes;
  for (const { id: userId, api } of [user, other])
    await api.putBadge({
      params,
      body: { editedAt: 1, record: { ...params, userId, earnedAt: 1 } },
    });
  for (const owner of [user, other])
    expect(await firstPage(owner)).toMatchObject([{ record: { userId: owner.id } }]);

  await put();
  for (let count = 0; count < 11; count++)
    await put(buildSession([9], { userId: other.id }), 1, other.api);
  await other.api.deleteBadge({ params, query: {} });
  expect(await firstPage(user)).toMatchObject([{ record: session }, { record: params }]);
  await user.api.deleteSession({ params: session, query: {} });
  expect(await firstPage(user)).toMatchObject([{ record: params }, { record: null }]);
});

test("changes come ten to a page, in a first pull and after a cursor, and the last page says so", async () => {
  const { user } = await start();
  for (let count = 0; count < 20; count++)
    await user.api.deleteSession({ params: { id: randomUUID() }, query: {} });
  for (const query of [{}, { backlog: "all" }]) {
    const { cursor, backlog, ...first } = await user.api.pullChanges({ query });
    const last = await user.api.pullChanges({ query: { cursor, backlog } });
    const ids = new Set([...first.changes, ...last.changes].map(({ id }) => id));
    expect([first.changes.length, first.more, last.more, ids.size]).toEqual([10, true, false, 20]);
  }
});

test("a session is not stored under another's path", async () => {
  const { user, session: record } = await start();
  const upload = user.api.putSession({
    params: { id: randomUUID() },
    body: { editedAt: 1, record },
  });
  expect(await statusOf(upload)).toBe(400);
});

test("bad input gets a 400 that names the cause, and stores nothing", async () => {
  const { putEdited, rowCounts } = await start();
  const cases: [cause: RegExp, edit: (record: any) => unknown][] = [
    [/shots\/0\/score: must be from 0 to 10.9/, (s) => (s.shots[0].score = 11)],
    [/shots\/0\/score/, (s) => (s.shots[0].score = -1)],
    [/whole number of tenths/, (s) => (s.shots[0].score = 10.45)],
    [/total: must be the sum/, (s) => (s.total = 29.3)],
    [/shots\/0: must score whole rings/, (s) => (s.decimal = false)],
    [/shots\/2: does not have the score of its position/, (s) => (s.shots[2].x = 9)],
    [/shots\/1: has an innerTen/, (s) => (s.shots[1].innerTen = true)],
    [/shots\/2\/x: must be null exactly when y is/, (s) => (s.shots[2].y = null)],
    [/shots\/1: is estimated/, (s) => (s.shots[1].estimated = true)],
    [/shots\/1\/index/, (s) => (s.shots[1].index = 5)],
    [/shots\/1\/sessionId/, (s) => (s.shots[1].sessionId = randomUUID())],
    [/sighters\/0: has the id of another shot/, (s) => s.sighters.push(s.shots[0])],
    [/shots: must number from 1/, (s) => Object.assign(s, { shots: [], total: 0 })],
    [/sighters.*200/, (s) => (s.sighters = Array(201).fill(s.shots[0]))],
    [/status/, (s) => (s.status = "active")],
    [/finishedAt/, (s) => (s.finishedAt = "2001-01-01T00:00:00Z")],
    [/startedAt/, (s) => (s.startedAt = "1969-01-01T00:00:00Z")],
    [/note: .*4,?000/, (s) => (s.note = "x".repeat(4001))],
  ];
  for (const [cause, edit] of cases) {
    const reply = await putEdited(edit);
    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringMatching(cause)]);
  }
  const huge = await putEdited((record) => (record.note = "x".repeat(300_000)));
  expect([huge.statusCode, huge.json().code]).toEqual([413, "tooLarge"]);
  expect(await rowCounts()).toEqual([0, 0]);
});

test("no value in any field of a session gives a 500", async () => {
  const { session, putEdited } = await start();
  const wire = z.encode(wireSession, session);
  const paths = [
    ...Object.keys(wire).map((field) => [field]),
    ...Object.keys(wire.shots[2]).map((field) => ["shots", 2, field]),
  ];
  for (const path of paths) {
    for (const value of [undefined, null, -1, 1e300, "\0", [null], {}]) {
      const { statusCode } = await putEdited((record) => {
        path.slice(0, -1).reduce((part, key) => part[key], record)[path.at(-1)!] = value;
      });
      expect([path, value, statusCode < 500]).toEqual([path, value, true]);
    }
  }
});
