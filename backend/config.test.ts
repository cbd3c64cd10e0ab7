import { readConfig } from "./config";

test("with no settings, or empty ones, the server is local, on SQLite and trusts no proxy", () => {
  const config = readConfig({ HOST: "", PORT: " ", DATABASE_URL: "", SMTP_URL: "" });
  expect(config).toEqual(readConfig({}));
  expect(config).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    database: { file: expect.stringContaining(".shot-log") },
    smtp: undefined,
    trustedProxies: [],
  });
});

test("local purchases count in production only when the operator says so", () => {
  expect(readConfig({}).localBilling).toBe(true);
  expect(readConfig({ NODE_ENV: "production" }).localBilling).toBe(false);
  expect(readConfig({ NODE_ENV: "production", LOCAL_BILLING: "true" }).localBilling).toBe(true);
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number"],
  [{ PORT: "70000" }, "PORT must be a whole number"],
  [{ DATABASE_URL: "mysql://user:hunter2@localhost/shots" }, "DATABASE_URL must look like"],
  [{ SMTP_URL: "user:hunter2@localhost", MAIL_FROM: "a@example.org" }, "SMTP_URL must look like"],
  [{ SMTP_URL: "smtp://user:hunter2@localhost" }, "MAIL_FROM must be set"],
  [{ MAIL_FROM: "Shot Log" }, "MAIL_FROM must hold"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must list"],
  [{ LOG_LEVEL: "loud" }, "LOG_LEVEL must be one of"],
  [{ LOCAL_BILLING: "maybe" }, "LOCAL_BILLING must be true or false"],
])("%j is refused by name, and no password is shown", (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
  expect(() => readConfig(environment)).not.toThrow("hunter2");
});
