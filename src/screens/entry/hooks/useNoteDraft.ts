import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../../../hooks";
import type { FieldProps } from "../../../types/field";
import { longTextSchema } from "../../../validation/basics";
import { useLogged } from "./useLogged";

type NoteDraft = {
  field: FieldProps<string>;
  /** False while the field holds what cannot be stored. */
  storable: boolean;
  /** Makes sure that what the field holds is on disk. */
  store(): boolean;
};

/** The running session's note, stored as it is typed. */
export const useNoteDraft = (): NoteDraft => {
  const { t } = useTranslation();
  const { logbook } = useWorkspace();
  const unwrap = useLogged();
  const [value, setValue] = useState(() => logbook.running()?.session.note ?? "");
  const storable = longTextSchema.safeParse(value).success;
  const store = (text: string): boolean => {
    const note = longTextSchema.safeParse(text).data;
    return note !== undefined && unwrap(logbook.debrief({ note })) !== undefined;
  };
  return {
    storable,
    store: () => store(value),
    field: {
      label: t("debrief.note"),
      value,
      error: storable ? undefined : t("invalid.textTooLong"),
      onChange: (text) => {
        setValue(text);
        store(text);
      },
    },
  };
};
