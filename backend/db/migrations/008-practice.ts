import type { Migration } from "kysely";

export const practice: Migration = {
  up: ({ schema }) => schema.alterTable("reminders").addColumn("localTime", "text").execute(),
};
