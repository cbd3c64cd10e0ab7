import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { createServer, request as forward } from "node:http";
import type { AddressInfo } from "node:net";
import { sessionPacking } from "../src/services/store/sessionPacking";
import { buildHistory, buildSession } from "../testing/builders/sessionBuilders";
import {
  button,
  field,
  finishSession,
  keyShots,
  openTab,
  shown,
  signIn,
  snap,
  startSession,
  tap,
} from "./support/steps";
import { countStorage, readStorage, storageKey, writeStorage } from "./support/storeSessions";
import { expect, signedInTest as test } from "./support/test";

const totalsOnServer = async ({ api }) =>
  (await api.listSessions({ query: {} })).items.map((session) => session.totalTenths);

const logSession = async (page, scores: string[]) => {
  await startSession(page);
  await keyShots(page, scores);
  await finishSession(page);
  await tap(page, "Back");
};

/** Stands in front of the backend. Once deployed, it serves a version whose German file is new. */
const openSite = async (backendUrl: string) => {
  const german = readdirSync("dist/web", { recursive: true, encoding: "utf8" }).find(
    (file) =>
      /app-\w+\.js$/.test(file) && readFileSync(`dist/web/${file}`).includes("Einstellungen"),
  )!;
  const renamed = german.replace("app-", "app-next-");
  const files = new Map<string, string | null>();
  const server = createServer((request, reply) => {
    const { url = "", method, headers } = request;
    const text = files.get(url);
    if (text === null) reply.writeHead(404).end();
    else if (text) reply.writeHead(200, { "content-type": "text/javascript" }).end(text);
    else
      request.pipe(
        forward(backendUrl + url, { method, headers }, (answer) =>
          answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
        ),
      );
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    german: `/${german}`,
    deploy: () =>
      files
        .set("/sw.js", readFileSync("dist/web/sw.js", "utf8").replace(german, renamed))
        .set(`/${german}`, null)
        .set(`/${renamed}`, "// The next version"),
    close: () => server.close().closeAllConnections(),
  };
};

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance 11", async ({ page, context, user }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await page.reload();
    await logSession(page, ["10.4", "9.8", "10.1"]);
    await page.reload();
    await openTab(page, "History");
    await expect(button(page, /^Rifle training, 30\.3.*Not synced yet/)).toBeVisible();
    await openTab(page, "Settings");
    await tap(page, /^Sync: /);
    await expect(shown(page, "Needs connection")).toBeVisible();
    await snap(page, "sync-offline");
    expect(await totalsOnServer(user)).toEqual([]);

    await context.setOffline(false);
    await expect(shown(page, "Status: Up to date")).toBeVisible();
    await snap(page, "sync-done");
    expect(await totalsOnServer(user)).toEqual([303]);
    await tap(page, "Back");
    await openTab(page, "History");
    await expect(button(page, /^Rifle training, 30\.3/)).not.toHaveAccessibleName(/Not synced/);
  });

  test("an update leaves an open page its files and its shots", async ({ page, backend, user }) => {
    const site = await openSite(backend.url);
    await signIn(page, { ...backend, url: site.url }, user.email);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await startSession(page);
    await keyShots(page, ["10.4"]);

    site.deploy();
    await page.evaluate(() => void navigator.serviceWorker.ready.then((worker) => worker.update()));
    const kept = () =>
      page.evaluate(
        async (url) => !!(await caches.match(url, { ignoreSearch: true })),
        site.german,
      );
    await expect.poll(kept).toBe(false);
    await keyShots(page, ["9.8"]);
    // The worker has dropped the old version's file, but the browser's own cache still has it.
    expect(await page.evaluate(async (url) => (await fetch(url)).text(), site.german)).toContain(
      "Einstellungen",
    );

    await page.reload();
    await finishSession(page);
    await expect.poll(() => totalsOnServer(user)).toEqual([202]);
    site.close();
  });

  test("the worker keeps the app's files, and neither API answers nor the billing page", async ({
    page,
    backend,
  }) => {
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const billing = await page.goto(`${backend.url}/billing`);
    expect(billing!.fromServiceWorker()).toBe(false);
    const profile = page.waitForResponse(`${backend.url}/me`);
    await page.goto(backend.url);
    expect((await profile).fromServiceWorker()).toBe(false);

    const cached = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(stores.map((store) => store.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    const scripts = readdirSync("dist/web/_expo", { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".js"))
      .map((file) => `/_expo/${file}`);
    expect(cached).toEqual(
      expect.arrayContaining(["/index.html", expect.stringMatching(/VT323.*ttf$/), ...scripts]),
    );
    expect(cached.filter((path) => /^\/(scan|billing|changes|me)\b/.test(path))).toEqual([]);
  });
});

