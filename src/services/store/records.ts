import type { z } from "zod";
import {
  idOf,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  SYNCED_KINDS,
} from "../../validation/contract/syncedKinds";
import { type Collection, openCollection, type Packing } from "./collection";
import { sessionPacking, type StoredSession } from "./sessionPacking";
import type { Store } from "./store";

type StoredAs<Kind extends RecordKind> = Kind extends "session" ? StoredSession : RecordOf[Kind];

/** All that one account keeps on the phone and syncs. The running session is the logbook's. */
export type Records = {
  [Kind in RecordKind as `${Kind}s`]: Collection<RecordOf[Kind], StoredAs<Kind>>;
};

const packingOf = (kind: RecordKind): Packing<RecordOf[RecordKind], unknown> =>
  kind === "session"
    ? sessionPacking
    : {
        name: kind,
        schema: SYNCED_KINDS[kind].schema as z.ZodType,
        idOf: (record) => idOf(kind, record),
        pack: (record) => record,
        unpack: (stored) => stored as RecordOf[RecordKind],
      };

export const openRecords = (store: Store, now: () => number): Records =>
  Object.fromEntries(
    RECORD_KINDS.map((kind) => [`${kind}s`, openCollection(store, packingOf(kind), now)]),
  ) as Records;

export const collectionOf = <Kind extends RecordKind>(
  records: Records,
  kind: Kind,
): Collection<RecordOf[Kind], unknown> =>
  records[`${kind}s`] as Collection<RecordOf[RecordKind], unknown> as Collection<
    RecordOf[Kind],
    unknown
  >;
