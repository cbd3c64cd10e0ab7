import { hasPaidAccess } from "../../src/rules/club/paidAccess";
import { startClub, statusOf } from "../../testing/drivers/accessTable";
import { startBackend } from "../../testing/drivers/testBackend";
import { ADDRESS_GUESSES, ADDRESS_REQUESTS } from "../accounts/codes";
import { listInvoices } from "../commands/operator";
import { Outage } from "../http/outage";
import { allowanceOf } from "../limits/allowance";
import { listOpenInvoices, markInvoicePaid } from "./invoices";

const DAY = 86_400_000;

/** A browser without scripts: it keeps cookies and sends the page's token. */
const openPage = async ({ server, codes }) => {
  const cookies = {};
  let token;
  const load = async (url, form?) => {
    const reply = await server.inject({
      url,
      cookies,
      ...(form && {
        method: "POST",
        headers: { "content-type": "application/x-www-form-urlencoded" },
        payload: String(new URLSearchParams({ _csrf: token, ...form })),
      }),
    });
    for (const { name, value } of reply.cookies) cookies[name] = value;
    token = /name="_csrf" value="([^"]+)"/.exec(reply.body)?.[1] ?? token;
    return reply;
  };
  const post = (action, form = {}) => load(`/billing/${action}`, form);
  const signIn = async (email) => {
    await post("code", { email: ` ${email.toUpperCase()}` });
    return post("sign-in", { email, code: codes.get(email) });
  };
  const text = async () => (await load("/billing")).body;
  await text();
  return { cookies, load, post, signIn, text };
};

const ownerAtPage = async (fields = {}) => {
  const club = await startClub(fields);
  const page = await openPage(club.backend);
  const signedIn = await page.signIn(club.admin.email);
  const wait = (days) => (club.backend.clock.offset += days * DAY);
  const open = () => listOpenInvoices(club.backend.db, club.backend.now());
  const pay = async () =>
    markInvoicePaid(club.backend.db, (await open())[0].id, club.backend.now());
  const hasAccess = async (user) => hasPaidAccess(await user.api.getProfile(), club.backend.now());
  /** The page of the club's owner, whose last visit may have run out. */
  const post = async (action) => {
    await page.signIn(club.admin.email);
    await page.post(action);
  };
  return { ...club, page, signedIn, wait, open, pay, hasAccess, post };
};

const NEW_CLUB = { body: { name: "New club", lanes: 4, timezone: "UTC" } };

const handOverAndLeave = async ({ admin, coach }) => {
  await admin.api.setMemberRole({ params: coach, body: { role: "admin" } });
  await admin.api.leaveClub();
};

test("a trial belongs to its club, so a founder's next club has one too", async () => {
  const { api } = await (await startBackend()).addUser();
  await api.createClub(NEW_CLUB);
  await api.startTrial();
  await api.leaveClub();
  expect(await api.createClub(NEW_CLUB)).toMatchObject({ trialUsed: false });
  expect(await api.startTrial()).toMatchObject({ planStatus: "trial" });
});

test("a plan lapses when an invoice is 14 days open, and returns when that is paid", async () => {
  const { page, athlete, wait, pay, hasAccess, post } = await ownerAtPage();
  await page.post("subscribe");
  expect(await page.text()).toMatch(/Pay the open invoice by \d+ \w+ \d{4}, or the plan lapses/);
  wait(13.9);
  expect(await hasAccess(athlete)).toBe(true);
  wait(0.1);
  expect(await hasAccess(athlete)).toBe(false);
  await post("cancel");
  expect(await page.text()).toMatch(/has lapsed.*role="alert">Pay open invoices/s);
  expect(await page.text()).not.toContain('value="subscribe"');
  await page.post("subscribe");
  expect(await hasAccess(athlete)).toBe(false);
  await pay();
  wait(27);
  expect(await hasAccess(athlete)).toBe(true);
  wait(5);
  expect(await hasAccess(athlete)).toBe(false);
});

test("a lapsed plan is billed no further, and starts again only once it is paid", async () => {
  const { athlete, wait, open, pay, hasAccess, post } = await ownerAtPage();
  await post("subscribe");
  wait(100);
  await post("subscribe");
  expect([await hasAccess(athlete), (await open()).length]).toEqual([false, 1]);
  await pay();
  expect([await hasAccess(athlete), (await open()).length]).toEqual([false, 0]);
  await post("subscribe");
  expect([await hasAccess(athlete), (await open()).length]).toEqual([true, 1]);
});

