import type { ReactElement, ReactNode } from "react";
import type { FieldProps } from "../../types/field";
import { AlertText } from "../alert-text/AlertText";
import { AppText } from "../app-text/AppText";
import { FieldAnchor } from "./FieldAnchor";

type Props = Omit<FieldProps<unknown>, "value" | "onChange"> & { children: ReactNode };

/** A field's label above it and its error below it. */
export const FieldFrame = ({ label, error, anchor, children }: Props): ReactElement => (
  <FieldAnchor anchor={anchor}>
    <AppText aria-hidden upper>
      {label}
    </AppText>
    {children}
    {error ? <AlertText message={error} /> : null}
  </FieldAnchor>
);
