import type { Ref } from "react";

/** What every form field takes. `useField` gives all of it but the label. */
export type FieldProps<T> = {
  label: string;
  value: T;
  onChange(value: T): void;
  error?: string;
  /** The form calls `focus` on its first faulty field, to bring that into view. */
  anchor?: Ref<{ focus(): void }>;
};

export type Option<T> = { value: T; label: string };
