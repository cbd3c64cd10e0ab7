import type { Migration } from "kysely";

export const clubRecords: Migration = {
  up: async ({ schema }) => {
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
  },
};
