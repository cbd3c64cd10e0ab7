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
  const { post, clock, mailer } = await start();
  const mails = jest.spyOn(mailer, "sendCode");
  const request = () => post("/auth/code", { email });
  await times(20, request);
  for (let more = 0; more < 6; more++) await request();
  expect(mails).toHaveBeenCalledTimes(5);
  clock.offset = 10 * 60_000;
  expect((await request()).json()).toEqual({ delivery: "mail" });
  expect(mails).toHaveBeenCalledTimes(6);
});

test("after a stranger's five requests, the email's owner signs in with any of the codes", async () => {
  const { post, ask, verify } = await start();
  const inbox = [];
  while (inbox.length < 5) inbox.push(await ask());
  expect((await post("/auth/code", { email })).json()).toEqual({ delivery: "mail", earlier: true });
  for (const code of inbox) expect((await verify(code)).statusCode).toBe(200);
});

test("five codes still allow only 25 comparisons, and then no more codes come", async () => {
  const { post, ask, verify, db } = await start();
  const inbox = [];
  while (inbox.length < 5) inbox.push(await ask());
  const guesses = await times(60, (at) => other("0", at));
  await Promise.all(guesses.filter((guess) => !inbox.includes(guess)).map(verify));
  expect(await db.selectFrom("codes").select("tries").execute()).toEqual(
    Array(5).fill({ tries: 5 }),
  );
  expect(accepted(await Promise.all(inbox.map(verify)))).toBe(0);
  const refused = await post("/auth/code", { email });
  expect([refused.statusCode, refused.json().code]).toEqual([429, "tooManyCodes"]);
});

test("a token expires after 180 days unused, and lasts while it is used", async () => {
  const { ask, verify, me, clock } = await start();
  const inUse = (await verify(await ask())).json().token;
  const lost = (await verify(await ask())).json().token;
  clock.offset = 179 * 86_400_000;
  expect((await me(inUse)).statusCode).toBe(200);
  clock.offset = 181 * 86_400_000;
  expect([(await me(inUse)).statusCode, (await me(lost)).json().code]).toEqual([200, "signedOut"]);
});

test("signing out the other phones leaves this one, and other users, signed in", async () => {
  const { ask, verify, post, me, addUser } = await start();
  const phone = (await verify(await ask())).json().token;
  const lost = (await verify(await ask())).json().token;
  const { token: strangers } = await addUser();
  await post("/auth/sign-out-others", {}, { authorization: `Bearer ${phone}` });
  const replies = await Promise.all([phone, lost, strangers].map(me));
  expect(replies.map((reply) => reply.statusCode)).toEqual([200, 401, 200]);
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
