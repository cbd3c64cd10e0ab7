import { randomBytes, randomInt, randomUUID, scrypt } from "node:crypto";
import type { Language } from "../../src/validation/basics";
import { CODE_LIFETIME_MS, type CodeSent } from "../../src/validation/contract/accounts";
import type { Backend } from "../backend";
import { Refusal } from "../http/refusal";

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
const admitRequest = async ({ db, now }: Backend, asker: Asker): Promise<boolean> => {
  const id = randomUUID();
  await db
    .deleteFrom("codeRequests")
    .where("at", "<=", now() - CODE_LIFETIME_MS)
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
      if (by === "address") throw new Refusal("tooManyCodes");
      return false;
    }
  }
  return true;
};

const workingCodes = ({ db, now }: Backend, email: string): Promise<{ salt: string }[]> =>
  db
    .selectFrom("codes")
    .select("salt")
    .where("email", "=", email)
    .where("tries", "<", TRIES)
    .where("expiresAt", ">", now())
    .execute();

/**
 * A new code leaves the earlier ones working. Whoever uses up an email's requests has therefore
 * only filled its inbox with codes that its owner can sign in with.
 */
export const sendCode = async (
  backend: Backend,
  asker: Asker,
  language: Language,
): Promise<CodeSent> => {
  const { db, mailer, now } = backend;
  const { email } = asker;
  const { delivery } = mailer;
  if (!(await admitRequest(backend, asker))) {
    if ((await workingCodes(backend, email)).length === 0) throw new Refusal("tooManyCodes");
    return { delivery, earlier: true };
  }
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const salt = randomBytes(16).toString("hex");
  const hash = await hashOf(code, salt);
  await db.deleteFrom("codes").where("expiresAt", "<=", now()).execute();
  await db
    .insertInto("codes")
    .values({ email, salt, hash, tries: 0, expiresAt: now() + CODE_LIFETIME_MS })
    .execute();
  await mailer.sendCode(email, code, language).catch(async (error: unknown) => {
    await db.deleteFrom("codes").where("salt", "=", salt).execute();
    throw error;
  });
  return { delivery };
};

/** The try is counted in the statement that allows it. */
const tryCode = async ({ db }: Backend, salt: string, code: string): Promise<boolean> => {
  const allowed = await db
    .updateTable("codes")
    .set((row) => ({ tries: row("tries", "+", 1) }))
    .where("salt", "=", salt)
    .where("tries", "<", TRIES)
    .returning("salt")
    .executeTakeFirst();
  const redeemed =
    allowed &&
    (await db
      .deleteFrom("codes")
      .where("salt", "=", salt)
      .where("hash", "=", await hashOf(code, salt))
      .returning("salt")
      .executeTakeFirst());
  return redeemed !== undefined;
};

/** Uses a code up, or refuses. A guess costs a try of every code that it is held against. */
export const redeemCode = async (backend: Backend, email: string, code: string): Promise<void> => {
  const working = await workingCodes(backend, email);
  const outcomes = await Promise.all(working.map(({ salt }) => tryCode(backend, salt, code)));
  if (!outcomes.includes(true)) throw new Refusal("wrongCode");
};
