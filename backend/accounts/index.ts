import { calls } from "../../src/validation/contract";
import type { Resource } from "../http/route";
import { redeemCode, sendCode } from "./codes";
import { checkMayLeave, deleteAccount } from "./deleteAccount";
import { scrubDeleted } from "./scrub";
import { issueToken } from "./tokens";
import { ensureUser, languageOf, loadProfile } from "./users";

export const accounts: Resource = (backend) => {
  const { route, server, db, now } = backend;
  // The account is gone whether or not this works.
  const scrub = (): Promise<void> =>
    scrubDeleted(db).catch((err: unknown) =>
      server.log.error({ err }, "A deleted account is still in the files, until the next start"),
    );
  server.addHook("onReady", scrub);

  route(calls.requestCode, async ({ body, request }) => {
    const language = body.language ?? (await languageOf(db, body.email));
    return sendCode(backend, { email: body.email, address: request.ip }, language);
  });

  route(calls.verifyCode, async ({ body }) => {
    await redeemCode(backend, body.email, body.code);
    const userId = await ensureUser(db, body.email, now());
    return { token: await issueToken(db, userId, now()), profile: await loadProfile(db, userId) };
  });

  route(calls.signOut, async ({ caller }) => {
    await db.deleteFrom("tokens").where("hash", "=", caller.tokenHash).execute();
    return {};
  });

  route(calls.signOutOthers, async ({ caller: { userId, tokenHash } }) => {
    await db.deleteFrom("billingVisits").where("userId", "=", userId).execute();
    await db
      .deleteFrom("tokens")
      .where("userId", "=", userId)
      .where("hash", "!=", tokenHash)
      .execute();
    return {};
  });

  route(calls.getProfile, ({ caller }) => loadProfile(db, caller.userId));

  route(calls.saveProfile, async ({ caller, body }) => {
    if (Object.keys(body).length > 0)
      await db.updateTable("users").set(body).where("id", "=", caller.userId).execute();
    return loadProfile(db, caller.userId);
  });

  route(calls.requestDeletionCode, async ({ caller, request }) => {
    await checkMayLeave(backend, caller.userId);
    const { email, language } = await loadProfile(db, caller.userId);
    return sendCode(backend, { email, address: request.ip }, language);
  });

  route(calls.deleteAccount, async ({ caller, body }) => {
    await deleteAccount(backend, caller.userId, body.code);
    await scrub();
    return {};
  });
};
