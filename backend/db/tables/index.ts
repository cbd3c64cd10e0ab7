import type { Kysely } from "kysely";
import type { AccountTables } from "./accounts";
import type { ClubTables } from "./clubs";
import type { RangeTables } from "./range";
import type { RecordTables } from "./records";

export type Tables = AccountTables & ClubTables & RecordTables & RangeTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
