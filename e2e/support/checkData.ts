import { readFileSync } from "node:fs";
import { join } from "node:path";
import Papa from "papaparse";

/** The rows of one session in `real-sessions.csv`, from the folder that CHECK_DATA names. */
export const realSession = (name: string) =>
  Papa.parse<Record<string, string>>(
    readFileSync(join(process.env.CHECK_DATA!, "real-sessions.csv"), "utf8"),
    {
      header: true,
    },
  ).data.filter((row) => row.session === name);
