import type { RefusalCode, RefusalDetails } from "../../src/validation/contract";
import { explainRefusal } from "./explain";

/** Throw this to refuse a call. The app words the code; the message is for other clients. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
    message: string = explainRefusal(code, details),
  ) {
    super(message);
  }
}

/** Another user's record is as missing as one that never was. */
export const found = <T>(record: T | undefined): T => {
  if (record === undefined) throw new Refusal("notFound");
  return record;
};
