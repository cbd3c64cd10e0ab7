import { calls } from "../../src/validation/contract";
import type { Resource } from "../http/route";
import { redeemCode, sendCode } from "./codes";
import { checkMayLeave, deleteAccount } from "./deleteAccount";
import { erase } from "./erase";
import { scrubWhenQuiet } from "./scrub";
import { issueToken } from "./tokens";
import { ensureUser, languageOf, loadProfile, saveProfile } from "./users";

export const accounts: Resource = (backend) => {
  const { route, db, now } = backend;
  const revoke = db.updateTable("tokens").set({ revoked: 1 });
  scrubWhenQuiet(backend);

  route(calls.requestCode, async ({ body, request }) => {
    const language = body.language ?? (await languageOf(db, body.email));
    return sendCode(backend, { email: body.email, address: request.ip }, language);
  });

  route(calls.verifyCode, async ({ body, request }) => {
    await redeemCode(backend, { email: body.email, address: request.ip }, body.code);
    const userId = await ensureUser(db, body.email, now());
    return { token: await issueToken(db, userId, now()), profile: await loadProfile(db, userId) };
  });

  route(calls.signOut, async ({ caller }) => {
    await revoke.where("hash", "=", caller.tokenHash).execute();
    return {};
  });

  route(calls.signOutOthers, async ({ caller: { userId, tokenHash } }) => {
    await db.deleteFrom("billingVisits").where("userId", "=", userId).execute();
    await revoke.where("userId", "=", userId).where("hash", "!=", tokenHash).execute();
    return {};
  });

  route(calls.getProfile, ({ caller }) => loadProfile(db, caller.userId));

  route(calls.saveProfile, ({ caller, body }) => saveProfile(db, caller.userId, body));

  route(calls.requestDeletionCode, async ({ caller, request }) => {
    await checkMayLeave(backend, caller.userId);
    const { email, language } = await loadProfile(db, caller.userId);
    return sendCode(backend, { email, address: request.ip }, language);
  });

  route(calls.deleteAccount, async ({ caller: { userId }, body, request }) => {
    await deleteAccount(backend, { userId, address: request.ip }, body.code);
    await erase(backend, userId);
    return {};
  });
};
