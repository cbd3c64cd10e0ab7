import { randomBytes } from "node:crypto";
import { hashOf } from "../accounts/tokens";
import type { Language } from "../../src/validation/basics";
import type { Backend } from "../backend";

export const VISIT_COOKIE = "billingVisit";
export const VISIT_SECONDS = 3600;

/** A club's owner or, with no `clubId`, a former one who can only read their invoices. */
export type Visitor = { userId: string; clubId: string | null; language: Language };

/** The secret for the cookie, or nothing when this email owns no club and was never billed. */
export const beginVisit = async (
  { db, now }: Backend,
  email: string,
): Promise<string | undefined> => {
  const owner = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .where(({ or, exists, selectFrom }) =>
      or([
        exists(selectFrom("clubs").select("clubs.id").whereRef("ownerId", "=", "users.id")),
        exists(selectFrom("invoices").select("invoices.id").whereRef("billedTo", "=", "users.id")),
      ]),
    )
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

/** Ownership is looked up at each request, so handing the club over ends the right to change its plan. */
export const visitorOf = ({ db, now }: Backend, secret = ""): Promise<Visitor | undefined> =>
  db
    .selectFrom("billingVisits")
    .innerJoin("users", "users.id", "billingVisits.userId")
    .leftJoin("clubs", "clubs.ownerId", "users.id")
    .select(["userId", "clubs.id as clubId", "language"])
    .where("hash", "=", hashOf(secret))
    .where("expiresAt", ">", now())
    .executeTakeFirst();

export const endVisit = async ({ db }: Backend, secret = ""): Promise<void> => {
  await db.deleteFrom("billingVisits").where("hash", "=", hashOf(secret)).execute();
};
