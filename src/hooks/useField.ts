import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../types/field";

/** Binds a field component to a form, and words its error from the schema's code. */
export const useField = <Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): Omit<FieldProps<FieldPathValue<Values, Name>>, "label"> => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    anchor: field.ref,
    error: code && t(`invalid.${code}`, { defaultValue: t("invalid.other"), nsSeparator: false }),
  };
};
