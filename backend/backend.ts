import type { Config } from "./config";
import type { Db } from "./db/tables";
import type { Mailer } from "./mail/mailer";

/** What every resource works with. */
export type Backend = { config: Config; db: Db; mailer: Mailer; now(): number };
