import { randomUUID } from "node:crypto";
import { LIMITS } from "../../src/validation/basics";
import type { Competition, CompetitionSave } from "../../src/validation/contract/competitions";
import { isInClub } from "../clubs/takeTurn";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { mergeSave } from "../http/seen";
import { competitionsOf, findCompetition } from "./queries";

export const requireDraft = ({ status }: Competition): void => {
  if (status !== "draft") throw new Refusal("notDraft");
};

/** A refusal after the write takes the write back with the transaction. */
export const saveDraft = async (
  transaction: Db,
  club: ClubRow,
  id: string,
  save: CompetitionSave,
): Promise<Competition> => {
  const held = await competitionsOf(transaction, club.id).where("id", "=", id).executeTakeFirst();
  const input = mergeSave(held, save);
  await transaction
    .insertInto("competitions")
    .values({ ...input, id, clubId: club.id, status: "draft" })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(input).where("competitions.clubId", "=", club.id),
    )
    .execute();
  const competition = await findCompetition(transaction, club.id, id);
  requireDraft(competition);
  if (input.relaySize > club.lanes) throw new Refusal("relayTooLarge", { lanes: club.lanes });
  return competition;
};

export const register = async (
  transaction: Db,
  { id, clubId, entrants }: Competition,
  userId: string,
): Promise<void> => {
  if (!(await isInClub(transaction, clubId, userId))) throw new Refusal("notInClub");
  const added = await transaction
    .insertInto("entries")
    .values({ id: randomUUID(), competitionId: id, userId })
    .onConflict((conflict) => conflict.columns(["competitionId", "userId"]).doNothing())
    .returning("id")
    .execute();
  if (entrants + added.length > LIMITS.entrants)
    throw new Refusal("tooManyEntrants", { limit: LIMITS.entrants });
};

export const withdraw = async (
  transaction: Db,
  { id }: Competition,
  userId: string,
): Promise<void> => {
  await transaction
    .deleteFrom("entries")
    .where((row) => row.and({ competitionId: id, userId }))
    .execute();
};