test("an open invoice stays with its club, and the operator's list names who was billed", async () => {
  const club = await ownerAtPage();
  const { backend, page, admin, coach, wait, open, hasAccess, post } = club;
  await page.post("subscribe");
  await handOverAndLeave(club);
  expect((await listInvoices(backend.db)).split("\t").slice(3)).toEqual([admin.email, "Test club"]);
  wait(10);
  await admin.api.createClub(NEW_CLUB);
  await post("subscribe");
  expect(await page.text()).toMatch(new RegExp(`<p>Test club</p>.*${(await open())[0].id}`, "s"));
  wait(4);
  expect([await hasAccess(admin), await hasAccess(coach)]).toEqual([true, false]);
});

test.each([
  ["leaves", ({ api }) => api.leaveClub()],
  ["steps down", (owner) => owner.api.setMemberRole({ params: owner, body: { role: "coach" } })],
])("when the owner %s, the plan runs out its period and nobody else is billed", async (_, go) => {
  const { backend, page, admin, coach, wait, open, pay, hasAccess } = await ownerAtPage();
  await page.post("subscribe");
  await pay();
  await admin.api.setMemberRole({ params: coach, body: { role: "admin" } });
  await go(admin);
  const heir = await openPage(backend);
  await heir.signIn(coach.email);
  expect(await heir.text()).toMatch(/is cancelled.*"subscribe".*Billed to an earlier owner/s);
  wait(27);
  expect(await hasAccess(coach)).toBe(true);
  wait(5);
  expect([await hasAccess(coach), await open()]).toEqual([false, []]);
});

test("Subscribe says what is due and when, with the trial unused and during it", async () => {
  const { backend, page } = await ownerAtPage({ timezone: "UTC" });
  const question = async () => (await page.load("/billing?ask=subscribe")).body;
  const dates = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" });
  const day = (days) => dates.format(backend.now() + days * DAY);
  expect(await question()).toContain(`An invoice for €29.00 comes today (pay by ${day(14)})`);
  expect(await question()).toContain("has not used its free trial");
  await page.post("trial");
  expect(await question()).toContain(`€29.00 comes on ${day(14)} (pay by ${day(28)})`);
  expect(await question()).not.toContain("free trial");
});

test("admins learn of an open invoice as soon as its period begins", async () => {
  const { page, admin, athlete, wait, pay } = await ownerAtPage();
  const isOpen = async ({ api }) => (await api.getClub()).invoiceOpen;
  for (const action of ["trial", "subscribe"]) await page.post(action);
  expect(await isOpen(admin)).toBe(false);
  wait(14);
  expect([await isOpen(admin), await isOpen(athlete)]).toEqual([true, null]);
  await pay();
  expect(await isOpen(admin)).toBe(false);
});

test.each([
  ["trial", "Start the trial now?"],
  ["subscribe", "Subscribe for €29.00 a month?"],
  ["cancel", "Cancel the subscription?"],
])("%s asks first", async (change, question) => {
  const { page, admin } = await ownerAtPage();
  if (change === "cancel") await page.post("subscribe");
  const before = await admin.api.getClub();
  expect(await page.text()).toContain(`name="ask" value="${change}"`);
  expect(await page.text()).not.toContain(`/billing/${change}`);
  const { body } = await page.load(`/billing?ask=${change}`);
  expect([body.includes(question), body.includes(`/billing/${change}`)]).toEqual([true, true]);
  expect(await admin.api.getClub()).toEqual(before);
});

test("reloading the page, also after a wrong code, leaves the code good", async () => {
  const { backend, admin } = await startClub();
  const { email } = admin;
  const page = await openPage(backend);
  const sent = await page.post("code", { email });
  const code = backend.codes.get(email);
  const refused = await page.post("sign-in", { email, code: "12" });
  for (const { statusCode, headers } of [sent, refused]) {
    expect(statusCode).toBe(303);
    for (let reload = 0; reload < 6; reload++)
      expect((await page.load(headers.location)).body).toContain(`code to ${email}`);
  }
  expect((await page.load("/billing?step=email")).body).toContain("Send code");
  await page.post("sign-in", { email, code });
  expect(await page.text()).toContain("Test club");
});

