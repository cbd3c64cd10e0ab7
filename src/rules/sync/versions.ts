import { SYNCED_KINDS, type UploadedKind } from "../../validation/contract/syncedKinds";

export type Version = { editedAt: number; deleted: boolean };

/** Whether a phone's version of a record beats the server's. Both sides decide by this alone. */
export const beatsServer = (kind: UploadedKind, phone: Version, server: Version): boolean =>
  SYNCED_KINDS[kind].upload.deletedForGood && phone.deleted !== server.deleted
    ? phone.deleted
    : phone.editedAt > server.editedAt;
