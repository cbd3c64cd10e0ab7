import { z } from "zod";
import type { Dated } from "../../rules/sync/versions";
import { inSteps } from "../../utils/inSteps";
import { type Edits, editsSchema } from "../../validation/records/edits";
import { createSignal } from "./signal";
import { openSlot, type Slot } from "./slot";
import type { Store } from "./store";

const markSchema = z.enum(["pending", "synced", "parked"]);

type Stamp = Dated & { mark: z.infer<typeof markSchema> };

/** A stored record with its sync mark; the two are one write. */
export type Row<S> = Stamp & {
  id: string;
  /** Null is a deletion. Its row stays, so that nothing older can bring the record back. */
  data: S | null;
  /** Another version, where the two do not merge. It stays until they do, or one is chosen. */
  rival?: Dated & { data: S };
  /** The code with which the server refused a parked row. */
  refusal?: string;
};

export type LiveRow<S> = Row<S> & { data: S };

/** How a record `T` is stored as `S`, a form that lists can use without unpacking it. */
export type Packing<T, S> = {
  name: string;
  schema: z.ZodType<S>;
  /** A quick check that stands in for the schema when reading, where there are thousands. */
  isWhole?(stored: S): boolean;
  idOf(record: T): string;
  pack(record: T): S;
  unpack(stored: S): T;
  /** What an edit, or a deletion, has seen and changed. Without this, the later version wins. */
  trace?(before: Dated & { record: T }, after: T | undefined, editedAt: number): Edits;
};

export type Collection<T, S = T> = {
  get(id: string): T | undefined;
  /** Every record, unpacked. The same array until something changes. */
  all(): readonly T[];
  /** Every record in its stored form. The same array until something changes. */
  list(): readonly LiveRow<S>[];
  /** Stores the user's change, marked as pending. */
  save(record: T): void;
  /** Stores new records as pending, all or none, and resolves once they would outlast a power cut. */
  addAll(records: readonly T[], onProgress: (done: number) => void): Promise<void>;
  delete(id: string): void;
  row(id: string): Row<S> | undefined;
  /** What the server does not have yet, deletions included. */
  unsynced(): Row<S>[];
  /** Every readable row, deletions included. */
  rows(): Row<S>[];
  /** Stores a record with a given mark, as sync does. */
  put(record: T, stamp: Stamp): void;
  putDeletion(id: string, stamp: Stamp): void;
  /** Parks the record of the same id, with this version beside it. */
  putRival(record: T, version: Dated): void;
  /** Changes the mark and its reason, and nothing else. */
  mark(id: string, mark: Stamp["mark"], refusal?: string): void;
  /** Removes a record and leaves no deletion to send. */
  forget(id: string): void;
  unreadableIds(): string[];
  subscribe(listener: () => void): () => void;
  /** Calls back after each `save` and `delete`. */
  onEdit(listener: () => void): () => void;
};

const isLive = <S>(row: Row<S>): row is LiveRow<S> => row.data !== null;

