import type { Migration } from "kysely";

export const range: Migration = { up: async () => {} };
