import { startBackend } from "../../testing/drivers/testBackend";

const DAY = 86_400_000;
const PRODUCTION = {
  NODE_ENV: "production",
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "codes@example.org",
};

const start = async (environment = {}) => {
  const backend = await startBackend(environment);
  const user = await backend.addUser();
  const send = (offer, purchasedAt = backend.now()) =>
    user.api.sendReceipt({ body: { offer, purchasedAt } });
  return { ...backend, user, send };
};

test("a receipt grants its period once, however often and late it is sent", async () => {
  const { send, now, clock } = await start();
  const purchasedAt = now();
  const granted = { paid: true, premiumUntil: purchasedAt + 31 * DAY };
  expect(await Promise.all([send("month", purchasedAt), send("month", purchasedAt)])).toEqual([
    granted,
    granted,
  ]);
  clock.offset = 32 * DAY;
  expect(await send("month", purchasedAt)).toEqual({ ...granted, paid: false });
});

test("a receipt never shortens the tier, and grants it to nobody else", async () => {
  const { send, addUser } = await start();
  const other = await addUser();
  const { premiumUntil } = await send("year");
  expect((await send("month")).premiumUntil).toBe(premiumUntil);
  expect((await other.api.getProfile()).premiumUntil).toBeNull();
});

test("a receipt from the future is refused", async () => {
  const { send, now } = await start();
  await expect(send("month", now() + 2 * DAY)).rejects.toThrow("receiptFromFuture");
});

test("in production no request grants the tier", async () => {
  const { send, user, server } = await start(PRODUCTION);
  expect(await user.api.getOffers()).toEqual({ offers: [] });
  await expect(send("year")).rejects.toMatchObject({
    failure: { status: 403, code: "purchasesOff" },
  });
  const profile = await user.api.getProfile();
  const payload = { ...profile, premiumUntil: Date.UTC(2099, 0) };
  await server.inject({ method: "PUT", url: "/me", headers: user.headers, payload });
  expect((await user.api.getProfile()).premiumUntil).toBeNull();
});

test("an operator can switch test purchases on in production", async () => {
  const { send } = await start({ ...PRODUCTION, LOCAL_BILLING: "true" });
  expect((await send("month")).paid).toBe(true);
});
