import type { SpokenCall } from "../../rules/spoken/readCall";
import { PAUSE_MS } from "../../rules/spoken/turn";
import { openCallCutter } from "./callCutter";
import type { Recogniser, SpeechEvent, VoiceRefusal } from "./recogniser";

export type Hearing = "starting" | "listening" | "retrying";

/** Whoever has the microphone. Calls that were under way still arrive after `rest`. */
export type Audience = {
  start(): void;
  read(text: string): SpokenCall | undefined;
  onWords(text: string): void;
  /** `cutOff` says that the microphone closed on these words, so more may have followed. */
  onCall(texts: string[], cutOff: boolean): void;
  /** The recogniser changed its mind about the latest call. */
  onSecondOpinion(texts: string[]): void;
  /** Whether the latest call waits for more words, as a ring does for its tenth. */
  expectsMore(): boolean;
  onHearing(hearing: Hearing): void;
  /** The listener has given up. */
  onRefusal(refusal: VoiceRefusal): void;
};

export type Listener = { listen(audience: Audience): void; rest(): void };

/** How long the recogniser gets to say that it has started, or that it has ended. */
const START_MS = 10_000;
const END_MS = 1000;
/** A run that lasts this long worked, even where it heard nothing. */
const SOUND_RUN_MS = 2000;
/** The wait before a restart, by the number of failed runs in a row. The last one repeats. */
const WAITS_MS = [150, 250, 500, 1000, 2000, 5000];
const FAILURES_TO_WARN = 3;

/** Keeps a recogniser running through silence and faults, for as long as someone listens. */
export const openListener = (recogniser: Recogniser): Listener => {
  let audience: Audience | undefined;
  let wanted = false;
  /** `finishing` waits for the last words after a stop; `closing` only waits for the end. */
  let phase: "idle" | "starting" | "running" | "finishing" | "closing" = "idle";
  let speaking = false;
  let failures = 0;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  /** Each phase has at most one thing to wait for. */
  const enter = (next: typeof phase, wait?: number, then?: () => void): void => {
    phase = next;
    clearTimeout(deadline);
    deadline = then && setTimeout(then, wait);
  };

  const begin = (): void => {
    failures += 1;
    enter("starting", START_MS, abort);
    try {
      audience?.start();
    } catch {
      ended();
    }
  };

  const ended = (): void => {
    speaking = false;
    if (!wanted) return enter("idle");
    if (failures === FAILURES_TO_WARN) audience?.onHearing("retrying");
    enter("idle", WAITS_MS[Math.min(failures, WAITS_MS.length - 1)], begin);
  };

  const abort = (): void => {
    enter("closing", END_MS, ended);
    cutter.flush();
    recogniser.abort();
  };

  const worked = (): void => {
    if (wanted && failures > FAILURES_TO_WARN) audience?.onHearing("listening");
    failures = 0;
  };

  const cutter = openCallCutter({
    read: (text) => audience?.read(text),
    onWords: (text) => audience?.onWords(text),
    onSecondOpinion: (texts) => audience?.onSecondOpinion(texts),
    expectsMore: () => audience?.expectsMore() ?? false,
    onCall: (texts, ending) => {
      speaking = false;
      audience?.onCall(texts, ending === "cutOff" || phase === "finishing");
      if (phase === "finishing") return abort();
      if (phase !== "running" || (ending === "final" && recogniser.finalEndsTranscript)) return;
      // A new run starts a new transcript, so two equal scores in a row stay two. It is also deaf
      // for a moment, which must not be the moment of a tenth.
      if (ending === "settled" && audience?.expectsMore())
        enter("running", PAUSE_MS, () => speaking || abort());
      else abort();
    },
  });

  const started = (): void => {
    if (!wanted) return abort();
    cutter.reset();
    enter("running", SOUND_RUN_MS, worked);
    if (failures <= FAILURES_TO_WARN) audience?.onHearing("listening");
  };

  const failed = (refusal: VoiceRefusal | undefined): void => {
    // On iOS an error can come with no end, so the end is not waited for long.
    if (phase !== "idle" && phase !== "closing") enter("closing", END_MS, abort);
    cutter.flush();
    if (!refusal || !wanted) return;
    wanted = false;
    if (phase === "idle") ended();
    audience?.onRefusal(refusal);
  };

  const handle = (event: SpeechEvent): void => {
    if (event.type === "start") started();
    else if (event.type === "error") failed(event.refusal);
    else if (event.type === "speech") speaking = true;
    else if (event.type === "text") {
      if (!wanted && phase !== "finishing") return;
      worked();
      speaking = !event.final;
      cutter.hear(event.texts, event.final);
    } else {
      // An end that nothing led up to may be an older run's. Starting over a live run would
      // make iOS report one more such end each time, so this run is closed for certain.
      if (phase === "starting" || phase === "running") abort();
      else if (phase !== "idle") ended();
      // The transcript is kept until the next start, since a result can trail the end.
      cutter.flush();
    }
  };

  recogniser.subscribe(handle);

  return {
    listen: (next) => {
      audience = next;
      wanted = true;
      failures = 0;
      next.onHearing("starting");
      if (phase === "idle") begin();
    },
    rest: () => {
      wanted = false;
      // A run that is still starting is aborted once it has started: iOS could take the two out of order.
      if (phase === "idle") ended();
      else if (phase === "running" && !speaking) abort();
      else if (phase === "running") {
        // "Ten" may be all that has been reported of "ten point four".
        enter("finishing", END_MS, abort);
        recogniser.stop();
      }
    },
  };
};
