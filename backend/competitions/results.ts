import type {
  Competition,
  CompetitionEntry,
  EntryOrder,
  TotalSave,
} from "../../src/validation/contract/competitions";
import type { Page } from "../../src/validation/contract/wire";
import type { Member } from "../accounts/tokens";
import { fetchPage } from "../db/fetchPage";
import type { Db } from "../db/tables";
import { found, Refusal } from "../http/refusal";
import { mergeSave } from "../http/seen";
import { findCompetition, moveTo } from "./queries";

export const requireNoResults = ({ status, totals }: Competition): void => {
  if (status === "closed" || totals > 0) throw new Refusal("hasResults");
};

/**
 * Equal totals share a rank, and an entrant with no total has none. An average comes from private
 * sessions, so an athlete sees only their own.
 */
export const listEntries = async (
  db: Db,
  { userId, role }: Member,
  { id }: Competition,
  { order, offset }: { order: EntryOrder; offset?: number },
): Promise<Page<CompetitionEntry>> => {
  const { items, next } = await fetchPage(
    db
      .selectFrom("entries")
      .leftJoin("users", "users.id", "entries.userId")
      .selectAll("entries")
      .select(({ fn }) => [
        "users.name as userName",
        fn
          .agg<number>("rank")
          .over((over) => over.orderBy("total", (by) => by.desc().nullsLast()))
          .as("rank"),
      ])
      .where("competitionId", "=", id)
      .orderBy(order)
      .orderBy("startTime")
      .orderBy("lane")
      .orderBy("userName")
      .orderBy("entries.id"),
    offset,
  );
  return {
    items: items.map((entry) => ({
      ...entry,
      rank: entry.total === null ? null : entry.rank,
      average: role === "athlete" && entry.userId !== userId ? null : entry.average,
    })),
    next,
  };
};

export const saveTotal = async (
  transaction: Db,
  competition: Competition,
  id: string,
  save: TotalSave,
): Promise<Pick<CompetitionEntry, "total">> => {
  if (competition.status === "draft") throw new Refusal("notSeeded");
  if (competition.status === "closed") throw new Refusal("competitionClosed");
  const held = found(
    await transaction
      .selectFrom("entries")
      .select("total")
      .where((row) => row.and({ id, competitionId: competition.id }))
      .executeTakeFirst(),
  );
  const result = mergeSave(held, save);
  await transaction.updateTable("entries").set(result).where("id", "=", id).execute();
  const { totals } = await findCompetition(transaction, competition.clubId, competition.id);
  await moveTo(transaction, competition, totals > 0 ? "live" : "seeded");
  return result;
};

export const close = (transaction: Db, competition: Competition): Promise<Competition> => {
  if (competition.status === "draft") throw new Refusal("notSeeded");
  return moveTo(transaction, competition, "closed");
};
