import {
  SYNCED_KINDS,
  UPLOADED_KINDS,
  type UploadedKind,
} from "../../validation/contract/syncedKinds";
import { callName } from "../../validation/contract/uploadCalls";
import type { Api } from "../api/api";
import { ApiError } from "../api/failure";
import type { Row } from "../store/collection";
import { collectionOf, type Records } from "../store/records";
import type { Store } from "../store/store";
import { writeQuietly } from "./writeQuietly";

/** The client checks what it is given against the kind's own schemas. */
const upload = (
  api: Api,
  kind: UploadedKind,
  { id, editedAt, edits }: Row<unknown>,
  record: unknown,
): Promise<unknown> => {
  const params = { [SYNCED_KINDS[kind].key]: id };
  return record
    ? api[callName("put", kind)]({ params, body: { editedAt, edits, record } } as never)
    : api[callName("delete", kind)]({ params, query: { editedAt } } as never);
};

const refusesTheRecord = ({ failure }: ApiError): boolean =>
  failure.kind === "refused" && failure.status !== 401 && failure.status !== 429;

type Needs = { store: Store; records: Records; api: Api };

/**
 * Uploads what is pending. The marks stay, for the pull to clear; until then `delivered` keeps a
 * retry from sending the same versions again. It goes past so many server failures, stops at the
 * next, and gives them all.
 */
export const push = async (
  { store, records, api }: Needs,
  delivered: Set<string>,
  failuresBorne: number,
): Promise<ApiError[]> => {
  const failures: ApiError[] = [];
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
      if (error.failure.kind === "server") failures.push(error);
      else if (!refusesTheRecord(error)) throw error;
      // An edit made meanwhile has not been refused.
      else if (collection.row(id) === row)
        await writeQuietly(store, () => collection.mark(id, "parked"));
    }
  };
  for (const kind of UPLOADED_KINDS) {
    for (const { id } of collectionOf(records, kind).unsynced())
      if (failures.length <= failuresBorne) await send(kind, id);
  }
  return failures;
};
