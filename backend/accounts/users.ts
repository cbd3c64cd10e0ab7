import { randomUUID } from "node:crypto";
import type { Language } from "../../src/validation/basics";
import type { Profile, ProfileChanges } from "../../src/validation/contract/accounts";
import type { Db } from "../db/tables";
import { found } from "../http/refusal";
import { mergeSave } from "../http/seen";
import { lockUser } from "../sync/recordChange";

/** The id of the user with this email, who is created on first sight. */
export const ensureUser = async (db: Db, email: string, now: number): Promise<string> => {
  const { id } = await db
    .insertInto("users")
    .values({
      id: randomUUID(),
      email,
      name: "",
      language: "en",
      discipline: "rifle",
      hand: "right",
      premiumUntil: null,
      createdAt: now,
      changeSeq: 0,
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
};

export const languageOf = async (db: Db, email: string): Promise<Language> => {
  const user = await db
    .selectFrom("users")
    .select("language")
    .where("email", "=", email)
    .executeTakeFirst();
  return user?.language ?? "en";
};

export const loadProfile = async (db: Db, userId: string): Promise<Profile> => {
  const { changeSeq, ...user } = found(
    await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirst(),
  );
  const membership = await db
    .selectFrom("memberships")
    .innerJoin("clubs", "clubs.id", "memberships.clubId")
    .select([
      "clubId",
      "role",
      "name",
      "lanes",
      "timezone",
      "trialEndsAt",
      "subscribedFrom",
      "subscribedUntil",
    ])
    .where("userId", "=", userId)
    .where("leftAt", "is", null)
    .executeTakeFirst();
  const unfinished = user.name === "";
  if (!membership) return { ...user, unfinished, role: "athlete", clubId: null, club: null };
  const { clubId, role, ...club } = membership;
  return { ...user, unfinished, role, clubId, club };
};

export const saveProfile = (db: Db, userId: string, sent: ProfileChanges): Promise<Profile> =>
  db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const changes = mergeSave(await loadProfile(transaction, userId), sent);
    if (Object.keys(changes).length > 0)
      await transaction.updateTable("users").set(changes).where("id", "=", userId).execute();
    return loadProfile(transaction, userId);
  });
