import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { flash } from "../components";
import { isOffline, isRefusal, isUnanswered } from "../services/api/failure";
import type { Question } from "../types/submission";
import { QUESTIONS } from "../validation/contract/range";
import { useReconnection } from "./useReconnection";
import { wordError } from "./wordError";

type Outcome = {
  /** The last failure, already worded. */
  error: string | undefined;
  startedAt: number;
};

export type Action<Input> = Outcome & {
  /** Does nothing while the last run is under way. */
  run(input: Input): void;
  busy: boolean;
  failure: Error | null;
  /** What the server wants the user to confirm before it acts. */
  question: Question | undefined;
  /** The runs since the last success that got no answer, and so may have been carried out. */
  unanswered: unknown[];
  reset(): void;
};

type Run<Input> = { input: Input; askFirst: boolean };

/**
 * A change made on the server. What is on screen is fetched again afterwards. It is never sent
 * again unasked, and a failure that comes after the user has left shows as a flash.
 */
export const useAction = <Input = void, Output = unknown>(
  perform: (input: Input, askFirst: boolean) => Promise<Output>,
  onDone?: (output: Output, input: Input) => void,
): Omit<Action<Input>, "unanswered"> & { unanswered: Input[] } => {
  const { t } = useTranslation();
  const client = useQueryClient();
  // Whether a run is under way whose outcome this screen will still show.
  const underWay = useRef(false);
  useEffect(() => () => void (underWay.current = false), []);
  const [unanswered, setUnanswered] = useState<Input[]>([]);
  const { mutate, isPending, error, variables, submittedAt, reset } = useMutation({
    mutationFn: ({ input, askFirst }: Run<Input>) => perform(input, askFirst),
    onError: (failure) => {
      if (!underWay.current) flash(t("failures.unconfirmed", { reason: wordError(t, failure) }));
    },
    onSettled: () => void client.invalidateQueries(),
  });

  const start = (run: Run<Input>): void => {
    if (underWay.current) return;
    underWay.current = true;
    mutate(run, {
      onSuccess: (output) => {
        setUnanswered([]);
        onDone?.(output, run.input);
      },
      onError: (failure) => isUnanswered(failure) && setUnanswered((runs) => [...runs, run.input]),
      onSettled: () => (underWay.current = false),
    });
  };

  const offline = isOffline(error) ? error : null;
  const [outlived, setOutlived] = useState<Error>();
  useReconnection(offline === outlived ? null : offline, setOutlived);
  const reason = error && (error === outlived ? t("failures.reconnected") : wordError(t, error));
  const question =
    reason && variables && isRefusal(error, ...QUESTIONS)
      ? {
          question: reason,
          confirmLabel: t("common.confirm"),
          onConfirm: () => start({ ...variables, askFirst: false }),
          onCancel: reset,
        }
      : undefined;

  return {
    run: (input) => start({ input, askFirst: true }),
    busy: isPending,
    error: (!question && reason) || undefined,
    failure: error,
    question,
    unanswered,
    startedAt: submittedAt,
    reset: () => {
      underWay.current = false;
      setUnanswered([]);
      reset();
    },
  };
};

/** For actions that share one notice: how the latest of them failed, if it did. */
export const latestError = (...actions: Outcome[]): string | undefined =>
  actions.reduce((latest, action) => (action.startedAt > latest.startedAt ? action : latest)).error;

/** Ends an action that got no answer, once fetched data shows that it was `carriedOut`. */
export const useLostReply = <Input>(
  { unanswered, busy, reset }: Action<Input>,
  carriedOut: boolean,
  onDone?: () => void,
): void => {
  const done = carriedOut && !busy && unanswered.length > 0;
  const end = useEffectEvent(() => {
    reset();
    onDone?.();
  });
  useEffect(() => {
    if (done) end();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is no dependency
  }, [done]);
};
