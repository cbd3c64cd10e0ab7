import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, TextField } from "../../../components";
import type { FieldProps } from "../../../types/field";

type Props = Record<"description" | "amount" | "dueDate", Omit<FieldProps<string>, "label">>;

export const FeeFields = ({ description, amount, dueDate }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t("fees.description")} {...description} />
      <TextField label={t("fees.amountInEuros")} {...amount} inputMode="decimal" />
      <DateTimeField mode="date" label={t("fees.dueDate")} {...dueDate} />
    </>
  );
};
