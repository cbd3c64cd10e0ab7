import { createHash, randomBytes } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import type { Role } from "../../src/validation/basics";
import type { Access } from "../../src/validation/contract/restCall";
import type { Backend } from "../backend";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

export type User = { userId: string; tokenHash: string; clubId: string | null; role: Role | null };
export type Member = User & { clubId: string; role: Role };

/** Longer than a shooter's summer break. */
const UNUSED_DAYS = 180;

const ROLES_ALLOWED: Partial<Record<Access, (Role | null)[]>> = {
  member: ["athlete", "coach", "admin"],
  coach: ["coach", "admin"],
  admin: ["admin"],
};

export const hashOf = (token: string): string => createHash("sha256").update(token).digest("hex");

export const issueToken = async (db: Db, userId: string, now: number): Promise<string> => {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("tokens")
    .values({ hash: hashOf(token), userId, createdAt: now, usedAt: now })
    .execute();
  return token;
};

const refusalOf = async (db: Db, hash: string): Promise<Refusal> => {
  const deleted = await db
    .selectFrom("deletedTokens")
    .select("hash")
    .where("hash", "=", hash)
    .executeTakeFirst();
  return new Refusal(deleted ? "accountDeleted" : "signedOut");
};

/** Role and club come from the current membership at each call, so leaving takes effect at once. */
const userOfToken = async ({ db, now }: Backend, token: string): Promise<User> => {
  const tokenHash = hashOf(token);
  const found = await db
    .selectFrom("tokens")
    .leftJoin("memberships", (join) =>
      join.onRef("memberships.userId", "=", "tokens.userId").on("memberships.leftAt", "is", null),
    )
    .select(["tokens.userId", "tokens.usedAt", "memberships.clubId", "memberships.role"])
    .where("tokens.hash", "=", tokenHash)
    .where("tokens.revoked", "=", 0)
    .where("tokens.usedAt", ">", now() - UNUSED_DAYS * millisecondsInDay)
    .executeTakeFirst();
  if (!found) throw await refusalOf(db, tokenHash);
  const { usedAt, ...user } = found;
  // Once a day, so that a read stays a read.
  if (now() - usedAt > millisecondsInDay)
    await db.updateTable("tokens").set({ usedAt: now() }).where("hash", "=", tokenHash).execute();
  return { ...user, tokenHash };
};

export const authorise = async (
  backend: Backend,
  header: string | undefined,
  access: Access,
): Promise<User | null> => {
  if (access === "public") return null;
  const token = /^Bearer (\S+)$/i.exec(header ?? "")?.[1];
  if (token === undefined) throw new Refusal("signedOut");
  const user = await userOfToken(backend, token);
  if (ROLES_ALLOWED[access]?.includes(user.role) === false) throw new Refusal("forbidden");
  return user;
};
