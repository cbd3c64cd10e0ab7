import type { Language } from "../../validation/basics";

/** Why voice entry cannot run. Each has its own banner. */
export type VoiceRefusal =
  | "permission"
  | "noMicrophone"
  | "notOnThisDevice"
  | "notInThisLanguage"
  | "notDownloaded"
  | "switchedOff";

export type SpeechEvent =
  | { type: "start" | "speech" | "end" }
  /** The hypotheses, the best first. */
  | { type: "text"; texts: string[]; final: boolean }
  /** With a refusal, trying again would not help. */
  | { type: "error"; refusal?: VoiceRefusal };

/** Only a model that is on the device can be started, so no caller can skip the check. */
export type Model =
  | { state: "ready"; start(hints: string[]): void }
  /** `download` resolves to whether the download is over, or goes on without the app. */
  | { state: "notDownloaded"; download(): Promise<boolean> }
  | { state: "notInThisLanguage" | "notOnThisDevice" };

/** A platform's speech recogniser, as far as it works without a server. */
export type Recogniser = {
  /** With `ask`, a permission that is not granted yet is asked for. */
  microphone(ask: boolean): Promise<"granted" | "permission" | "noMicrophone">;
  modelFor(language: Language): Promise<Model>;
  /** Stops listening, and still reports what has been said. */
  stop(): void;
  abort(): void;
  subscribe(listener: (event: SpeechEvent) => void): void;
  /** False where a transcript may run on after a final result. */
  finalEndsTranscript: boolean;
};

/** The best hypothesis, and four others to weigh against it. */
export const HYPOTHESES = 5;

/** The errors that phones and browsers name alike, and that no restart mends. */
export const REFUSED_BY_ERROR: Partial<Record<string, VoiceRefusal>> = {
  "not-allowed": "permission",
  "service-not-allowed": "switchedOff",
  "language-not-supported": "notInThisLanguage",
};
