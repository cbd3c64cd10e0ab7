import { z } from "zod";
import { createSignal } from "./signal";
import { openSlot, type Slot } from "./slot";
import type { Store } from "./store";

const markSchema = z.enum(["pending", "synced", "parked"]);

/** A stored record with its sync mark; the two are one write. */
export type Row<S> = {
  id: string;
  mark: z.infer<typeof markSchema>;
  editedAt: number;
  /** Null is a deletion. Its row stays, so that nothing older can bring the record back. */
  data: S | null;
};

type Stamp = Pick<Row<unknown>, "mark" | "editedAt">;

export type LiveRow<S> = Row<S> & { data: S };

/** How a record `T` is stored as `S`, a form that lists can use without unpacking it. */
export type Packing<T, S> = {
  name: string;
  schema: z.ZodType<S>;
  idOf(record: T): string;
  pack(record: T): S;
  unpack(stored: S): T;
};

export type Collection<T, S = T> = {
  get(id: string): T | undefined;
  /** Every record, unpacked. The same array until something changes. */
  all(): readonly T[];
  /** Every record in its stored form. The same array until something changes. */
  list(): readonly LiveRow<S>[];
  /** Stores the user's change, marked as pending. */
  save(record: T): void;
  delete(id: string): void;
  row(id: string): Row<S> | undefined;
  /** What the server does not have yet, deletions included. */
  unsynced(): Row<S>[];
  /** Every readable row, deletions included. */
  rows(): Row<S>[];
  /** Stores a record with a given mark, as sync does. */
  put(record: T, stamp: Stamp): void;
  putDeletion(id: string, stamp: Stamp): void;
  /** Changes the mark and nothing else. */
  mark(id: string, mark: Stamp["mark"]): void;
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
  const rowSchema: z.ZodType<Row<S>> = z.object({
    id: z.string(),
    mark: markSchema,
    editedAt: z.number(),
    data: packing.schema.nullable(),
  });
  const slots = new Map<string, Slot<Row<S>>>();
  const records = new WeakMap<Row<S>, T>();
  const changes = createSignal();
  const edits = createSignal();
  // Read on first use, then kept current one key at a time. Undefined marks an unreadable row.
  let index: Map<string, Row<S> | undefined> | undefined;
  let listed: LiveRow<S>[] | undefined;
  let everything: T[] | undefined;

  const slot = (id: string): Slot<Row<S>> => {
    const found = slots.get(id) ?? openSlot(store, prefix + id, rowSchema);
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
  const edit = (id: string, data: S | null): void => {
    slot(id).set({
      id,
      mark: "pending",
      editedAt: Math.max(now(), (slot(id).get()?.editedAt ?? 0) + 1),
      data,
    });
    edits.emit();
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
    save: (record) => edit(packing.idOf(record), packing.pack(record)),
    delete: (id) => edit(id, null),
    row: (id) => slot(id).get(),
    rows: readable,
    unsynced: () => readable().filter((row) => row.mark !== "synced"),
    put: (record, { mark, editedAt }) => {
      const id = packing.idOf(record);
      slot(id).set({ id, mark, editedAt, data: packing.pack(record) });
    },
    putDeletion: (id, stamp) => slot(id).set({ id, ...stamp, data: null }),
    mark: (id, mark) => {
      const row = slot(id).get();
      if (row) slot(id).set({ ...row, mark });
    },
    forget: (id) => slot(id).clear(),
    unreadableIds: () => [...rows()].filter(([, row]) => row === undefined).map(([id]) => id),
    subscribe: changes.subscribe,
    onEdit: edits.subscribe,
  };
};
