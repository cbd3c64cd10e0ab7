import type { Collection } from "./collection";

/**
 * Stores a change that the app made, not the user. It is dated just after the version that it
 * builds on, so it loses to the user's edit or deletion on another phone.
 */
export const amend = <T extends { id: string }>(collection: Collection<T>, record: T): void =>
  collection.put(record, {
    mark: "pending",
    editedAt: (collection.row(record.id)?.editedAt ?? 0) + 1,
  });
