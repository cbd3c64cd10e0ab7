import { badgeCodeSchema } from "../../validation/records/badge";
import type { RecordOf } from "../../validation/contract/sync";
import { UPLOADED_KINDS, type UploadedKind } from "../../validation/records/recordKind";
import type { Api } from "../api/api";
import { ApiError } from "../api/failure";
import type { Store } from "../store/store";
import type { Collections } from "./collectionsByKind";

type Sender<T> = (api: Api, id: string, editedAt: number, record?: T) => Promise<unknown>;

const senders: { [Kind in UploadedKind]: Sender<RecordOf[Kind]> } = {
  session: (api, id, editedAt, record) =>
    record
      ? api.putSession({ params: { id }, body: { editedAt, record } })
      : api.deleteSession({ params: { id }, query: { editedAt } }),
  goal: (api, id, editedAt, record) =>
    record
      ? api.putGoal({ params: { id }, body: { editedAt, record } })
      : api.deleteGoal({ params: { id }, query: { editedAt } }),
  badge: (api, id, editedAt, record) => {
    const params = { code: badgeCodeSchema.parse(id) };
    return record
      ? api.putBadge({ params, body: { editedAt, record } })
      : api.deleteBadge({ params, query: { editedAt } });
  },
  reminder: (api, id, editedAt, record) =>
    record
      ? api.putReminder({ params: { id }, body: { editedAt, record } })
      : api.deleteReminder({ params: { id }, query: { editedAt } }),
};

/** One record that the server fails on must not hold up the rest; this many means it is down. */
const SERVER_FAILURES_BORNE = 3;

const refusesTheRecord = ({ failure }: ApiError): boolean =>
  failure.kind === "refused" && failure.status !== 401 && failure.status !== 429;

type Needs = { store: Store; collections: Collections; api: Api };

/**
 * Uploads what is pending. The marks stay, for the pull to clear; until then `delivered` keeps a
 * retry from sending the same versions again. Gives the server failure that it went past, if any.
 */
export const push = async (
  { store, collections, api }: Needs,
  delivered: Set<string>,
): Promise<ApiError | undefined> => {
  const passed: ApiError[] = [];
  const send = async <Kind extends UploadedKind>(kind: Kind, id: string): Promise<void> => {
    const collection = collections[kind];
    const row = collection.row(id);
    const version = `${kind}/${id}/${row?.editedAt}`;
    if (row?.mark !== "pending" || delivered.has(version)) return;
    try {
      await senders[kind](api, id, row.editedAt, collection.get(id));
      delivered.add(version);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (refusesTheRecord(error)) {
        // An edit made meanwhile has not been refused.
        if (collection.row(id) === row) store.quietly(() => collection.mark(id, "parked"));
      } else if (error.failure.kind !== "server" || passed.push(error) > SERVER_FAILURES_BORNE) {
        throw error;
      }
    }
  };
  for (const kind of UPLOADED_KINDS) {
    for (const { id } of collections[kind].unsynced()) await send(kind, id);
  }
  return passed[0];
};
