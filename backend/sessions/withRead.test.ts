import { randomUUID } from "node:crypto";
import { comparableTo } from "../../src/rules/read/comparable";
import { makeRead } from "../../src/rules/read/makeRead";
import { summaryOf } from "../../src/rules/shots/scoring";
import { wireSession } from "../../src/validation/contract/wireRecords";
import { times } from "../../testing/builders/readBuilders";
import { buildSession, scatter, seededRandom } from "../../testing/builders/sessionBuilders";
import { startBackend } from "../../testing/drivers/testBackend";

const start = async () => {
  const backend = await startBackend();
  const [user, coach] = [await backend.addUser(), await backend.addUser()];
  await backend.addClub({ [coach.id]: "admin", [user.id]: "athlete" });
  let editedAt = 0;
  const put = async (shots, day: number, fields = {}, { id: userId, api } = user) => {
    const record = buildSession(shots, { userId, startedAt: Date.UTC(2026, 0, day), ...fields });
    await api.putSession({ params: { id: record.id }, body: { editedAt: ++editedAt, record } });
    return record;
  };
  /** As the athlete gets it, which is also how the coach does. */
  const readOf = async ({ id }) => {
    const { read } = await user.api.getSession({ params: { id } });
    expect((await coach.api.reviewSession({ params: { id } })).session.read).toEqual(read);
    return read;
  };
  return { backend, user, coach, put, readOf };
};

test("the comparison follows the log, for athlete and coach", async () => {
  const { user, coach, put, readOf } = await start();
  const [first] = [await put(times(10, 9), 1), await put(times(10, 9), 2)];
  const newest = await put(times(10, 10), 9);
  await put(times(10, 5), 3, {}, coach);
  expect(await readOf(newest)).toMatchObject({ comparedWith: 2, comparison: null });

  await put(times(10, 9), 8);
  expect(await readOf(newest)).toMatchObject({ comparedWith: 3, comparison: { average: 900 } });
  await put([6, ...times(9, 9)], 1, { id: first.id });
  expect(await readOf(newest)).toMatchObject({ comparison: { average: 890 } });
  const { version } = await user.api.getSession({ params: first });
  await user.api.deleteSession({ params: first, query: { version } });
  expect(await readOf(newest)).toMatchObject({ comparedWith: 2, comparison: null });
});

test("the server compares the same sessions as the phone", async () => {
  const { put, readOf } = await start();
  const random = seededRandom(3);
  const log = [];
  for (let count = 0; count < 40; count++) {
    const odd = [{ type: "match" }, { discipline: "pistol" }, { decimal: false }][count % 8];
    const shots = scatter(random, count % 8 === 3 ? 11 : 10, 2);
    log.push(await put(shots, 1 + Math.floor(random() * 8), odd));
  }
  const history = log.map((session) => ({ ...summaryOf(session), session }));
  for (const summary of history) {
    const comparable = comparableTo(summary, history).map(({ session }) => session);
    const onThePhone = JSON.stringify(makeRead(summary.session, comparable));
    expect(await readOf(summary)).toEqual(JSON.parse(onThePhone));
  }
});

test("a read in an upload is accepted, and never served in place of the true one", async () => {
  const { backend, user, readOf } = await start();
  const session = buildSession([6.8, ...times(9, 10)], { userId: user.id });
  const read = {
    sessionId: randomUUID(),
    held: [{ code: "mostly", count: 9, tenths: 100 }],
    slipped: [{ code: "oneShot", shot: 1, tenths: 68, cost: 41, dropped: 122 }],
    keyShotIdxs: [0],
    flags: [],
    comparedWith: 7,
    comparison: null,
  };
  const reply = await backend.server.inject({
    method: "PUT",
    url: `/sessions/${session.id}`,
    headers: user.headers,
    payload: { editedAt: 1, record: { ...wireSession.encode(session), read } },
  });
  expect(reply.statusCode).toBe(200);
  expect(await readOf(session)).toEqual(makeRead(session, []));
});
