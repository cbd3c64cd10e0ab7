export const IMPORT_LIMITS = { megabytes: 100, sessions: 10_000, shots: 600_000 };

type Fault =
  | "tooLarge"
  | "incomplete"
  | "unreadable"
  | "columns"
  | "empty"
  | "cells"
  | "date"
  | "twoWayDate"
  | "discipline"
  | "score"
  | "position"
  | "value";

/** Rows are numbered as a spreadsheet shows them. */
type Place = { row?: number; column?: string; value?: string };

export class Refusal extends Error {
  constructor(
    readonly fault: Fault,
    readonly place: Place = {},
  ) {
    super(fault);
  }
}

export const checkSessionCount = (count: number): void => {
  if (count > IMPORT_LIMITS.sessions) throw new Refusal("tooLarge");
};
