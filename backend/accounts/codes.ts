import { randomBytes, randomInt, randomUUID, scrypt } from "node:crypto";
import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import type { Language } from "../../src/validation/basics";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";

const LIFETIME = minutesToMilliseconds(10);
const TRIES = 5;
/** Within one code's lifetime. A whole club may share an address. */
const REQUESTS_ALLOWED = { email: 5, address: 200 };

// Six digits are few, so the hash is a slow one.
const hashOf = (code: string, salt: string): Promise<string> =>
  new Promise((resolve, reject) =>
    scrypt(code, salt, 32, { N: 4096 }, (error, key) =>
      error ? reject(error) : resolve(key.toString("hex")),
    ),
  );

type Asker = { email: string; address: string };

/** Enters the request first and counts second, so that requests made at once cannot all pass. */
const countRequest = async ({ db, now }: Backend, asker: Asker): Promise<void> => {
  const id = randomUUID();
  await db
    .deleteFrom("codeRequests")
    .where("at", "<=", now() - LIFETIME)
    .execute();
  await db
    .insertInto("codeRequests")
    .values({ id, ...asker, at: now() })
    .execute();
  for (const by of ["email", "address"] as const) {
    const requests = await db
      .selectFrom("codeRequests")
      .select("id")
      .where(by, "=", asker[by])
      .execute();
    if (requests.length > REQUESTS_ALLOWED[by]) {
      await db.deleteFrom("codeRequests").where("id", "=", id).execute();
      throw new Refusal("tooManyCodes");
    }
  }
};

export const sendCode = async (
  backend: Backend,
  asker: Asker,
  language: Language,
): Promise<void> => {
  const { db, mailer, now } = backend;
  await countRequest(backend, asker);
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const salt = randomBytes(16).toString("hex");
  const fresh = { salt, hash: await hashOf(code, salt), tries: 0, expiresAt: now() + LIFETIME };
  await db.deleteFrom("codes").where("expiresAt", "<=", now()).execute();
  await db
    .insertInto("codes")
    .values({ email: asker.email, ...fresh })
    .onConflict((conflict) => conflict.column("email").doUpdateSet(fresh))
    .execute();
  await mailer.sendCode(asker.email, code, language);
};

/** Uses a code up, or refuses. The try is counted in the statement that allows it. */
export const redeemCode = async (
  { db, now }: Backend,
  email: string,
  code: string,
): Promise<void> => {
  const allowed = await db
    .updateTable("codes")
    .set((row) => ({ tries: row("tries", "+", 1) }))
    .where("email", "=", email)
    .where("tries", "<", TRIES)
    .where("expiresAt", ">", now())
    .returning("salt")
    .executeTakeFirst();
  const redeemed =
    allowed &&
    (await db
      .deleteFrom("codes")
      .where("email", "=", email)
      .where("hash", "=", await hashOf(code, allowed.salt))
      .returning("email")
      .executeTakeFirst());
  if (!redeemed) throw new Refusal("wrongCode");
};
