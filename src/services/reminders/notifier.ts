export type Permission = "granted" | "unasked" | "denied";

export type Note = { id: string; title: string; body: string };

/** The system's local notifications. They belong to the phone, not to an account. */
export type Notifier = {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  /** The ids that are scheduled and have not been shown. */
  waiting(): Promise<string[]>;
  /** Whether one that is no longer waiting may have gone without being shown. */
  mayHaveDropped(id: string): Promise<boolean>;
  /** Replaces a waiting one of the same id. Null shows it at once. */
  schedule(note: Note, at: number | null): Promise<void>;
  cancel(id: string): Promise<void>;
  /** While the app is in front and this says so, a notification makes no sound and covers nothing. */
  keepQuietWhile(isQuiet: () => boolean): void;
};
