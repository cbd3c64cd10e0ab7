import { randomUUID } from "node:crypto";
import { issueToken } from "../../backend/accounts/tokens";
import { ensureUser } from "../../backend/accounts/users";
import { readConfig } from "../../backend/config";
import { createServer } from "../../backend/createServer";
import { createMailer } from "../../backend/mail/mailer";
import { createApi } from "../../src/services/api/api";
import { createTransport } from "../fakes/standIn";
import { borrowDatabase } from "./borrowDatabase";

export const SERVER_URL = "http://backend.internal";

const open = new Set<() => Promise<void>>();

afterEach(async () => {
  await Promise.all([...open].map((close) => close()));
});

/** The real backend, in process, on an empty database. It closes when the test ends. */
export const startBackend = async (environment = {}, address?: { file: string }) => {
  const { db, giveBack } = await borrowDatabase(address);
  const codes = new Map<string, string>();
  const clock = { offset: 0, set: (instant: number) => (clock.offset = instant - Date.now()) };
  const now = () => Date.now() + clock.offset;
  const config = readConfig(environment);
  const recorder = {
    delivery: "mail" as const,
    sendCode: async (email, code) => void codes.set(email, code),
  };
  const backend = { config, db, mailer: config.smtp ? createMailer(config) : recorder, now };
  const server = await createServer(backend);
  const close = async () => {
    if (open.delete(close)) await server.close().then(giveBack);
  };
  open.add(close);

  /** A signed-in user with a finished profile, and the real API client for them. */
  const addUser = async (name = "Shooter", email = `${randomUUID()}@example.org`) => {
    const id = await ensureUser(db, email, now());
    await db.updateTable("users").set({ name }).where("id", "=", id).execute();
    // Tests move the clock on by years, and this token must not expire from it.
    const token = await issueToken(db, id, Date.UTC(9999, 0));
    const api = createApi({
      serverUrl: SERVER_URL,
      token: async () => token,
      onSignedOut: () => {},
      transport: createTransport(server).transport,
    });
    return { id, name, email, token, api, headers: { authorization: `Bearer ${token}` } };
  };

  /** Makes a club of these users, keyed by id with their roles. The first owns it. */
  const addClub = async (roles: Record<string, "athlete" | "coach" | "admin">, fields = {}) => {
    const id = randomUUID();
    await db
      .insertInto("clubs")
      .values({
        id,
        name: "Test club",
        lanes: 10,
        timezone: "Europe/Berlin",
        inviteCode: id.slice(0, 8).toUpperCase(),
        ownerId: Object.keys(roles)[0],
        createdAt: now(),
        ...fields,
      })
      .execute();
    for (const [userId, role] of Object.entries(roles)) {
      await db
        .insertInto("memberships")
        .values({ id: randomUUID(), userId, clubId: id, role, joinedAt: now() })
        .execute();
    }
    return id;
  };

  return { ...backend, server, codes, clock, addUser, addClub, close };
};

export type TestBackend = Awaited<ReturnType<typeof startBackend>>;
