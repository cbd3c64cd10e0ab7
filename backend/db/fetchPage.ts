import type { SelectQueryBuilder } from "kysely";
import { type Page, PAGE_SIZE } from "../../src/validation/contract/wire";

/** One page of a query, whose order must leave no ties. */
export const fetchPage = async <Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  offset = 0,
): Promise<Page<Row>> => {
  const rows = await query
    .limit(PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  return {
    items: rows.slice(0, PAGE_SIZE) as Row[],
    next: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
};
