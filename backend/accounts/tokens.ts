import { createHash, randomBytes } from "node:crypto";
import type { Role } from "../../src/validation/basics";
import type { Access } from "../../src/validation/contract/restCall";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

export type User = { userId: string; tokenHash: string; clubId: string | null; role: Role | null };
export type Member = User & { clubId: string; role: Role };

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
    .values({ hash: hashOf(token), userId, createdAt: now })
    .execute();
  return token;
};

/** Role and club come from the current membership at each call, so leaving takes effect at once. */
const userOfToken = (db: Db, token: string): Promise<User | undefined> =>
  db
    .selectFrom("tokens")
    .leftJoin("memberships", (join) =>
      join.onRef("memberships.userId", "=", "tokens.userId").on("memberships.leftAt", "is", null),
    )
    .select(["tokens.userId", "tokens.hash as tokenHash", "memberships.clubId", "memberships.role"])
    .where("tokens.hash", "=", hashOf(token))
    .executeTakeFirst();

export const authorise = async (
  db: Db,
  header: string | undefined,
  access: Access,
): Promise<User | null> => {
  if (access === "public") return null;
  const token = /^Bearer (\S+)$/i.exec(header ?? "")?.[1];
  const user = token === undefined ? undefined : await userOfToken(db, token);
  if (!user) throw new Refusal("signedOut");
  if (ROLES_ALLOWED[access]?.includes(user.role) === false) throw new Refusal("forbidden");
  return user;
};
