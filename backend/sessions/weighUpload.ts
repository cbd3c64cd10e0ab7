import { createHash } from "node:crypto";
import { editsBetween } from "../../src/rules/sync/sessionParts";
import { replaces, type Version, versionOf } from "../../src/rules/sync/versions";
import type { Session } from "../../src/validation/records/session";
import { Refusal } from "../http/refusal";
import type { Write } from "../sync/shelf";

/** The `version` of a stored session. A client sends it back to show what it has seen. */
export const versionTag = (stored: Session): string =>
  createHash("sha256").update(JSON.stringify(stored)).digest("hex").slice(0, 16);

const orderOf = (session: Session | null): string | undefined =>
  session?.sighters
    .concat(session.shots)
    .map(({ id }) => id)
    .join();

/** With no `version`, a write shows only that its maker knows the session as it was first stored. */
const isBuiltOn = (held: Version, { record, editedAt, version }: Write<Session>): boolean => {
  if (!held.record) return false;
  if (version !== undefined) return version === versionTag(held.record);
  const isUnedited = Object.keys(held.edits).every((part) => part === "*" || part === "verdict");
  return isUnedited && (!record || editedAt > held.editedAt);
};

/**
 * The version that the server holds after a write. One with `edits` comes from a client that merges,
 * so it is passed over where it has missed something. Any other client has to be told.
 */
export const weighUpload = (write: Write<Session>, held: Version): Version => {
  const { record } = write;
  const editedAt = Math.max(write.editedAt, held.editedAt + 1);
  const changed = record && held.record ? editsBetween(held.record, record, editedAt) : {};
  if (write.edits) {
    return replaces(versionOf(write, record), held)
      ? versionOf({ editedAt, edits: { ...changed, ...write.edits } }, record)
      : held;
  }
  const isRepeat = Object.keys(changed).length === 0 && orderOf(record) === orderOf(held.record);
  if (isRepeat) return { ...held, editedAt: Math.max(write.editedAt, held.editedAt) };
  if (!isBuiltOn(held, write)) throw new Refusal("changedSince");
  return versionOf({ editedAt, edits: { ...held.edits, ...changed } }, record);
};
