/** An error's message, then those of its causes. */
export const describeFault = (error: unknown): string => {
  if (!(error instanceof Error)) return String(error);
  // Node reports a host that failed at each of its addresses with no message of its own.
  const cause = error instanceof AggregateError ? error.errors[0] : error.cause;
  return [error.message, cause && describeFault(cause)].filter(Boolean).join("\n");
};
