import { spawnBackend } from "./support/backendProcess";
import { addUser, field, tap } from "./support/steps";
import { expect, test } from "./support/test";

test("the app comes compressed, and only files named by content are kept", async ({
  page,
  backend,
}) => {
  const bundle = page.waitForResponse(/_expo\/static\/js\/.*index/);
  const start = await page.goto(backend.url);
  expect(start!.headers()["cache-control"]).toBe("no-cache");
  expect((await bundle).headers()).toMatchObject({
    "cache-control": expect.stringContaining("immutable"),
    "content-encoding": "gzip",
    "content-type": expect.stringContaining("javascript"),
  });
  await field(page, "Email").waitFor();
  expect((await page.request.get(`${backend.url}/shot-log.cjs`)).status()).toBe(404);
});

test("the app signs in at another server than the one that served it", async ({
  page,
  backend,
}) => {
  const other = await spawnBackend();
  try {
    const { email } = await addUser(other);
    await page.goto(backend.url);
    await tap(page, /^Server/);
    await field(page, "Server").fill(other.url);
    await field(page, "Email").fill(email);
    await tap(page, "Send code");
    await field(page, "Code").fill(await other.takeCode(email));
    await tap(page, "Sign in");
    await expect(page.getByRole("tab", { name: "History" })).toBeVisible();
  } finally {
    await other.stop();
  }
});
