import type { Migration } from "kysely";
import { alignReminders } from "../../bookings/reminders";
import type { Db } from "../tables";

export const clubRecords: Migration = {
  up: async (db: Db) => {
    const { schema } = db;
    await schema.dropIndex("clubsByFounder").execute();
    await schema.alterTable("clubs").dropColumn("founderId").execute();
    await schema.alterTable("bookings").addColumn("cancelledByClubAt", "bigint").execute();
    await schema.alterTable("fees").addColumn("description", "text").execute();
    await schema.alterTable("entries").addColumn("average", "integer").execute();
    await schema
      .createIndex("entriesByStart")
      .on("entries")
      .columns(["competitionId", "startTime"])
      .execute();
    // Earlier formats kept a booking's reminder when the range closed at its time.
    for (const club of await db.selectFrom("clubs").selectAll().execute())
      await alignReminders(db, club, Date.now());
  },
};
