import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from "node:fs";
import Sqlite from "better-sqlite3";
import type { DatabaseAddress } from "../db/openDatabase";

const flush = (file: string): void => {
  const handle = openSync(file, "r+");
  fsyncSync(handle);
  closeSync(handle);
};

/**
 * Copies one consistent state, also while a server writes. It migrates nothing. The copy gets its
 * name only when it is whole and on the disk.
 */
export const backUp = (database: DatabaseAddress, file: string): string => {
  if ("url" in database) {
    throw new Error(`Back PostgreSQL up with: pg_dump -Fc -f FILE "$DATABASE_URL"`);
  }
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
  const unfinished = `${file}.unfinished-${Date.now()}`;
  try {
    const source = new Sqlite(database.file, { fileMustExist: true });
    source.prepare("vacuum into ?").run(unfinished);
    source.close();
    flush(unfinished);
    renameSync(unfinished, file);
  } catch (cause) {
    rmSync(unfinished, { force: true });
    throw new Error(`Cannot copy ${database.file} to ${file}.`, { cause });
  }
  return `Saved ${file}`;
};
