import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, type FieldValues, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { isRefusal } from "../services/api/failure";
import type { Submission } from "../types/submission";
import { type Seen, VERSIONS_SEEN } from "../validation/contract/seen";
import { useAction } from "./useAction";

const QUOTED_LENGTH = 160;

type Setup<Input, Output, Reply, Stored> = {
  schema: z.ZodType<Output, Input>;
  /** What the fields show until the user edits one. */
  values: NoInfer<Input>;
  /** For a form that can edit a record, which `values` then come from. */
  record?: {
    /** As last fetched: null if there is none, and undefined while that is not known. */
    stored: Stored | null | undefined;
    /** Words it, for a user whose save would replace someone else's change. */
    describe(stored: Stored): string;
  };
  /** `tried` holds the earlier saves that got no answer. `seen` has them too, after the stored version. */
  send(
    output: Output,
    guards: { seen: Seen<NoInfer<Stored>>; tried: Output[]; askFirst: boolean },
  ): Promise<Reply>;
  onSaved?(reply: Reply): void;
};

type ServerForm<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  submission: Submission & { error: string | undefined; startedAt: number };
  failure: Error | null;
};

const same = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

const shortened = (text: string): string => {
  const letters = [...text.replace(/\s+/g, " ")];
  return letters.slice(0, QUOTED_LENGTH).join("") + (letters.length > QUOTED_LENGTH ? "…" : "");
};

/**
 * A form that is saved on the server. A refusal or a lost connection keeps what was typed. It tells
 * the server which versions its user has `seen`, so that it replaces no change made meanwhile.
 */
export const useServerForm = <
  Input extends FieldValues,
  Output extends object,
  Reply,
  Stored extends object = Output,
>({
  schema,
  values,
  record,
  send,
  onSaved,
}: Setup<Input, Output, Reply, Stored>): ServerForm<Input, Output> => {
  const { t } = useTranslation();
  const latest = { values, stored: record ? record.stored : null };
  const [shown, setShown] = useState(latest);
  const { control, handleSubmit, formState } = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    values: shown.values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { run, busy, error, failure, question, unanswered, startedAt } = useAction(
    ({ output, ...guards }: { output: Output; seen: Seen<Stored>; tried: Output[] }, askFirst) =>
      send(output, { ...guards, askFirst }),
    onSaved,
  );

  const edited = Object.keys(formState.dirtyFields).length > 0;
  const overtaken = isRefusal(failure, "changedMeanwhile");
  // Once the user has begun, a newer version counts as seen only when a refusal has shown it.
  const follows = overtaken || !(edited || busy || unanswered.length > 0);
  if (follows && latest.stored !== undefined && !same(shown, latest)) setShown(latest);

  const [sentOver, setSentOver] = useState(shown);
  const overwrites = overtaken && shown !== sentOver;
  const theirs = (shown.stored && record?.describe(shown.stored)) || t("common.none");

  const save = (output: Output): void => {
    const tries = new Map(unanswered.map((sent) => [JSON.stringify(sent.output), sent.output]));
    const tried = [...tries.values()].slice(1 - VERSIONS_SEEN);
    setSentOver(shown);
    run({ output, tried, seen: [shown.stored ?? null, ...tried] as Seen<Stored> });
  };

  return {
    control,
    failure,
    submission: {
      submit: () => void handleSubmit(save)(),
      busy,
      error: overwrites ? `${error}\n${t("common.nowSaved", { value: shortened(theirs) })}` : error,
      unsaved: edited && !busy,
      overwrites,
      question,
      startedAt,
    },
  };
};
