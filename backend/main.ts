import { mkdirSync } from "node:fs";
import { join } from "node:path";
import serveFiles from "@fastify/static";
import { readConfig } from "./config";
import { createServer } from "./createServer";
import { openDatabase } from "./db/openDatabase";
import { consoleMailer } from "./mail/mailer";

const serve = async (): Promise<void> => {
  const config = readConfig(process.env);
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(
    config.databaseUrl
      ? { url: config.databaseUrl }
      : { file: join(config.dataDir, "shot-log.sqlite") },
  );
  const server = await createServer({ config, db, mailer: consoleMailer, now: () => Date.now() });
  await server.register(serveFiles, { root: join(__dirname, "../dist/web") });
  const address = await server.listen({ host: config.host, port: config.port });
  console.log(`Shot Log is running at ${address}`);
};

void serve();
