import { saveSession } from "../../backend/sessions/saveSession";
import type { Session } from "../../src/validation/records/session";
import { buildSession } from "./sessionBuilders";

/** Puts a session of equal shots on the server, as shot some days ago. */
export const storeSession = async (
  { db, now },
  user: { id: string },
  {
    score = 10,
    shots = 10,
    daysAgo = 0,
    ...fields
  }: Partial<Omit<Session, "shots">> & { score?: number; shots?: number; daysAgo?: number } = {},
) => {
  const startedAt = now() - daysAgo * 86_400_000 - 60_000;
  const session = buildSession(Array(shots).fill(score), { userId: user.id, startedAt, ...fields });
  await saveSession(db, session);
  return session;
};