test("a mail failure says so, and keeps the email", async () => {
  const backend = await startBackend();
  jest.spyOn(backend.mailer, "sendCode").mockRejectedValue(new Outage("mailFailed", "Down", null));
  const reply = await (await openPage(backend)).post("code", { email: "owner@example.org" });
  expect(reply.statusCode).toBe(503);
  expect(reply.body).toMatch(/value="owner@example.org".*could not send the email/s);
});

test("a fault of the server's is not passed off as a refusal", async () => {
  const backend = await startBackend({ LOG_LEVEL: "silent" });
  const { id, email } = await backend.addUser();
  await backend.addClub({ [id]: "admin" });
  const page = await openPage(backend);
  await page.signIn(email);
  for (const method of ["transaction", "insertInto"] as const)
    jest.spyOn(backend.db, method).mockImplementation(() => {
      throw new Error("Down");
    });
  const statuses: number[] = [];
  for (const action of ["trial", "code", "sign-in"])
    statuses.push((await page.post(action, { email })).statusCode);
  for (const method of ["transaction", "insertInto"]) backend.db[method].mockRestore();
  expect(statuses).toEqual([500, 500, 500]);
});

test("of 50 trials at once one starts, and it gives the members 14 days", async () => {
  const { admin, athlete, backend } = await startClub();
  const statuses = await Promise.all(
    Array.from({ length: 50 }, () => statusOf(admin.api.startTrial())),
  );
  expect(statuses.sort()).toEqual([200, ...Array(49).fill(409)]);
  backend.clock.offset = 13.9 * DAY;
  expect(await athlete.api.getClub()).toMatchObject({ planStatus: "trial", trialUsed: true });
  backend.clock.offset = 14 * DAY;
  expect(await athlete.api.getClub()).toMatchObject({ planStatus: "lapsed" });
  await expect(admin.api.startTrial()).rejects.toMatchObject({ failure: { code: "trialUsed" } });
});

test("the first period starts when the trial ends, and none is billed twice", async () => {
  const { page, admin, wait, open, pay } = await ownerAtPage();
  await page.post("trial");
  await Promise.all([page.post("subscribe"), page.post("subscribe")]);
  expect(await open()).toEqual([]);
  wait(14);
  const [first] = await open();
  await pay();
  wait(35);
  await Promise.all([open(), open(), open()]);
  const [second, ...others] = await open();
  expect(first.periodStart).toBe((await admin.api.getClub()).trialEndsAt);
  expect(second).toMatchObject({ periodStart: first.periodEnd, amountCents: 2900 });
  expect(others).toEqual([]);
});

test("a cancelled plan runs to the end of its period, and resuming bills nothing more", async () => {
  const { page, admin, wait, open } = await ownerAtPage();
  for (const action of ["subscribe", "cancel", "subscribe", "cancel"]) await page.post(action);
  expect(await page.text()).toContain("The plan is cancelled");
  expect((await admin.api.getClub()).planStatus).toBe("active");
  expect((await page.post("trial")).statusCode).toBe(409);
  wait(100);
  expect((await admin.api.getClub()).planStatus).toBe("lapsed");
  expect(await open()).toHaveLength(1);
});

test("a club that closes is billed no further, and its owner can still read the open invoice", async () => {
  const { backend, outsider } = await startClub();
  const page = await openPage(backend);
  await page.signIn(outsider.email);
  await page.post("subscribe");
  await outsider.api.leaveClub();
  backend.clock.offset += 100 * DAY;
  const [invoice, ...others] = await listOpenInvoices(backend.db, backend.now());
  await page.signIn(outsider.email);
  expect(await page.text()).toMatch(new RegExp(`Open: €29.00.*${invoice.id}`, "s"));
  expect([others, (await page.text()).includes('name="ask"')]).toEqual([[], false]);
});

test("an invoice that the operator marks shows as paid", async () => {
  const { page, backend, open, pay } = await ownerAtPage();
  await page.post("subscribe");
  expect(await page.text()).toContain("Open: €29.00");
  expect(await markInvoicePaid(backend.db, "unknown", backend.now())).toBe(false);
  expect(await pay()).toBe(true);
  expect(await page.text()).toContain("Paid: €29.00");
  expect(await open()).toEqual([]);
});

