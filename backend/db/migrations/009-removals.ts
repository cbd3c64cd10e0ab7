import type { Migration } from "kysely";

export const removals: Migration = {
  up: ({ schema }) => schema.alterTable("memberships").addColumn("barredCode", "text").execute(),
};
