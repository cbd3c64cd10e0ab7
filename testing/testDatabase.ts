import { openDatabase } from "../backend/db/openDatabase";

export const openTestDatabase = async () => {
  const db = await openDatabase({ file: ":memory:" });
  return { db, drop: () => db.destroy() };
};
