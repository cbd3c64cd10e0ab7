import { activeSinceOf, triage } from "../../src/rules/club/triage";
import { calls } from "../../src/validation/contract";
import { PAGE_SIZE } from "../../src/validation/contract/wire";
import { fetchPage } from "../db/fetchPage";
import { found } from "../http/refusal";
import type { Resource } from "../http/route";
import { loadSessions, summaryOfRow } from "../sessions/loadSessions";
import { withRead } from "../sessions/withRead";
import { loadVerdicts } from "../sync/verdicts";
import { findAthlete, findShooterOf } from "./findAthlete";
import { loadRecord } from "./loadRecord";
import { loadWatched } from "./loadWatched";
import { saveVerdict, withdrawVerdict } from "./verdicts";

export const coaching: Resource = (backend) => {
  const { route, db, now } = backend;

  route(calls.listToday, async ({ caller, query: { timezone, offset = 0 } }) => {
    const since = activeSinceOf(now(), timezone);
    const ranked = triage(await loadWatched(db, caller.clubId, since, now()), since);
    const end = offset + PAGE_SIZE;
    return { items: ranked.slice(offset, end), next: end < ranked.length ? end : null };
  });

  route(calls.getAthlete, async ({ caller, params }) => {
    const athlete = await findAthlete(db, caller.clubId, params.id);
    return { ...athlete, ...(await loadRecord(db, athlete.userId, now())) };
  });

  route(calls.listAthleteSessions, async ({ caller, params, query }) => {
    const { userId } = await findAthlete(db, caller.clubId, params.id);
    const { items, next } = await fetchPage(
      db
        .selectFrom("sessions")
        .selectAll()
        .where("userId", "=", userId)
        .orderBy("startedAt", "desc")
        .orderBy("id"),
      query.offset,
    );
    return { items: items.map(summaryOfRow), next };
  });

  route(calls.reviewSession, async ({ caller, params }) => {
    const { name } = await findShooterOf(db, caller.clubId, params.id);
    const [session] = await loadSessions(db, [params.id]);
    return {
      athleteName: name,
      session: await withRead(db, found(session)),
      verdicts: await loadVerdicts(db, [params.id], "sessionId"),
    };
  });

  route(calls.saveVerdict, ({ caller, body }) => saveVerdict(backend, caller, body));

  route(calls.withdrawVerdict, async ({ caller, params, body }) => {
    await withdrawVerdict(backend, caller, params.id, body?.seen);
    return {};
  });
};
