import { type SessionFault, sessionFault } from "../../src/rules/shots/sessionFault";
import { calls } from "../../src/validation/contract";
import { fetchPage } from "../db/fetchPage";
import { found, Refusal } from "../http/refusal";
import type { Resource } from "../http/route";
import { receive } from "../sync/receive";
import { loadSessions, summaryOfRow } from "./loadSessions";

const CAUSES: Record<SessionFault["code"], string> = {
  notFinished: "must be that of a session that finished after it started",
  shotCount: "must number from 1 to plannedShots",
  repeatedShotId: "has the id of another shot",
  foreignRead: "is the read of another session",
  outOfRange: "must score from 0 to 10.9",
  wholeRingsOnly: "must score whole rings, since decimal is off",
  wrongScore: "does not have the score of its position",
  wrongInnerTen: "has an innerTen that its score or position does not give",
};

export const sessions: Resource = ({ route, db, now }) => {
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

  route(calls.getSession, async ({ caller, params }) =>
    found((await loadSessions(db, [params.id])).find(({ userId }) => userId === caller.userId)),
  );

  route(calls.putSession, async ({ caller: { userId }, params, body }) => {
    const fault = sessionFault(body.record);
    if (fault)
      throw new Refusal("invalid", {}, `body/record/${fault.field}: ${CAUSES[fault.code]}`);
    return receive(db, { userId, kind: "session", recordId: params.id, ...body });
  });

  route(calls.deleteSession, ({ caller: { userId }, params, query: { editedAt = now() } }) =>
    receive(db, { userId, kind: "session", recordId: params.id, editedAt, record: null }),
  );
};
