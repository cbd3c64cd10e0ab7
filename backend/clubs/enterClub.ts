import { randomInt, randomUUID } from "node:crypto";
import type { Role } from "../../src/validation/basics";
import type { ClubSave } from "../../src/validation/contract/clubs";
import { INVITE_ALPHABET, INVITE_LENGTH } from "../../src/validation/forms/clubInput";
import type { Backend } from "../backend";
import type { Db } from "../db/tables";
import type { ClubRow } from "../db/tables/clubs";
import { Refusal } from "../http/refusal";
import { isAmong } from "../http/seen";
import { lockClubBy } from "./lockClub";
import { saveClub } from "./saveClub";

export const newInviteCode = (): string =>
  Array.from({ length: INVITE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join("");

type Entrant = { userId: string; clubId: string; role: Role; joinedAt: number };

/** The index that allows one club at a time settles a race between two clubs. */
const addMember = async (transaction: Db, entrant: Entrant): Promise<void> => {
  const added = await transaction
    .insertInto("memberships")
    .values({ id: randomUUID(), ...entrant })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!added) throw new Refusal("alreadyInClub");
};

const foundClub = (
  { db, now }: Backend,
  userId: string,
  { seen, ...input }: ClubSave,
): Promise<ClubRow> =>
  db.transaction().execute(async (transaction) => {
    const club = await transaction
      .insertInto("clubs")
      .values({
        ...input,
        id: randomUUID(),
        inviteCode: newInviteCode(),
        ownerId: userId,
        createdAt: now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await addMember(transaction, { userId, clubId: club.id, role: "admin", joinedAt: now() });
    return club;
  });

/** A caller who already owns the club that they send, or sent before, has only lost the reply. */
export const createClub = async (
  backend: Backend,
  userId: string,
  save: ClubSave,
): Promise<ClubRow> => {
  const { seen = [], ...input } = save;
  const own = await backend.db
    .selectFrom("clubs")
    .selectAll()
    .where("ownerId", "=", userId)
    .executeTakeFirst();
  return own && isAmong(own, [input, ...seen])
    ? saveClub(backend, own.id, save)
    : foundClub(backend, userId, save);
};

/** Joining one's own club again changes nothing, so a lost reply can be retried. */
export const joinClub = (
  { db, now }: Backend,
  { userId, clubId }: { userId: string; clubId: string | null },
  code: string,
): Promise<ClubRow> =>
  db.transaction().execute(async (transaction) => {
    const club = await lockClubBy(transaction, "inviteCode", code);
    if (!club?.ownerId) throw new Refusal("unknownInvite");
    if (club.id === clubId) return club;
    const removal = await transaction
      .selectFrom("memberships")
      .select("id")
      .where((row) => row.and({ userId, clubId: club.id, barredCode: code }))
      .executeTakeFirst();
    if (removal) throw new Refusal("removedFromClub");
    await addMember(transaction, { userId, clubId: club.id, role: "athlete", joinedAt: now() });
    return club;
  });
