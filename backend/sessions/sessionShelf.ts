import { type SessionFault, sessionFault } from "../../src/rules/shots/sessionFault";
import { versionOf } from "../../src/rules/sync/versions";
import type { Session } from "../../src/validation/records/session";
import { Refusal } from "../http/refusal";
import { recordChange } from "../sync/recordChange";
import { removeFrom, type Shelf } from "../sync/shelf";
import { loadVerdicts } from "../sync/verdicts";
import { loadSessions } from "./loadSessions";
import { saveSession } from "./saveSession";
import { weighUpload } from "./weighUpload";

const CAUSES: Record<SessionFault["code"], string> = {
  notFinished: "must be that of a session that finished after it started",
  shotCount: "must number from 1 to plannedShots",
  repeatedShotId: "has the id of another shot",
  outOfRange: "must score from 0 to 10.9",
  wholeRingsOnly: "must score whole rings, since decimal is off",
  unplacedEstimate: "is estimated, and so must have a position",
  wrongScore: "does not have the score of its position",
  wrongInnerTen: "has an innerTen that its score or position does not give",
};

export const sessionShelf: Shelf<Session> = {
  load: loadSessions,
  check: (session) => {
    const fault = sessionFault(session);
    if (fault)
      throw new Refusal("invalid", {}, `body/record/${fault.field}: ${CAUSES[fault.code]}`);
  },
  weigh: (write, held) => weighUpload(write, versionOf(held, held.record)),
  save: async (transaction, session) => {
    await saveSession(transaction, session);
    return true;
  },
  remove: async (transaction, userId, id) => {
    // Each verdict's going is announced, since a phone may next see the session alive again.
    const gone = { userId, kind: "verdict", editedAt: 0, deleted: true } as const;
    for (const verdict of await loadVerdicts(transaction, [id], "sessionId"))
      await recordChange(transaction, { ...gone, recordId: verdict.id });
    await removeFrom("sessions")(transaction, userId, id);
  },
};
