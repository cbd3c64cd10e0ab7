import crypto from "node:crypto";
import fc from "fast-check";
import { startBackend } from "../../testing/drivers/testBackend";
import { allowanceOf } from "../limits/allowance";
import { networkOf } from "../limits/networkOf";
import { ADDRESS_GUESSES, ADDRESS_REQUESTS } from "./codes";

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
const other = (code) => code.replace(/^./, (digit) => (Number(digit) + 1) % 10);
const DAY = 86_400_000;

afterEach(() => jest.restoreAllMocks());

/** Makes the slow hash quick, and gives the codes that it was asked to hash. */
const watchHashing = () => {
  const hashed = [];
  jest.spyOn(crypto, "scrypt").mockImplementation((code, salt, _length, _cost, done) => {
    hashed.push(code);
    done(null, Buffer.from(code + salt));
  });
  return hashed;
};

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

test("after nine slips the six digits still work, and the next code has six too", async () => {
  const { ask, verify } = await start();
  const code = await ask();
  await times(9, () => verify(other(code)));
  expect((await verify(code)).statusCode).toBe(200);
  expect(await ask()).toMatch(/^\d{6}$/);
});

test("of 50 guesses at once ten are compared, and the next code is one that guesses cannot cancel", async () => {
  const { ask, verify, clock } = await start();
  const hashed = watchHashing();
  const short = await ask();
  await times(50, () => verify(other(short)));
  expect(hashed.filter((code) => code !== short)).toHaveLength(10);
  expect((await verify(short)).json().code).toBe("wrongCode");
  const long = await ask();
  expect(long).toMatch(/^\d{16}$/);
  await times(50, () => verify(other(long)));
  expect((await verify(long)).statusCode).toBe(200);
  clock.offset = 30 * DAY;
  expect(await ask()).toHaveLength(6);
});

test("guessing all year at the limits succeeds less than once in 1,000", async () => {
  const { ask, verify, clock } = await start();
  const hashed = watchHashing();
  jest.spyOn(crypto, "randomInt").mockReturnValue(7);
  for (; clock.offset <= 366 * DAY; clock.offset += 15 * DAY) {
    await times(6, ask);
    await times(11, () => verify("000000"));
  }
  // Each comparison has one chance in a million: 13 periods of 10 guesses at 5 codes.
  expect(hashed.filter((code) => code === "000000")).toHaveLength(650);
});

test("whatever strangers do, the newest code works, or the one that the owner asks for next", async () => {
  const { post, codes, clock } = await start();
  watchHashing();
  const move = fc.record({
    wait: fc.constantFrom(0, 0, 6 * 60_000, 10 * DAY),
    requests: fc.nat(6),
    guesses: fc.nat(11),
  });
  const moves = fc.array(move, { maxLength: 3 });
  const property = fc.asyncProperty(moves, move, async (earlier, meanwhile) => {
    const email = `${crypto.randomUUID()}@example.org`;
    const ask = () => post("/auth/code", { email });
    const verify = async (change = (code) => code) =>
      (await post("/auth/verify", { email, code: change(codes.get(email)) })).statusCode;
    const pester = async ({ wait, requests, guesses }) => {
      clock.offset += wait;
      await times(requests, ask);
      await times(guesses, () => verify(other));
    };
    clock.offset += DAY;
    await ask();
    for (const each of [...earlier, { ...meanwhile, requests: 5 }]) await pester(each);
    if ((await verify()) === 200) return;
    await ask();
    await pester({ ...meanwhile, wait: 0 });
    expect(await verify()).toBe(200);
  });
  await fc.assert(property, { numRuns: 10, seed: 26 });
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

test("a used code makes room for another, which can delete the account of one who is guessed at", async () => {
  const { post, ask, verify, codes } = await start();
  const short = await ask();
  await times(10, () => verify(other(short)));
  await times(5, ask);
  const headers = { authorization: `Bearer ${(await verify(codes.get(email))).json().token}` };
  expect((await post("/me/deletion/code", {}, headers)).json()).toEqual({ delivery: "mail" });
  await times(11, () => verify(other(codes.get(email))));
  expect((await post("/me/deletion", { code: codes.get(email) }, headers)).statusCode).toBe(200);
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
  const { post, ...backend } = await start({ TRUST_PROXY: trust });
  await allowanceOf(backend, ADDRESS_REQUESTS, address).spend(199);
  const statusFrom = async (client) =>
    (await post("/auth/code", { email }, { "x-forwarded-for": client })).statusCode;
  expect([await statusFrom("192.0.2.1"), await statusFrom("192.0.2.1")]).toEqual([200, 429]);
  expect(await statusFrom("192.0.2.2")).toBe(trust ? 200 : 429);
});

test("an address, or an IPv6 network, gets 200 wrong codes in ten minutes", async () => {
  const { post, ask, ...backend } = await start({ TRUST_PROXY: "loopback" });
  await allowanceOf(backend, ADDRESS_GUESSES, networkOf("2001:db8::1")).spend(199);
  const statusFrom = async (client, code = "000000") =>
    (await post("/auth/verify", { email, code }, { "x-forwarded-for": client })).statusCode;
  expect(await statusFrom("2001:db8::2", await ask())).toBe(200);
  expect([await statusFrom("2001:db8::3"), await statusFrom("2001:db8::4")]).toEqual([401, 429]);
  expect(await statusFrom("2001:db8:0:1::1")).toBe(401);
  backend.clock.offset = 10 * 60_000;
  expect(await statusFrom("2001:db8::4")).toBe(401);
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
  const { headers, id } = await addUser("");
  const profile = { name: "Ann", discipline: "pistol", language: "de", hand: "left" };
  const payload = { ...profile, role: "admin", clubId: id, premiumUntil: "2099-01-01T00:00:00Z" };
  const reply = await server.inject({ method: "PUT", url: "/me", headers, payload });
  expect(reply.json()).toMatchObject({
    ...profile,
    unfinished: false,
    role: "athlete",
    clubId: null,
    premiumUntil: null,
  });
});

test("codes typed while none is out, as an expired one is, do not make the next code long", async () => {
  const backend = await startBackend();
  const { api, email } = await backend.addUser();
  for (let count = 0; count < 10; count++)
    await expect(api.verifyCode({ body: { email, code: "123456" } })).rejects.toThrow("wrongCode");
  await api.requestCode({ body: { email } });
  expect(backend.codes.get(email)).toHaveLength(6);
});
