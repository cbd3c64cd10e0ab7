import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { flash } from "../components";
import { ApiError } from "../services/api/failure";
import { useReconnection } from "./useReconnection";
import { wordError } from "./wordError";

export type Action<Input> = {
  /** Does nothing while the last run is under way. */
  run(input: Input): void;
  busy: boolean;
  /** The last failure, already worded. */
  error: string | undefined;
  failure: Error | null;
  reset(): void;
};

/**
 * A change made on the server. What is on screen is fetched again afterwards. It is never sent
 * again unasked, and a failure that comes after the user has left shows as a flash.
 */
export const useAction = <Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  onDone?: (output: Output, input: Input) => void,
): Action<Input> => {
  const { t } = useTranslation();
  const client = useQueryClient();
  // Whether a run is under way whose outcome this screen will still show.
  const underWay = useRef(false);
  useEffect(() => () => void (underWay.current = false), []);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (failure) => {
      if (!underWay.current) flash(t("failures.unconfirmed", { reason: wordError(t, failure) }));
    },
    onSettled: () => void client.invalidateQueries(),
  });

  const offline = error instanceof ApiError && error.failure.kind === "offline" ? error : null;
  const [outlived, setOutlived] = useState<Error>();
  useReconnection(offline === outlived ? null : offline, setOutlived);
  const reason = error && (error === outlived ? t("failures.reconnected") : wordError(t, error));

  return {
    run: (input) => {
      if (underWay.current) return;
      underWay.current = true;
      mutate(input, {
        onSuccess: (output) => onDone?.(output, input),
        onSettled: () => (underWay.current = false),
      });
    },
    busy: isPending,
    error: reason ?? undefined,
    failure: error,
    reset: () => {
      underWay.current = false;
      reset();
    },
  };
};
