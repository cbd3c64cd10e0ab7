import { SYNCED_KINDS, type UploadedKind } from "../../validation/contract/syncedKinds";
import type { Edits } from "../../validation/records/edits";

/** A version without `edits` was edited as a whole. */
export type Dated = { editedAt: number; edits?: Edits };
export type Version = Dated & { deleted: boolean };

export const editsOf = ({ editedAt, edits }: Dated): Edits => edits ?? { "*": editedAt };

export const timeOf = (version: Dated, part: string): number => {
  const edits = editsOf(version);
  return Math.max(Object.hasOwn(edits, part) ? (edits[part] ?? 0) : 0, edits["*"] ?? 0);
};

/** Whether one version holds every edit of another, or a later edit of the same part. */
export const covers = (one: Dated, other: Dated): boolean =>
  Object.entries(editsOf(other)).every(([part, time]) => timeOf(one, part) >= time);

/** Whether a phone's version of a record beats the server's. Both sides decide by this alone. */
export const beatsServer = (kind: UploadedKind, phone: Version, server: Version): boolean =>
  SYNCED_KINDS[kind].upload.deletedForGood && phone.deleted !== server.deleted
    ? phone.deleted
    : phone.editedAt > server.editedAt && covers(phone, server);
