import { existsSync } from "node:fs";
import Sqlite from "better-sqlite3";
import type { DatabaseAddress } from "../db/openDatabase";

/** Copies one consistent state, also while a server writes. It migrates nothing. */
export const backUp = (database: DatabaseAddress, file: string): string => {
  if ("url" in database) {
    throw new Error(`Back PostgreSQL up with: pg_dump -Fc -f FILE "$DATABASE_URL"`);
  }
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
  try {
    const source = new Sqlite(database.file, { fileMustExist: true });
    source.prepare("vacuum into ?").run(file);
    source.close();
  } catch (cause) {
    throw new Error(`Cannot copy ${database.file} to ${file}.`, { cause });
  }
  return `Saved ${file}`;
};
