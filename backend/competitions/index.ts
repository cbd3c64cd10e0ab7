import { calls } from "../../src/validation/contract";
import type {
  Competition,
  CompetitionWithClashes,
} from "../../src/validation/contract/competitions";
import type { Member } from "../accounts/tokens";
import { clashesWithCompetition } from "../bookings/clashes";
import { takeTurn } from "../clubs/takeTurn";
import { currentMembers } from "../clubs/currentMembers";
import { fetchPage } from "../db/fetchPage";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import type { Resource } from "../http/route";
import { register, requireDraft, saveDraft, withdraw } from "./draft";
import { competitionsOf, findCompetition } from "./queries";
import { close, listEntries, requireNoResults, saveTotal } from "./results";
import { seed, unseed } from "./seed";

type Addressed = { caller: Member; params: { id: string } };

export const competitions: Resource = ({ route, db, now }) => {
  const read = ({ caller, params }: Addressed): Promise<Competition> =>
    findCompetition(db, caller.clubId, params.id);

  const write = <T>(
    { caller, params }: Addressed,
    change: (transaction: Db, competition: Competition, club: ClubRow) => Promise<T>,
  ): Promise<T> =>
    takeTurn(db, caller, async (transaction, club) =>
      change(transaction, await findCompetition(transaction, club.id, params.id), club),
    );

  const withClashes = async (competition: Competition): Promise<CompetitionWithClashes> => ({
    ...competition,
    clashes: await clashesWithCompetition(db, competition, now()),
  });

  route(calls.listCompetitions, ({ caller, query }) =>
    fetchPage(
      competitionsOf(db, caller.clubId).orderBy("date", "desc").orderBy("name").orderBy("id"),
      query.offset,
    ),
  );

  route(calls.getCompetition, (call) => read(call).then(withClashes));

  route(calls.saveCompetition, ({ caller, params, body }) =>
    takeTurn(db, caller, (transaction, club) => saveDraft(transaction, club, params.id, body)),
  );

  route(calls.deleteCompetition, (call) =>
    write(call, async (transaction, competition) => {
      requireNoResults(competition);
      await transaction.deleteFrom("competitions").where("id", "=", competition.id).execute();
      return {};
    }),
  );

  route(calls.listCandidates, async (call) => {
    const { id, clubId } = await read(call);
    const { items, next } = await fetchPage(
      currentMembers(db, clubId)
        .leftJoin("entries", (join) =>
          join.onRef("entries.userId", "=", "users.id").on("entries.competitionId", "=", id),
        )
        .select(["users.id as userId", "users.name", "entries.id as entryId"])
        .orderBy("users.name")
        .orderBy("users.id"),
      call.query.offset,
    );
    return { items: items.map((item) => ({ ...item, registered: item.entryId !== null })), next };
  });

  route(calls.registerEntrant, (call) =>
    write(call, async (transaction, competition) => {
      requireDraft(competition);
      await (call.body.registered ? register : withdraw)(
        transaction,
        competition,
        call.params.userId,
      );
      return {};
    }),
  );

  route(calls.seedCompetition, (call) =>
    write(call, (...held) => seed(...held, { ...call.body, now: now() })).then(withClashes),
  );

  route(calls.unseedCompetition, (call) => write(call, unseed));

  route(calls.listEntries, async (call) =>
    listEntries(db, call.caller, await read(call), call.query),
  );

  route(calls.saveEntryTotal, (call) =>
    write(call, (transaction, competition) =>
      saveTotal(transaction, competition, call.params.entryId, call.body),
    ),
  );

  route(calls.closeCompetition, (call) => write(call, close));
};
