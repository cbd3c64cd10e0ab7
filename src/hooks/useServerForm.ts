import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";
import type { Submission } from "../types/submission";
import { useAction } from "./useAction";

type Setup<Input, Output, Reply> = {
  schema: z.ZodType<Output, Input>;
  /** What the fields start with. A later change reaches only those that the user has not edited. */
  values: NoInfer<Input>;
  send(output: Output): Promise<Reply>;
  onSaved?(reply: Reply): void;
};

type ServerForm<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  submission: Submission;
  failure: Error | null;
};

/** A form that is saved on the server. A refusal or a lost connection keeps what was typed. */
export const useServerForm = <Input extends FieldValues, Output, Reply>({
  schema,
  values,
  send,
  onSaved,
}: Setup<Input, Output, Reply>): ServerForm<Input, Output> => {
  const { control, handleSubmit, formState } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { run, busy, error, failure } = useAction(send, onSaved);
  const edited = Object.keys(formState.dirtyFields).length > 0;
  const submit = (): void => void handleSubmit((output) => run(output))();
  return { control, failure, submission: { submit, busy, error, unsaved: edited && !busy } };
};
