import { startMailServer } from "../../testing/fakes/mailServer";
import { startBackend } from "../../testing/drivers/testBackend";
import { readConfig } from "../config";
import { createMailer } from "./mailer";

const email = "ann@example.org";
let mail;

afterEach(() => mail?.close());

const start = async (options = {}, changeUrl = (url) => url) => {
  mail = await startMailServer(options);
  const SMTP_URL = changeUrl(mail.settings.SMTP_URL);
  const backend = await startBackend({ ...mail.settings, SMTP_URL, LOG_LEVEL: "silent" });
  const post = (url, payload) => backend.server.inject({ method: "POST", url, payload });
  return { ...backend, post };
};

test("the code arrives by SMTP, is not in the answer, and signs in", async () => {
  const { post } = await start();
  expect((await post("/auth/code", { email })).json()).toEqual({ delivery: "mail" });
  expect(mail.inbox).toEqual([
    { to: [email], message: expect.stringContaining("Subject: Your Shot Log code") },
  ]);
  expect((await post("/auth/verify", { email, code: mail.lastCode() })).statusCode).toBe(200);
});

test("the mail is in the language asked for, or else in the account's", async () => {
  const { post, addUser, db } = await start();
  await addUser("Ann", email);
  await db.updateTable("users").set({ language: "sv" }).execute();
  await post("/auth/code", { email, language: "de" });
  await post("/auth/code", { email });
  const languages = mail.inbox.map(({ message }) => /Content-Language: (\w+)/.exec(message)[1]);
  expect(languages).toEqual(["de", "sv"]);
});

test("a mail server that refuses the mail, or is down, is named as the cause", async () => {
  const { post } = await start({ onRcptTo: (_to, _session, done) => done(new Error("Full")) });
  const refused = await post("/auth/code", { email });
  await mail.close();
  for (const reply of [refused, await post("/auth/code", { email })]) {
    expect([reply.statusCode, reply.json().code]).toEqual([503, "mailFailed"]);
  }
});

test("sends that fail do not count against the email", async () => {
  let busy = Object.assign(new Error("Try later"), { responseCode: 421 });
  const { post } = await start({ onMailFrom: (_from, _session, done) => done(busy) });
  const failed = await Promise.all([1, 2, 3, 4, 5].map(() => post("/auth/code", { email })));
  expect(failed.map((reply) => reply.statusCode)).toEqual(Array(5).fill(503));
  busy = undefined;
  expect((await post("/auth/code", { email })).json()).toEqual({ delivery: "mail" });
  expect((await post("/auth/verify", { email, code: mail.lastCode() })).statusCode).toBe(200);
});

test("a send has one deadline of ten seconds, which also ends its connection", async () => {
  const deadline = new AbortController();
  const timeout = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(deadline.signal);
  let onClose;
  const closed = new Promise((resolve) => (onClose = resolve));
  const { post } = await start({ onRcptTo: () => deadline.abort(), onClose });
  expect((await post("/auth/code", { email })).json().code).toBe("mailFailed");
  expect(timeout.mock.calls).toEqual([[10_000]]);
  await closed;
});

test("a long code's mail says why it is long, and to update an app that asks for six digits", async () => {
  const { post } = await start();
  await post("/auth/code", { email });
  const code = mail.lastCode() === "000000" ? "111111" : "000000";
  for (let guess = 0; guess < 10; guess++) await post("/auth/verify", { email, code });
  await post("/auth/code", { email });
  expect(mail.inbox.at(-1).message.replaceAll("=\r\n", "")).toMatch(
    /code is \d{4} \d{4} \d{4} \d{4}.*several wrong codes.*update it/s,
  );
  expect((await post("/auth/verify", { email, code: mail.lastCode() })).statusCode).toBe(200);
});

test("a password is not sent to a mail server without TLS", async () => {
  const onAuth = jest.fn((_auth, _session, done) => done(null, { user: "club" }));
  const { post } = await start({ allowInsecureAuth: true, onAuth }, (url) =>
    url.replace("//", "//club:secret@"),
  );
  expect((await post("/auth/code", { email })).statusCode).toBe(503);
  expect(onAuth).not.toHaveBeenCalled();
});

test("codes are printed only outside production", () => {
  expect(createMailer(readConfig({})).delivery).toBe("console");
  expect(() => createMailer(readConfig({ NODE_ENV: "production" }))).toThrow("Set SMTP_URL");
});
