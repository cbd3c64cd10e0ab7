import { calls } from "../../src/validation/contract";
import { SYNCED_KINDS, UPLOADED_KINDS } from "../../src/validation/contract/syncedKinds";
import { callName } from "../../src/validation/contract/uploadCalls";
import type { User } from "../accounts/tokens";
import type { Resource } from "../http/route";
import { sessions } from "../sessions";
import { pullChanges } from "./pullChanges";
import { type Key, receive, type Uploaded } from "./receive";
import type { Write } from "./shelf";

/** A session that is put back as it was fetched carries its version, which is not stored. */
const untagged = ({
  version,
  ...record
}: Uploaded & { version?: string }): Pick<Write<Uploaded>, "version" | "record"> => ({
  version,
  record,
});

export const sync: Resource = (backend) => {
  const { route, db, now } = backend;
  sessions(backend);

  for (const kind of UPLOADED_KINDS) {
    const keyOf = ({ userId }: User, params: object): Key => ({
      userId,
      kind,
      recordId: Reflect.get(params, SYNCED_KINDS[kind].key),
    });
    route(calls[callName("put", kind)], ({ caller, params, body }) =>
      receive(db, keyOf(caller, params), { ...body, ...(body.record && untagged(body.record)) }),
    );
    route(calls[callName("delete", kind)], ({ caller, params, query }) => {
      const { editedAt = now(), version } = query;
      return receive(db, keyOf(caller, params), { editedAt, version, record: null });
    });
  }

  route(calls.pullChanges, async ({ caller, query }) => ({
    ...(await pullChanges(db, caller.userId, query)),
    serverTime: now(),
  }));
};
