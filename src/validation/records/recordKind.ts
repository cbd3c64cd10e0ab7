/** What a phone can change. */
export const UPLOADED_KINDS = ["session", "goal", "badge", "reminder"] as const;

export type UploadedKind = (typeof UPLOADED_KINDS)[number];
export type RecordKind = UploadedKind | "verdict";
