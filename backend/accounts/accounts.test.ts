import { startBackend } from "../../testing/drivers/testBackend";

const email = "ann@example.org";

const start = async (environment = {}) => {
  const backend = await startBackend(environment);
  const post = (url, payload, headers = {}) =>
    backend.server.inject({ method: "POST", url, payload, headers });
  const ask = async () => {
    await post("/auth/code", { email });
    return backend.codes.get(email);
  };
  const verify = (code) => post("/auth/verify", { email, code });
  const me = (token) =>
    backend.server.inject({ url: "/me", headers: { authorization: `Bearer ${token}` } });
  return { ...backend, post, ask, verify, me };
};

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));
const accepted = (replies) => replies.filter((reply) => reply.statusCode === 200).length;
const other = (code, at) => String((Number(code) + at + 1) % 1_000_000).padStart(6, "0");

test("a code signs in once, however the email and the code are typed", async () => {
  const { post, ask } = await start();
  const code = await ask();
  const typed = { email: " Ann@Example.ORG ", code: `${code.slice(0, 3)} ${code.slice(3)}` };
  const first = await post("/auth/verify", typed);
  expect(first.json().profile).toMatchObject({ email, unfinished: true, role: "athlete" });
  expect((await post("/auth/verify", typed)).statusCode).toBe(401);
});

test("the right code, sent five times at once, gives one token", async () => {
  const { ask, verify } = await start();
  const code = await ask();
  expect(accepted(await times(5, () => verify(code)))).toBe(1);
});

test("a code lasts ten minutes", async () => {
  const { verify, ask, clock } = await start();
  const code = await ask();
  clock.offset = 10 * 60_000;
  expect((await verify(code)).json().code).toBe("wrongCode");
});

test("50 wrong codes at once get 5 tries, and then the right one fails too", async () => {
  const { ask, verify, db } = await start();
  const code = await ask();
  const replies = await times(50, (at) => verify(other(code, at)));
  expect(new Set(replies.map((reply) => reply.statusCode))).toEqual(new Set([401]));
  expect(await db.selectFrom("codes").select("tries").execute()).toEqual([{ tries: 5 }]);
  expect((await verify(code)).statusCode).toBe(401);
});

test("the fifth try can still be right", async () => {
  const { ask, verify } = await start();
  const code = await ask();
  await times(4, (at) => verify(other(code, at)));
  expect((await verify(code)).statusCode).toBe(200);
});

test("an email gets five codes in ten minutes, also when they are asked for at once", async () => {
  const { post, clock } = await start();
  const request = () => post("/auth/code", { email });
  let sent = accepted(await times(20, request));
  while ((await request()).statusCode === 200) sent++;
  expect(sent).toBe(5);
  const refused = await request();
  expect([refused.statusCode, refused.json().code]).toEqual([429, "tooManyCodes"]);
  clock.offset = 10 * 60_000;
  expect((await request()).statusCode).toBe(200);
});

test.each([
  ["", "127.0.0.1"],
  ["loopback", "192.0.2.1"],
])("with TRUST_PROXY=%j, the 200 codes of an address count for %s", async (trust, address) => {
  const { post, db, now } = await start({ TRUST_PROXY: trust });
  const earlier = await times(199, (at) => ({ id: `${at}`, email: `${at}`, address, at: now() }));
  await db.insertInto("codeRequests").values(earlier).execute();
  const statusFrom = async (client) =>
    (await post("/auth/code", { email }, { "x-forwarded-for": client })).statusCode;
  expect([await statusFrom("192.0.2.1"), await statusFrom("192.0.2.1")]).toEqual([200, 429]);
  expect(await statusFrom("192.0.2.2")).toBe(trust ? 200 : 429);
});

test("known and unknown emails get the same answer", async () => {
  const { post, addUser } = await start();
  await addUser("Ann", email);
  const known = await post("/auth/code", { email });
  expect(known.body).toBe((await post("/auth/code", { email: "new@example.org" })).body);
});

test("the database holds neither codes nor tokens", async () => {
  const { ask, verify, db } = await start();
  const code = await ask();
  const [storedCode] = await db.selectFrom("codes").selectAll().execute();
  expect(Object.values(storedCode)).not.toContain(code);
  const { token } = (await verify(code)).json();
  expect(JSON.stringify(await db.selectFrom("tokens").selectAll().execute())).not.toContain(token);
});

test("signing out revokes that device's token only", async () => {
  const { ask, verify, post, me } = await start();
  const phone = (await verify(await ask())).json().token;
  const tablet = (await verify(await ask())).json().token;
  await post("/auth/sign-out", {}, { authorization: `Bearer ${phone}` });
  expect([(await me(phone)).statusCode, (await me(tablet)).statusCode]).toEqual([401, 200]);
});

test("a profile cannot grant itself a role, a club or the paid tier", async () => {
  const { server, addUser } = await start();
  const { headers, id } = await addUser();
  const profile = { name: "Ann", discipline: "pistol", language: "de", hand: "left" };
  const payload = { ...profile, role: "admin", clubId: id, premiumUntil: "2099-01-01T00:00:00Z" };
  const reply = await server.inject({ method: "PUT", url: "/me", headers, payload });
  expect(reply.json()).toMatchObject({
    ...profile,
    role: "athlete",
    clubId: null,
    premiumUntil: null,
  });
});
