import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";
import type { Submission } from "../types/submission";
import { useAction } from "./useAction";

type Setup<Input, Output, Reply> = {
  schema: z.ZodType<Output, Input>;
  /** What the fields start with. A later change reaches only those that the user has not edited. */
  values: NoInfer<Input>;
  /** The record as the server has it now. Only the fields that the user edited replace its own. */
  latest?: () => Promise<Partial<NoInfer<Output>>>;
  send(output: Output): Promise<Reply>;
  onSaved?(reply: Reply): void;
};

type ServerForm<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  submission: Submission;
  failure: Error | null;
};

/** A form that is saved on the server. A refusal or a lost connection keeps what was typed. */
export const useServerForm = <Input extends FieldValues, Output extends object, Reply>({
  schema,
  values,
  latest,
  send,
  onSaved,
}: Setup<Input, Output, Reply>): ServerForm<Input, Output> => {
  const { control, handleSubmit, formState } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const edited = Object.keys(formState.dirtyFields);
  const save = async (output: Output): Promise<Reply> => {
    const edits = Object.entries(output).filter(([name]) => edited.includes(name));
    return send({ ...output, ...(await latest?.()), ...Object.fromEntries(edits) });
  };
  const { run, busy, error, failure } = useAction(save, onSaved);
  const submit = (): void => void handleSubmit((output) => run(output))();
  return {
    control,
    failure,
    submission: { submit, busy, error, unsaved: edited.length > 0 && !busy },
  };
};
