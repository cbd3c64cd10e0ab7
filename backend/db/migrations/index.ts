import type { Migration } from "kysely";
import { accounts } from "./001-accounts";
import { records } from "./002-records";
import { clubs } from "./003-clubs";
import { range } from "./004-range";
import { shots } from "./005-shots";
import { signIn } from "./006-sign-in";
import { clubRecords } from "./007-club-records";
import { practice } from "./008-practice";
import { removals } from "./009-removals";
import { quota } from "./010-quota";
import { limits } from "./011-limits";

/** The database's format version is the last of these. A released one never changes. */
export const migrations: Record<string, Migration> = {
  "001-accounts": accounts,
  "002-records": records,
  "003-clubs": clubs,
  "004-range": range,
  "005-shots": shots,
  "006-sign-in": signIn,
  "007-club-records": clubRecords,
  "008-practice": practice,
  "009-removals": removals,
  "010-quota": quota,
  "011-limits": limits,
};
