import { versionOf } from "../../rules/sync/versions";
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

type Needs = { store: Store; records: Records; api: Api };

/** These refuse the caller for now, and not the record. */
const PASSING_REFUSALS = [401, 429];

/**
 * A session always goes up with its `edits`, so that even its deletion says what it has seen. The
 * client checks what it is given against the kind's own schemas.
 */
const upload = (
  { api, records }: Needs,
  kind: UploadedKind,
  row: Row<unknown>,
): Promise<unknown> => {
  const { id, editedAt } = row;
  if (kind === "session")
    return api.putSession({
      params: { id },
      body: versionOf(row, records.sessions.get(id) ?? null),
    });
  const params = { [SYNCED_KINDS[kind].key]: id };
  const record = collectionOf(records, kind).get(id);
  return record
    ? api[callName("put", kind)]({ params, body: { editedAt, record } } as never)
    : api[callName("delete", kind)]({ params, query: { editedAt } } as never);
};

/**
 * Uploads what is pending. The marks stay, for the pull to clear; until then `delivered` keeps a
 * retry from sending the same versions again. It goes past so many server failures, stops at the
 * next, and gives them all.
 */
export const push = async (
  needs: Needs,
  delivered: Set<string>,
  failuresBorne: number,
): Promise<ApiError[]> => {
  const { store, records } = needs;
  const failures: ApiError[] = [];
  const send = async (kind: UploadedKind, id: string): Promise<void> => {
    const collection = collectionOf(records, kind);
    const row = collection.row(id);
    const version = `${kind}/${id}/${row?.editedAt}`;
    if (row?.mark !== "pending" || delivered.has(version)) return;
    try {
      await upload(needs, kind, row);
      delivered.add(version);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { failure } = error;
      if (failure.kind === "server") failures.push(error);
      else if (failure.kind !== "refused" || PASSING_REFUSALS.includes(failure.status)) throw error;
      // An edit made meanwhile has not been refused.
      else if (collection.row(id) === row)
        await writeQuietly(store, () => collection.mark(id, "parked", failure.code));
    }
  };
  for (const kind of UPLOADED_KINDS) {
    for (const { id } of collectionOf(records, kind).unsynced())
      if (failures.length <= failuresBorne) await send(kind, id);
  }
  return failures;
};