/** One key for each record, so that a write costs the same however many there are. */
export const openCollection = <T, S>(
  store: Store,
  packing: Packing<T, S>,
  now: () => number,
): Collection<T, S> => {
  const prefix = `${packing.name}/`;
  const dated = { editedAt: z.number(), edits: editsSchema.optional() };
  const rowSchema: z.ZodType<Row<S>> = z.object({
    id: z.string(),
    mark: markSchema,
    ...dated,
    refusal: z.string().optional(),
    data: packing.schema.nullable(),
    rival: z.object({ ...dated, data: packing.schema }).optional(),
  });
  const isWhole = ({ id, mark, editedAt, data }: Partial<Row<S>>): boolean =>
    Boolean(id && mark && editedAt && data && packing.isWhole?.(data));
  const slots = new Map<string, Slot<Row<S>>>();
  const records = new WeakMap<Row<S>, T>();
  const changes = createSignal();
  const userEdits = createSignal();
  // Read on first use, then kept current one key at a time. Undefined marks an unreadable row.
  let index: Map<string, Row<S> | undefined> | undefined;
  let listed: LiveRow<S>[] | undefined;
  let everything: T[] | undefined;

  const slot = (id: string): Slot<Row<S>> => {
    const found = slots.get(id) ?? openSlot(store, prefix + id, rowSchema, isWhole);
    slots.set(id, found);
    return found;
  };
  const rows = (): Map<string, Row<S> | undefined> =>
    (index ??= new Map(
      store
        .keys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .map((id) => [id, slot(id).get()]),
    ));
  const readable = (): Row<S>[] => [...rows().values()].filter((row) => row !== undefined);
  const list = (): LiveRow<S>[] => (listed ??= readable().filter(isLive));
  const recordOf = (row: Row<S> | undefined): T | undefined => {
    if (!row || !isLive(row)) return undefined;
    if (!records.has(row)) records.set(row, packing.unpack(row.data));
    return records.get(row);
  };
  // An edit must come after the one that it replaces, even where the clock was set back.
  const edit = (id: string, record?: T): void => {
    const row = slot(id).get();
    const before = recordOf(row);
    const editedAt = Math.max(now(), (row?.editedAt ?? 0) + 1);
    slot(id).set({
      id,
      mark: "pending",
      editedAt,
      edits: row && before && packing.trace?.({ ...row, record: before }, record, editedAt),
      data: record ? packing.pack(record) : null,
      rival: row?.rival,
    });
    userEdits.emit();
  };

  store.watch((key) => {
    if (!key.startsWith(prefix)) return;
    const id = key.slice(prefix.length);
    if (store.get(key) === undefined) index?.delete(id);
    else index?.set(id, slot(id).get());
    listed = everything = undefined;
    store.notify(changes.emit);
  });

  return {
    list,
    get: (id) => recordOf(slot(id).get()),
    all: () =>
      (everything ??= list()
        .map(recordOf)
        .filter((record) => record !== undefined)),
    save: (record) => edit(packing.idOf(record), record),
    addAll: async (added, onProgress) => {
      const texts = new Map<string, string>();
      await inSteps(added, (part) => {
        for (const record of part) {
          const id = packing.idOf(record);
          const row: Row<S> = { id, mark: "pending", editedAt: now(), data: packing.pack(record) };
          texts.set(prefix + id, JSON.stringify(z.encode(rowSchema, row)));
        }
        onProgress(texts.size);
      });
      for (const key of texts.keys()) if (store.get(key) !== undefined) texts.delete(key);
      store.quietly(() => store.setAll(texts));
      await store.durable().finally(store.release);
      store.checkpoint();
      userEdits.emit();
    },
    delete: (id) => edit(id),
    row: (id) => slot(id).get(),
    rows: readable,
    unsynced: () => readable().filter((row) => row.mark !== "synced"),
    put: (record, { mark, editedAt, edits }) => {
      const id = packing.idOf(record);
      slot(id).set({ id, mark, editedAt, edits, data: packing.pack(record) });
    },
    putDeletion: (id, { mark, editedAt, edits }) =>
      slot(id).set({ id, mark, editedAt, edits, data: null }),
    putRival: (record, { editedAt, edits }) => {
      const row = slot(packing.idOf(record)).get();
      const rival = { editedAt, edits, data: packing.pack(record) };
      if (row) slot(row.id).set({ ...row, mark: "parked", rival });
    },
    mark: (id, mark, refusal) => {
      const row = slot(id).get();
      if (row) slot(id).set({ ...row, mark, refusal });
    },
    forget: (id) => slot(id).clear(),
    unreadableIds: () => [...rows()].filter(([, row]) => row === undefined).map(([id]) => id),
    subscribe: changes.subscribe,
    onEdit: userEdits.subscribe,
  };
};