test("clearing the site's data under the open app costs no synced session", async ({
  page,
  context,
  backend,
  user,
}) => {
  const record = buildSession([9.5], { userId: user.id, startedAt: Date.now() - 3_600_000 });
  await user.api.putSession({ params: record, body: { editedAt: 1, record } });
  await page.reload();
  await button(page, /^Rifle training, 9\.5/).waitFor();
  const browser = await context.newCDPSession(page);
  await browser.send("Storage.clearDataForOrigin", { origin: backend.url, storageTypes: "all" });
  await logSession(page, ["10.4"]);
  await expect.poll(() => countStorage(page, storageKey(page, user.id, "session/"))).toBe(2);
  await signIn(page, backend, user.email);
  await openTab(page, "History");
  for (const card of [/^Rifle training, 9\.5/, /^Rifle training, 10\.4/])
    await expect(button(page, card)).toBeVisible();
});

test("deleting the account leaves nothing of it in the browser", async ({
  page,
  backend,
  user,
}) => {
  const record = buildSession([9.5], { userId: user.id });
  await user.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  await page.reload();
  await expect(button(page, /^Rifle training, 9\.5/)).toBeVisible();
  await openTab(page, "Settings");
  await tap(page, "Delete account");
  await snap(page, "delete-account");
  await tap(page, "Send code");
  await field(page, "Code").fill(await backend.takeCode(user.email));
  await snap(page, "delete-account-code");
  await tap(page, "Delete for good");
  await expect(shown(page, /^Your account is deleted, and/)).toBeVisible();
  await expect(field(page, "Email")).toBeVisible();
  await expect.poll(async () => JSON.stringify(await readStorage(page))).not.toContain(user.id);
  await expect(user.api.getProfile()).rejects.toThrow("accountDeleted");
});

test("two tabs pull one history together, while one of them logs", async ({
  page,
  context,
  backend,
  user,
}) => {
  await startSession(page, "Pistol");
  const second = await context.newPage();
  await second.goto(backend.url);
  await second.getByTestId("total").waitFor();
  await context.setOffline(true);
  for (const record of buildHistory(80, user.id))
    await user.api.putSession({ params: { id: record.id }, body: { editedAt: 1, record } });
  await page.bringToFront();
  await context.setOffline(false);
  await keyShots(page, Array(10).fill("9"));
  await expect.poll(() => countStorage(page, storageKey(page, user.id, "session/"))).toBe(80);
  for (const tab of [page, second]) await expect(tab.getByTestId("total")).toHaveText("90-0x");
});

test("two versions that do not fit together are shown, and one is chosen", async ({
  page,
  user,
}) => {
  const record = buildSession(Array(19).fill(9.5), { userId: user.id, plannedShots: 20 });
  const withLast = (id: number, tenths: number) => ({
    record: { ...record, shots: [...record.shots, { ...record.shots[0], id, tenths }] },
    editedAt: id,
    edits: { "*": 1, [id]: id },
  });
  await user.api.putSession({ params: { id: record.id }, body: withLast(100, 80) });
  const { record: mine, ...dated } = withLast(200, 70);
  const row = { id: mine.id, mark: "pending", ...dated, data: sessionPacking.pack(mine) };
  await writeStorage(page, {
    [storageKey(page, user.id, `session/${row.id}`)]: JSON.stringify(row),
  });
  await page.reload();
  await button(page, "Choose a version").waitFor();
  await snap(page, "log-two-versions");
  await tap(page, "Choose a version");
  for (const text of ["Shot 20: 7.0", "Shot 20: 8.0"])
    await expect(shown(page, text)).toBeVisible();
  await snap(page, "sync-two-versions");
  await tap(page, "Keep this phone’s");
  await snap(page, "sync-keep-question");
  await page.getByRole("dialog").getByRole("button", { name: "Keep this phone’s" }).tap();
  await expect(shown(page, "Status: Up to date")).toBeVisible();
  expect(await totalsOnServer(user)).toEqual([1875]);
});
