import { randomBytes } from "node:crypto";
import { hashOf } from "../accounts/tokens";
import type { Language } from "../../src/validation/basics";
import type { Backend } from "../backend";

export const VISIT_COOKIE = "billingVisit";
export const VISIT_SECONDS = 3600;

export type Owner = { clubId: string; language: Language };

/** The secret for the cookie, or nothing when this email owns no club. */
export const beginVisit = async (
  { db, now }: Backend,
  email: string,
): Promise<string | undefined> => {
  const owner = await db
    .selectFrom("users")
    .innerJoin("clubs", "clubs.ownerId", "users.id")
    .select("users.id")
    .where("email", "=", email)
    .executeTakeFirst();
  if (!owner) return undefined;
  const secret = randomBytes(32).toString("base64url");
  await db.deleteFrom("billingVisits").where("expiresAt", "<=", now()).execute();
  await db
    .insertInto("billingVisits")
    .values({ hash: hashOf(secret), userId: owner.id, expiresAt: now() + VISIT_SECONDS * 1000 })
    .execute();
  return secret;
};

/** Ownership is looked up at each request, so handing the club over ends the visit. */
export const ownerOfVisit = ({ db, now }: Backend, secret = ""): Promise<Owner | undefined> =>
  db
    .selectFrom("billingVisits")
    .innerJoin("users", "users.id", "billingVisits.userId")
    .innerJoin("clubs", "clubs.ownerId", "users.id")
    .select(["clubs.id as clubId", "language"])
    .where("hash", "=", hashOf(secret))
    .where("expiresAt", ">", now())
    .executeTakeFirst();

export const endVisit = async ({ db }: Backend, secret = ""): Promise<void> => {
  await db.deleteFrom("billingVisits").where("hash", "=", hashOf(secret)).execute();
};
