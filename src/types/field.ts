/** What every form field takes. `useField` gives all of it but the label. */
export type FieldProps<T> = {
  label: string;
  value: T;
  onChange(value: T): void;
  error?: string;
};

export type Option<T> = { value: T; label: string };
