import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet, Loaded, TextField } from "../../../components";
import { useField, useRemote, useServerForm, useWorkspace } from "../../../hooks";
import { feeInstructionsSchema } from "../../../validation/contract/fees";

type Props = { onClose(): void };

export const InstructionsForm = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const held = useRemote(["feeInstructions"], () => api.getFeeInstructions());
  const { control, submission } = useServerForm({
    schema: feeInstructionsSchema,
    values: held.data ?? { text: "" },
    record: { stored: held.data, describe: ({ text }) => text },
    send: ({ text }, { seen }) => api.saveFeeInstructions({ body: { text, seen } }),
    onSaved: (saved) => {
      held.amend(() => saved);
      onClose();
    },
  });
  const text = useField(control, "text");
  return (
    <FormSheet
      {...submission}
      submit={held.data ? submission.submit : held.retry}
      title={t("fees.howToPay")}
      onClose={onClose}
    >
      <Loaded remote={held}>
        {() => <TextField multiline label={t("fees.instructions")} {...text} />}
      </Loaded>
    </FormSheet>
  );
};
