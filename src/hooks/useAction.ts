import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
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

/** A change made on the server. What is on screen is fetched again afterwards. */
export const useAction = <Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  onDone?: (output: Output, input: Input) => void,
): Action<Input> => {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSettled: () => void client.invalidateQueries(),
  });
  const underWay = useRef(false);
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
    error: error ? wordError(t, error) : undefined,
    failure: error,
    reset: () => {
      underWay.current = false;
      reset();
    },
  };
};
