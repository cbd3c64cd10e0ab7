import { randomBytes, randomInt, scrypt } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import type { Language } from "../../src/validation/basics";
import { CODE_LIFETIME_MS, type CodeSent } from "../../src/validation/contract/accounts";
import { CODE_DIGITS } from "../../src/validation/forms/accountInput";
import type { Backend } from "../backend";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { allowanceOf, type Limit } from "../limits/allowance";
import { networkOf } from "../limits/networkOf";
import { SEND_DEADLINE_MS } from "../mail/mailer";

// docs/accounts.md works out the chance of guessing a code from these two.
const UNUSED_CODES = 5;
const SHORT_GUESSES: Limit = { name: "shortGuesses", most: 10, periodMs: 30 * millisecondsInDay };

// A whole club may share an address.
export const ADDRESS_REQUESTS: Limit = { name: "requests", most: 200, periodMs: CODE_LIFETIME_MS };
export const ADDRESS_GUESSES: Limit = { name: "guesses", most: 200, periodMs: CODE_LIFETIME_MS };

type Asker = { email: string; address: string };

// Six digits are few, so the hash is a slow one.
const hashOf = (code: string, salt: string): Promise<string> =>
  new Promise((resolve, reject) =>
    scrypt(code, salt, 32, { N: 4096 }, (error, key) =>
      error ? reject(error) : resolve(key.toString("hex")),
    ),
  );

/** Email and slot are unique together, so requests made at once cannot overfill an inbox. */
const storeInFreeSlot = async (db: Db, code: Omit<Tables["codes"], "slot">): Promise<boolean> => {
  for (let slot = 0; slot < UNUSED_CODES; slot++) {
    const stored = await db
      .insertInto("codes")
      .values({ ...code, slot })
      .onConflict((conflict) => conflict.doNothing())
      .returning("slot")
      .executeTakeFirst();
    if (stored) return true;
  }
  return false;
};

/**
 * Only codes that still work count against an email. Whoever uses up its share has therefore only
 * filled its inbox with codes that its owner can sign in with.
 */
export const sendCode = async (
  backend: Backend,
  { email, address }: Asker,
  language: Language,
): Promise<CodeSent> => {
  const { db, mailer, now } = backend;
  const { delivery } = mailer;
  if (!(await allowanceOf(backend, ADDRESS_REQUESTS, networkOf(address)).spend()))
    throw new Refusal("tooManyCodes");
  const guessedAt = await allowanceOf(backend, SHORT_GUESSES, email).isUsedUp();
  const digits = guessedAt ? CODE_DIGITS.long : CODE_DIGITS.short;
  await db.deleteFrom("codes").where("expiresAt", "<=", now()).execute();
  await db.deleteFrom("codes").where("email", "=", email).where("digits", "<", digits).execute();

  const code = Array.from({ length: digits }, () => randomInt(10)).join("");
  const salt = randomBytes(16).toString("hex");
  const hash = await hashOf(code, salt);
  // It gets its lifetime once it is sent, so a server that is stopped meanwhile holds no slot.
  const expiresAt = now() + 2 * SEND_DEADLINE_MS;
  if (!(await storeInFreeSlot(db, { email, salt, hash, digits, expiresAt })))
    return { delivery, earlier: true };
  await mailer.sendCode(email, code, language).catch(async (error: unknown) => {
    await db.deleteFrom("codes").where("salt", "=", salt).execute();
    throw error;
  });
  await db
    .updateTable("codes")
    .set({ expiresAt: now() + CODE_LIFETIME_MS })
    .where("salt", "=", salt)
    .execute();
  return { delivery };
};

const takeIfRight = async (db: Db, salt: string, code: string): Promise<boolean> =>
  (await db
    .deleteFrom("codes")
    .where("salt", "=", salt)
    .where("hash", "=", await hashOf(code, salt))
    .returning("salt")
    .executeTakeFirst()) !== undefined;

/** Uses a code up, or refuses. A guess is counted before it is compared, and refunded if right. */
export const redeemCode = async (
  backend: Backend,
  { email, address }: Asker,
  code: string,
): Promise<void> => {
  const { db, now } = backend;
  const ofAddress = allowanceOf(backend, ADDRESS_GUESSES, networkOf(address));
  if (!(await ofAddress.spend())) throw new Refusal("tooManyCodes");
  const unused = await db
    .selectFrom("codes")
    .select("salt")
    .where((row) => row.and({ email, digits: code.length }))
    .where("expiresAt", ">", now())
    .execute();
  if (unused.length === 0) throw new Refusal("wrongCode");

  // A long code needs no limit by email, so nothing that a stranger does can cancel it.
  const ofEmail =
    code.length === CODE_DIGITS.short ? allowanceOf(backend, SHORT_GUESSES, email) : undefined;
  if (ofEmail && !(await ofEmail.spend())) throw new Refusal("wrongCode");
  const outcomes = await Promise.all(unused.map(({ salt }) => takeIfRight(db, salt, code)));
  if (!outcomes.includes(true)) throw new Refusal("wrongCode");
  await ofEmail?.refund();
  await ofAddress.refund();
};
