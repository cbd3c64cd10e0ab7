import type { FieldProps } from "../../types/field";

/** The value is `YYYY-MM-DD` for a date and `HH:mm` for a time, and belongs to no zone. */
export type DateTimeProps = FieldProps<string> & { mode: "date" | "time" };
