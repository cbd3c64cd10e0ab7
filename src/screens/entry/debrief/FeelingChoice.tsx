import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../../components";
import type { FieldProps } from "../../../types/field";

const FEELINGS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

type Props = Omit<FieldProps<number | null>, "label">;

/** A second tap on the chosen feeling takes it away. */
export const FeelingChoice = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Choice<number | null>
      label={t("debrief.feeling")}
      value={value}
      options={FEELINGS}
      onChange={(feeling) => onChange(feeling === value ? null : feeling)}
    />
  );
};
