/** Data from the server, as a screen needs it. */
export type Remote<T> = {
  data: T | undefined;
  /** The last failure, already worded. */
  error: string | undefined;
  /** The record is gone, or is not this user's to see, so asking again cannot help. */
  denied?: boolean;
  retry(): void;
  /** Set while a paged list has another page. */
  more?: () => void;
  loadingMore?: boolean;
};

export type AmendableRemote<T> = Remote<T> & {
  /** Shows a change that the server has confirmed, without waiting for the next fetch. */
  amend(change: (data: T) => T): void;
};
