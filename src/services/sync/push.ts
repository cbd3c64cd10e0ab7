import {
  SYNCED_KINDS,
  UPLOADED_KINDS,
  type UploadedKind,
} from "../../validation/contract/syncedKinds";
import { callName } from "../../validation/contract/uploadCalls";
import type { Api } from "../api/api";
import { ApiError } from "../api/failure";
import { collectionOf, type Records } from "../store/records";
import type { Store } from "../store/store";

/** The client checks what it is given against the kind's own schemas. */
const upload = (
  api: Api,
  kind: UploadedKind,
  { id, editedAt }: { id: string; editedAt: number },
  record: unknown,
): Promise<unknown> => {
  const params = { [SYNCED_KINDS[kind].key]: id };
  return record
    ? api[callName("put", kind)]({ params, body: { editedAt, record } } as never)
    : api[callName("delete", kind)]({ params, query: { editedAt } } as never);
};

/** One record that the server fails on must not hold up the rest; this many means it is down. */
const SERVER_FAILURES_BORNE = 3;

const refusesTheRecord = ({ failure }: ApiError): boolean =>
  failure.kind === "refused" && failure.status !== 401 && failure.status !== 429;

type Needs = { store: Store; records: Records; api: Api };

/**
 * Uploads what is pending. The marks stay, for the pull to clear; until then `delivered` keeps a
 * retry from sending the same versions again. Gives the server failure that it went past, if any.
 */
export const push = async (
  { store, records, api }: Needs,
  delivered: Set<string>,
): Promise<ApiError | undefined> => {
  const passed: ApiError[] = [];
  const send = async (kind: UploadedKind, id: string): Promise<void> => {
    const collection = collectionOf(records, kind);
    const row = collection.row(id);
    const version = `${kind}/${id}/${row?.editedAt}`;
    if (row?.mark !== "pending" || delivered.has(version)) return;
    try {
      await upload(api, kind, row, collection.get(id));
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
    for (const { id } of collectionOf(records, kind).unsynced()) await send(kind, id);
  }
  return passed[0];
};
