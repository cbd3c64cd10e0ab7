import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { type BackendProcess, spawnBackend } from "./backendProcess";
import { PHONE } from "./browser";
import { addUser, signIn } from "./steps";
import { paceTaps } from "./taps";

type Fixtures = {
  /** A new user, signed in on `page`. */
  user: Awaited<ReturnType<typeof addUser>>;
  /** Another phone, with storage of its own. */
  newPhone(options?: object): Promise<Page>;
  watch(context: BrowserContext): void;
};

export const test = base.extend<Fixtures, { backend: BackendProcess }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const backend = await spawnBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  // Every test fails on an uncaught error, or on a request to any host but this machine.
  watch: async ({ backend }, provide) => {
    const faults: string[] = [];
    await provide((context) => {
      context.on("weberror", (thrown) =>
        faults.push(String(thrown.error().stack ?? thrown.error())),
      );
      context.on("request", (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith("http") && hostname !== new URL(backend.url).hostname)
          faults.push(request.url());
      });
    });
    expect(faults).toEqual([]);
  },
  context: async ({ context, watch }, provide) => {
    watch(context);
    await provide(context);
  },
  page: ({ page }, provide) => provide(paceTaps(page)),
  user: async ({ page, backend }, provide) => {
    const user = await addUser(backend);
    await signIn(page, backend, user.email);
    await provide(user);
  },
  newPhone: async ({ browser, watch }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      watch(context);
      return paceTaps(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** The same, with a new user already signed in on `page`. */
export const signedInTest = test.extend<{ signedIn: void }>({
  signedIn: [({ user }, provide) => provide(void user), { auto: true }],
});

export { expect };
