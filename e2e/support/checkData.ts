import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "csv-parse/sync";

/** The rows of one session in `real-sessions.csv`, from the folder that CHECK_DATA names. */
export const realSession = (name: string) =>
  parse<Record<string, string>>(readFileSync(join(process.env.CHECK_DATA!, "real-sessions.csv")), {
    columns: true,
  }).filter((row) => row.session === name);
