import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import type { FastifyInstance } from "fastify";
import type { Backend } from "../backend";
import type { Config } from "../config";
import { createServer } from "../createServer";
import { openDatabase } from "../db/openDatabase";
import { browserApp } from "../http/browserApp";
import { createMailer } from "../mail/mailer";

/** How long requests under way may take once the server is told to stop. */
const GRACE_MS = 5000;

const listen = async (server: FastifyInstance, { host, port }: Config): Promise<string> => {
  await server.ready();
  try {
    return await server.listen({ host, port });
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === "EADDRINUSE"
      ? new Error(`Port ${port} is in use. Stop what uses it, or set PORT to another.`)
      : new Error(`Cannot listen on ${host}:${port}. Check HOST and PORT.`, { cause: error });
  }
};

const closeOnSignal = (server: FastifyInstance): void => {
  // Under npm, Ctrl+C arrives twice. Closing a second time does nothing.
  const close = (): void => {
    setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
    void server.close();
  };
  process.on("SIGINT", close).on("SIGTERM", close);
};

export const openBackend = async (config: Config): Promise<Backend> => {
  const { database } = config;
  const mailer = createMailer(config);
  try {
    if ("file" in database) mkdirSync(dirname(database.file), { recursive: true });
    return { config, mailer, db: await openDatabase(database), now: () => Date.now() };
  } catch (cause) {
    const place = "file" in database ? database.file : "the database at DATABASE_URL";
    throw new Error(`Cannot open ${place}.`, { cause });
  }
};

/** Serves the API, and the browser app from `appFolder`, until the process is told to stop. */
export const serve = async (backend: Backend, appFolder: string): Promise<string> => {
  const server = await createServer(backend);
  server.addHook("onClose", () => backend.db.destroy());
  await server.register(browserApp, { root: appFolder });
  const address = await listen(server, backend.config);
  closeOnSignal(server);
  return `Shot Log is running at ${address}`;
};
