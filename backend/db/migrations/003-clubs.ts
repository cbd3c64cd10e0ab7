import { type Migration, sql } from "kysely";
import { key, mentions, ownedBy, required } from "./columns";

export const clubs: Migration = {
  up: async ({ schema }) => {
    await schema
      .createTable("clubs")
      .addColumn("id", "text", key)
      .addColumn("name", "text", required)
      .addColumn("lanes", "integer", required)
      .addColumn("timezone", "text", required)
      .addColumn("inviteCode", "text", (column) => column.notNull().unique())
      .addColumn("ownerId", "text", mentions("users"))
      .addColumn("trialEndsAt", "bigint")
      .addColumn("subscribedFrom", "bigint")
      .addColumn("subscribedUntil", "bigint")
      .addColumn("cancelledAt", "bigint")
      .addColumn("createdAt", "bigint", required)
      .addColumn("founderId", "text", mentions("users"))
      .execute();
    await schema.createIndex("clubsByFounder").on("clubs").column("founderId").execute();
    await schema
      .createTable("memberships")
      .addColumn("id", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("role", "text", required)
      .addColumn("joinedAt", "bigint", required)
      .addColumn("leftAt", "bigint")
      .execute();
    await schema.createIndex("membershipsByClub").on("memberships").column("clubId").execute();
    await schema
      .createIndex("oneClubAtATime")
      .unique()
      .on("memberships")
      .column("userId")
      .where(sql.ref("leftAt"), "is", null)
      .execute();
    await schema
      .createTable("invoices")
      .addColumn("id", "text", key)
      .addColumn("idempotencyKey", "text", (column) => column.notNull().unique())
      .addColumn("clubId", "text", ownedBy("clubs"))
      .addColumn("periodStart", "bigint", required)
      .addColumn("periodEnd", "bigint", required)
      .addColumn("amountCents", "integer", required)
      .addColumn("paidAt", "bigint")
      .addColumn("billedTo", "text", mentions("users"))
      .execute();
    await schema.createIndex("invoicesByClub").on("invoices").column("clubId").execute();
    await schema
      .createTable("billingVisits")
      .addColumn("hash", "text", key)
      .addColumn("userId", "text", ownedBy("users"))
      .addColumn("expiresAt", "bigint", required)
      .execute();
  },
};