test("an owner sees no other club's invoice, and is told why there is no second trial", async () => {
  const { backend, page, outsider, coach } = await ownerAtPage();
  await page.post("subscribe");
  const other = await openPage(backend);
  await other.signIn(outsider.email);
  expect(await other.text()).not.toContain("Open: €29.00");
  expect((await outsider.api.getClub()).invoiceOpen).toBe(false);
  await other.post("trial");
  await coach.api.signOutOthers();
  for (const { post } of [page, other])
    expect(await post("trial")).toMatchObject({
      statusCode: 409,
      body: expect.stringContaining("Test club"),
    });
});

test("the club's name is text", async () => {
  const { page } = await ownerAtPage({ name: "<b>O'Neil</b>" });
  expect(await page.text()).toContain("&#60;b&#62;O&#39;Neil&#60;/b&#62;");
});

test("the cookie is hidden from scripts and other sites, and opens no REST call", async () => {
  const { signedIn, backend } = await ownerAtPage();
  const cookie = signedIn.cookies.find(({ name }) => name === "billingVisit");
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: "Strict", path: "/billing" });
  const headers = { authorization: `Bearer ${cookie.value}` };
  expect((await backend.server.inject({ url: "/me", headers })).statusCode).toBe(401);
});

test.each(["trial", "subscribe", "cancel", "sign-out", "code", "sign-in"])(
  "%s is refused without the page's token",
  async (action) => {
    const { page, admin } = await ownerAtPage();
    const reply = await page.post(action, { _csrf: "stale" });
    expect([reply.statusCode, (await admin.api.getClub()).planStatus]).toEqual([403, "none"]);
    expect(reply.body).toContain("This page has expired");
  },
);

test.each(["athlete", "coach", "leaver"])("the %s cannot manage billing", async (who) => {
  const club = await startClub();
  const page = await openPage(club.backend);
  expect((await page.signIn(club[who].email)).body).toContain("does not own a club");
  expect((await page.post("subscribe")).statusCode).toBe(401);
});

test.each([
  ["after an hour", ({ wait }) => wait(1 / 24)],
  ["on signing out", ({ page }) => page.post("sign-out")],
  ["when the owner hands over", handOverAndLeave],
])("a visit can change nothing more %s", async (_, end) => {
  const visit = await ownerAtPage();
  const kept = { ...visit.page.cookies };
  await end(visit);
  Object.assign(visit.page.cookies, kept);
  expect((await visit.page.post("subscribe")).statusCode).toBe(401);
});

test("a bad email, a wrong code and too many codes each say so", async () => {
  const backend = await startBackend();
  const page = await openPage(backend);
  const email = "owner@example.org";
  expect((await page.post("code", { email: "owner@" })).body).toMatch(
    /value="owner@".*Type an email/s,
  );
  const { headers } = await page.post("sign-in", { email, code: "12" });
  expect((await page.load(headers.location)).body).toContain("That code is wrong");
  for (let sent = 0; sent < 5; sent++) await page.post("code", { email });
  const sixth = await page.post("code", { email });
  expect((await page.load(sixth.headers.location)).body).toContain("no new one was sent");
  await allowanceOf(backend, ADDRESS_GUESSES, "127.0.0.1").spend(199);
  const refused = await page.post("sign-in", { email, code: "12" });
  expect((await page.load(refused.headers.location)).body).toContain("Too many tries");
  await allowanceOf(backend, ADDRESS_REQUESTS, "127.0.0.1").spend(194);
  expect((await page.post("code", { email })).body).toMatch(/value="owner@example.org".*Too many/s);
});

test("an owner whose codes a stranger has guessed at signs in with the next", async () => {
  const { backend, admin } = await startClub();
  const { email } = admin;
  const [strangers, page] = [await openPage(backend), await openPage(backend)];
  await strangers.post("code", { email });
  const code = backend.codes.get(email) === "000000" ? "111111" : "000000";
  for (let guess = 0; guess < 10; guess++) await strangers.post("sign-in", { email, code });
  await page.signIn(email);
  expect(backend.codes.get(email)).toHaveLength(16);
  expect(await page.text()).toContain("Test club");
});
