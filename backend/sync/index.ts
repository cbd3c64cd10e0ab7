import { calls } from "../../src/validation/contract";
import { SYNCED_KINDS, UPLOADED_KINDS } from "../../src/validation/contract/syncedKinds";
import { callName } from "../../src/validation/contract/uploadCalls";
import type { Resource } from "../http/route";
import { sessions } from "../sessions";
import { pullChanges } from "./pullChanges";
import { receive } from "./receive";

export const sync: Resource = (backend) => {
  const { route, db, now } = backend;
  sessions(backend);

  for (const kind of UPLOADED_KINDS) {
    const idIn = (params: object): string => Reflect.get(params, SYNCED_KINDS[kind].key);
    route(calls[callName("put", kind)], ({ caller: { userId }, params, body }) =>
      receive(db, { userId, kind, recordId: idIn(params), ...body }),
    );
    route(calls[callName("delete", kind)], ({ caller: { userId }, params, query }) => {
      const { editedAt = now() } = query;
      return receive(db, { userId, kind, recordId: idIn(params), editedAt, record: null });
    });
  }

  route(calls.pullChanges, async ({ caller, query }) => ({
    ...(await pullChanges(db, caller.userId, query)),
    serverTime: now(),
  }));
};
