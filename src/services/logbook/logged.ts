import type { EditFault } from "../../rules/session/editSession";
import type { StageFault } from "../../rules/session/running";
import type { StepFault } from "../../rules/session/steps";
import type { Session } from "../../validation/records/session";
import { StoreError } from "../store/store";

export type LogFault =
  | StepFault
  | StageFault
  | EditFault
  | "noSession"
  | "nothingToUndo"
  | "crossesSighters"
  | "leftOpen"
  | "planAtLimit"
  | "anotherRunning"
  | "notFinishedEarly"
  | "writeFailed";

/** Either the change is on disk, or nothing has changed. */
export type Logged<More = unknown> =
  ({ session: Session; fault?: undefined } & More) | { fault: LogFault };

export const attempt = (change: () => Session | LogFault): Logged => {
  try {
    const outcome = change();
    return typeof outcome === "string" ? { fault: outcome } : { session: outcome };
  } catch (error) {
    if (error instanceof StoreError) return { fault: "writeFailed" };
    throw error;
  }
};
