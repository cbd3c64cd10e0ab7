import type { Migration } from "kysely";
import { key, mentions, ownedBy, required } from "./columns";

const INDEXES = {
  openHoursByClub: ["openHours", "clubId"],
  gunsByClub: ["guns", "clubId"],
  maintenanceByGun: ["maintenanceLogs", "gunId"],
  bookingsByClub: ["bookings", "clubId", "start"],
  bookingsByUser: ["bookings", "userId", "start"],
  feesByClub: ["fees", "clubId"],
  feesByUser: ["fees", "userId"],
  competitionsByClub: ["competitions", "clubId"],
  entriesByUser: ["entries", "userId"],
} as const;

export const range: Migration = {
  up: async ({ schema }) => {
    await schema
      .createTable("openHours")
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("weekday", "integer", required)
      .addColumn("opens", "text", required)
      .addColumn("closes", "text", required)
      .execute();
    await schema
      .createTable("closedDates")
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("date", "text", required)
      .addPrimaryKeyConstraint("closedDatesKey", ["clubId", "date"])
      .execute();
    await schema
      .createTable("guns")
      .addColumn("id", "text", key)
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("label", "text", required)
      .addColumn("kind", "text", required)
      .addColumn("serial", "text", required)
      .addColumn("status", "text", required)
      .execute();
    await schema
      .createTable("maintenanceLogs")
      .addColumn("id", "text", key)
      .addColumn("gunId", "text", ownedBy("guns"))
      .addColumn("date", "text", required)
      .addColumn("work", "text", required)
      .addColumn("byUserId", "text", mentions("users"))
      .addColumn("createdAt", "bigint", required)
      .execute();
    await schema
      .createTable("bookings")
      .addColumn("id", "text", key)
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("userId", "text", mentions("users"))
      .addColumn("lane", "integer", required)
      .addColumn("start", "bigint", required)
      .addColumn("end", "bigint", required)
      .addColumn("gunId", "text", mentions("guns"))
      .addColumn("recurrenceId", "text")
      .addColumn("status", "text", required)
      .execute();
    await schema
      .createTable("fees")
      .addColumn("id", "text", key)
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("userId", "text", mentions("users"))
      .addColumn("amountCents", "integer", required)
      .addColumn("dueDate", "text", required)
      .addColumn("paymentRef", "text")
      .addColumn("reportedAt", "bigint")
      .addColumn("paidAt", "bigint")
      .execute();
    await schema
      .createTable("feeInstructions")
      .addColumn("clubId", "text", (column) => ownedBy("clubs")(column).primaryKey())
      .addColumn("text", "text", required)
      .execute();
    await schema
      .createTable("competitions")
      .addColumn("id", "text", key)
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("name", "text", required)
      .addColumn("date", "text", required)
      .addColumn("firstStart", "text", required)
      .addColumn("discipline", "text", required)
      .addColumn("relaySize", "integer", required)
      .addColumn("status", "text", required)
      .execute();
    await schema
      .createTable("entries")
      .addColumn("id", "text", key)
      .addColumn("competitionId", "text", ownedBy("competitions"))
      .addColumn("userId", "text", mentions("users"))
      .addColumn("relay", "integer")
      .addColumn("lane", "integer")
      .addColumn("startTime", "bigint")
      .addColumn("total", "integer")
      .addUniqueConstraint("oneEntryEach", ["competitionId", "userId"])
      .execute();
    for (const [name, [table, ...columns]] of Object.entries(INDEXES))
      await schema.createIndex(name).on(table).columns(columns).execute();
  },
};
