import type { Timetable } from "../../src/validation/contract/timetable";
import type { Db } from "../db/tables";

export const loadTimetable = async (db: Db, clubId: string): Promise<Timetable> => {
  const hours = await db
    .selectFrom("openHours")
    .select(["weekday", "opens", "closes"])
    .distinct()
    .where("clubId", "=", clubId)
    .orderBy("weekday")
    .orderBy("opens")
    .execute();
  const closed = await db
    .selectFrom("closedDates")
    .select("date")
    .where("clubId", "=", clubId)
    .orderBy("date")
    .execute();
  return { hours, closedDates: closed.map(({ date }) => date) };
};

export const replaceTimetable = async (
  transaction: Db,
  clubId: string,
  { hours, closedDates }: Timetable,
): Promise<Timetable> => {
  await transaction.deleteFrom("openHours").where("clubId", "=", clubId).execute();
  await transaction.deleteFrom("closedDates").where("clubId", "=", clubId).execute();
  const open = hours.map((opening) => ({ ...opening, clubId }));
  const closed = [...new Set(closedDates)].map((date) => ({ date, clubId }));
  if (open.length > 0) await transaction.insertInto("openHours").values(open).execute();
  if (closed.length > 0) await transaction.insertInto("closedDates").values(closed).execute();
  return loadTimetable(transaction, clubId);
};
