import { calls } from "../../src/validation/contract";
import { fetchPage } from "../db/fetchPage";
import { found } from "../http/refusal";
import type { Resource } from "../http/route";
import { loadSessions, summaryOfRow } from "./loadSessions";
import { versionTag } from "./weighUpload";
import { withRead } from "./withRead";

export const sessions: Resource = ({ route, db }) => {
  route(calls.listSessions, async ({ caller, query }) => {
    const { items, next } = await fetchPage(
      db
        .selectFrom("sessions")
        .selectAll()
        .where("userId", "=", caller.userId)
        .orderBy("startedAt", "desc")
        .orderBy("id"),
      query.offset,
    );
    return { items: items.map(summaryOfRow), next };
  });

  route(calls.getSession, async ({ caller, params }) => {
    const loaded = await loadSessions(db, [params.id]);
    const session = found(loaded.find(({ userId }) => userId === caller.userId));
    return { ...(await withRead(db, session)), version: versionTag(session) };
  });
};
