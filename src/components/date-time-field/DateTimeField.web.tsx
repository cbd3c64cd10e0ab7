import type { ReactElement } from "react";
import { FieldFrame } from "../field-frame/FieldFrame";
import { PromptLine } from "../field-frame/PromptLine";
import type { DateTimeProps } from "./dateTimeProps";

/** The native pickers draw nothing in a browser, which has its own. */
export const DateTimeField = ({
  label,
  value,
  onChange,
  error,
  anchor,
  mode,
}: DateTimeProps): ReactElement => (
  <FieldFrame label={label} error={error} anchor={anchor}>
    <PromptLine>
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="min-w-0 flex-1 bg-transparent px-1 font-console text-large text-phosphor outline-none focus:bg-faint"
      />
    </PromptLine>
  </FieldFrame>
);
