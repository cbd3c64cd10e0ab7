/** Data from the server, as a screen needs it. */
export type Remote<T> = {
  data: T | undefined;
  /** The last failure, already worded. */
  error: string | undefined;
  retry(): void;
  /** Set while a paged list has another page. */
  more?: () => void;
};
