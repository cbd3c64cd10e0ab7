/** A booking that the user may be about to cancel. */
export type Cancellation = {
  lane: number;
  facts: { label: string; value: string }[];
  weekly: boolean;
  busy: boolean;
  error: string | undefined;
  cancel(following: boolean): void;
  close(): void;
};
