import type { ColumnDefinitionBuilder } from "kysely";

type Modifier = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Modifier = (column) => column.notNull();

export const key: Modifier = (column) => column.notNull().primaryKey();

/** The row goes when its parent does. */
export const ownedBy =
  (table: string): Modifier =>
  (column) =>
    column.notNull().references(`${table}.id`).onDelete("cascade");

/** The row stays, without the reference, when its parent goes. */
export const mentions =
  (table: string): Modifier =>
  (column) =>
    column.references(`${table}.id`).onDelete("set null");
