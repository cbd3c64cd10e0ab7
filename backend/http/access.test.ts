import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { calls } from "../../src/validation/contract";
import { tableRows } from "../../testing/drivers/tableRows";
import { startBackend } from "../../testing/drivers/testBackend";
import { PRIVATE, startTour } from "../../testing/drivers/tour";

const PUBLIC = [
  "OPTIONS *",
  "GET /health",
  "GET /openapi.json",
  "POST /auth/code",
  "POST /auth/verify",
  "GET /billing",
  "GET /billing/style.css",
  "GET /billing/VT323.ttf",
  "GET /billing/Handjet.ttf",
  "POST /billing/code",
  "POST /billing/sign-in",
  "POST /billing/sign-out",
];

/** A backend, and every route that Fastify was given for it. */
const startWithRoutes = async () => {
  const routes = new Map();
  const listen = ({ fastify }) =>
    fastify.addHook("onRoute", ({ method, url, config }) => {
      for (const verb of [method].flat().filter((verb) => verb !== "HEAD")) {
        routes.set(`${verb} ${url.replace(/\/$/, "")}`, { method: verb, url, call: config?.call });
      }
    });
  subscribe("fastify.initialization", listen);
  const backend = await startBackend();
  unsubscribe("fastify.initialization", listen);
  await backend.server.ready();
  return { ...backend, routes };
};

test("every route but the public ones refuses a missing, made-up or revoked token", async () => {
  const { server, routes, addUser } = await startWithRoutes();
  const revoked = await addUser();
  await revoked.api.signOut();
  // The billing page's forms check this pair before they ask who is there.
  const page = await server.inject("/billing");
  const cookies = Object.fromEntries(page.cookies.map(({ name, value }) => [name, value]));
  const form = { "csrf-token": /name="_csrf" value="([^"]+)"/.exec(page.body)[1] };

  expect([...routes.keys()]).toEqual(expect.arrayContaining(PUBLIC));
  for (const [route, { method, url }] of routes) {
    if (PUBLIC.includes(route)) continue;
    for (const token of [{}, { authorization: "Bearer made-up" }, revoked.headers]) {
      const reply = await server.inject({ method, url, cookies, headers: { ...form, ...token } });
      expect([route, reply.statusCode]).toEqual([route, 401]);
    }
  }
});

test("the tour makes every call that the server answers, the billing page aside", async () => {
  const { routes } = await startWithRoutes();
  const toured = new Set((await startTour()).stops.map(({ name }) => calls[name]));
  const missed = [...routes]
    .filter(([route, { call }]) => !PUBLIC.includes(route) && !toured.has(call))
    .map(([route]) => route);
  expect(missed).toEqual(["trial", "subscribe", "cancel"].map((form) => `POST /billing/${form}`));
});

const idsIn = (value) => JSON.stringify(value).match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? [];

const rowsOf = async (db) =>
  Object.entries({ ...(await tableRows(db)), allowances: [] }).flatMap(([table, rows]) =>
    rows.map((row) => `${table} ${JSON.stringify(row)}`),
  );

const addOutsider = async ({ addUser, addClub }) => {
  const outsider = await addUser("Outsider");
  await addClub({ [outsider.id]: "admin" });
  return outsider;
};

const addClubmate = async ({ addUser }, admin) => {
  const clubmate = await addUser("Clubmate");
  const { club } = await admin.api.getProfile();
  if (club) await clubmate.api.joinClub({ body: { code: (await admin.api.getClub()).inviteCode } });
  return clubmate;
};

/** The request as it was, and with the intruder's own id for every user's. */
const disguises = async ({ db }, input, intruder) => {
  const users = await db.selectFrom("users").select("id").execute();
  const anyUser = new RegExp(users.map(({ id }) => id).join("|"), "g");
  const body = input.body && JSON.parse(JSON.stringify(input.body).replace(anyUser, intruder.id));
  return [input, { ...input, body }];
};

/** Walks the tour. An intruder repeats each request that `applies`, and must gain nothing. */
const intrude = async (addIntruder, applies) => {
  const { backend, admin, stops } = await startTour();
  const faults = [];
  for (const stop of stops) {
    const input = await stop.input();
    const known = idsIn(await rowsOf(backend.db));
    // A record has to exist before anyone can try to take it over.
    const creates = idsIn(input).some((id) => !known.includes(id));
    const own = creates ? await stop.send(input) : undefined;

    if (calls[stop.name].access !== "public" && applies(calls[stop.name])) {
      const before = await rowsOf(backend.db);
      const theirs = new Set(idsIn(before));
      const intruder = await addIntruder(backend, admin);
      for (const attempt of await disguises(backend, input, intruder)) {
        const { statusCode, body } = await stop.send(attempt, intruder.headers);
        const after = new Set(await rowsOf(backend.db));
        const gains = {
          failure: statusCode >= 500,
          admission: statusCode < 400 && idsIn(attempt).some((id) => theirs.has(id)),
          leak:
            (body.includes(PRIVATE) && !JSON.stringify(attempt).includes(PRIVATE)) ||
            idsIn(body).some((id) => theirs.has(id)),
          change: before.some((row) => !after.has(row)),
        };
        for (const gain in gains)
          if (gains[gain]) faults.push(`${stop.name}: ${gain}, ${statusCode}`);
      }
    }

    const { statusCode, body } = own ?? (await stop.send(input));
    if (statusCode !== 200) faults.push(`${stop.name} failed for its own caller: ${body}`);
  }
  return faults;
};

test("another club's admin is refused every record, and sees and changes none", async () => {
  expect(await intrude(addOutsider, () => true)).toEqual([]);
});

test("a fellow athlete is refused every record but those that a club shares", async () => {
  const shared = ({ method, access, path }) =>
    ["/me", "/club/join"].includes(path) ||
    (method === "GET" && access === "member" && !/^\/(fees|bookings)(\/:id)?$/.test(path));
  expect(await intrude(addClubmate, (call) => !shared(call))).toEqual([]);
});
