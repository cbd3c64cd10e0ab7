import { calls } from "../../src/validation/contract";
import type { Resource } from "../http/route";
import { redeemCode, sendCode } from "./codes";
import { issueToken } from "./tokens";
import { ensureUser, languageOf, loadProfile } from "./users";

export const accounts: Resource = (backend) => {
  const { route, db, mailer, now } = backend;

  route(calls.requestCode, async ({ body, request }) => {
    const language = body.language ?? (await languageOf(db, body.email));
    await sendCode(backend, { email: body.email, address: request.ip }, language);
    return { delivery: mailer.delivery };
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

  route(calls.getProfile, ({ caller }) => loadProfile(db, caller.userId));

  route(calls.saveProfile, async ({ caller, body }) => {
    if (Object.keys(body).length > 0)
      await db.updateTable("users").set(body).where("id", "=", caller.userId).execute();
    return loadProfile(db, caller.userId);
  });
};
