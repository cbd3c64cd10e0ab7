import { calls } from "../../src/validation/contract";
import type { Resource } from "../http/route";
import { sessions } from "../sessions";
import { deleteAccount } from "./deleteAccount";
import { pullChanges } from "./pullChanges";
import { receive } from "./receive";

export const sync: Resource = (backend) => {
  const { route, db, now } = backend;
  sessions(backend);

  route(calls.putGoal, ({ caller: { userId }, params, body }) =>
    receive(db, { userId, kind: "goal", recordId: params.id, ...body }),
  );
  route(calls.deleteGoal, ({ caller: { userId }, params, query: { editedAt = now() } }) =>
    receive(db, { userId, kind: "goal", recordId: params.id, editedAt, record: null }),
  );

  route(calls.putBadge, ({ caller: { userId }, params, body }) =>
    receive(db, { userId, kind: "badge", recordId: params.code, ...body }),
  );
  route(calls.deleteBadge, ({ caller: { userId }, params, query: { editedAt = now() } }) =>
    receive(db, { userId, kind: "badge", recordId: params.code, editedAt, record: null }),
  );

  route(calls.putReminder, ({ caller: { userId }, params, body }) =>
    receive(db, { userId, kind: "reminder", recordId: params.id, ...body }),
  );
  route(calls.deleteReminder, ({ caller: { userId }, params, query: { editedAt = now() } }) =>
    receive(db, { userId, kind: "reminder", recordId: params.id, editedAt, record: null }),
  );

  route(calls.pullChanges, async ({ caller, query }) => ({
    ...(await pullChanges(db, caller.userId, query)),
    serverTime: now(),
  }));

  route(calls.deleteAccount, async ({ caller, body }) => {
    await deleteAccount(backend, caller.userId, body.code);
    return {};
  });
};
