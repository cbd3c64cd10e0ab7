import { join } from "node:path";
import { version } from "../package.json";
import { backUp } from "./commands/backup";
import { describeFault } from "./commands/describeFault";
import { grantUntil, listInvoices, markPaid, signOutAll, withDatabase } from "./commands/operator";
import { openBackend, serve } from "./commands/serve";
import { serveDemo } from "./commands/serveDemo";
import { type Config, readConfig } from "./config";

const APP_FOLDER = join(__dirname, "../dist/web");

const USAGE = `Usage:
  shot-log                          Serve the backend and the browser app
  shot-log --demo                   Serve a sample club, and keep nothing
  shot-log backup FILE              Copy the SQLite database to a new file
  shot-log sign-out-all             Make everyone sign in again
  shot-log grant-premium EMAIL DAY  Give the paid tier through DAY (YYYY-MM-DD)
  shot-log invoices                 List the clubs' open invoices
  shot-log mark-paid ID             Record an invoice as paid
  shot-log --version

Settings come from the environment: HOST, PORT, DATA_DIR, DATABASE_URL, SMTP_URL,
MAIL_FROM, TRUST_PROXY, LOG_LEVEL, LOCAL_BILLING and NODE_ENV.`;

const settings = (): Config => readConfig(process.env);

/** Each takes its arguments, and gives what to print. */
const COMMANDS = new Map<string | undefined, (...words: string[]) => Promise<string> | string>([
  [undefined, async () => serve(await openBackend(settings()), APP_FOLDER)],
  ["--demo", () => serveDemo(process.env, APP_FOLDER)],
  ["backup", (file) => backUp(settings().database, file)],
  ["sign-out-all", () => withDatabase(settings().database, signOutAll)],
  [
    "grant-premium",
    (email, day) => withDatabase(settings().database, (db) => grantUntil(db, email, day)),
  ],
  ["invoices", () => withDatabase(settings().database, listInvoices)],
  ["mark-paid", (id) => withDatabase(settings().database, (db) => markPaid(db, id))],
  ["--version", () => version],
  ["--help", () => USAGE],
  ["-h", () => USAGE],
]);

const main = async ([name, ...words]: string[]): Promise<void> => {
  // The database and its backups hold every user's records.
  process.umask(0o077);
  const command = COMMANDS.get(name);
  if (command?.length !== words.length) throw new Error(USAGE);
  console.log(await command(...words));
};

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeFault(error));
  process.exit(1);
});
