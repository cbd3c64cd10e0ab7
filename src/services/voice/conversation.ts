import type { Undone } from "../../rules/session/moves";
import {
  confirm,
  type Dialogue,
  dismiss,
  hear,
  isSpokenRing,
  keyedRing,
  lapse,
  reconsider,
  SILENCE,
  type Step,
  unlogged,
  type Utterance,
} from "../../rules/spoken/dialogue";
import type { CalledShot } from "../../rules/spoken/phrases";
import { readCall } from "../../rules/spoken/readCall";
import type { Held, Setting } from "../../rules/spoken/turn";
import { createSignal } from "../store/signal";
import type { Audience } from "./listener";

/** The latest call and what came of it. */
export type LastCall = {
  words: string;
  outcome?: Step["outcome"] | "underWay" | "sighter" | "notLogged" | "notUndone" | "doubted";
  /** What it logged, or failed to. */
  shots?: CalledShot[];
  held?: Held;
  dropped?: Held;
  undone?: Undone;
};

/** Where a conversation's calls go. */
export type CallLog = {
  setting(): Setting;
  /** True once the shots are stored. */
  edit(edit: NonNullable<Step["edit"]>): boolean;
  /** Takes back the latest edit, without a word. True once it is gone. */
  takeBack(): boolean;
  /** What it took back, if anything. */
  undo(): Undone | undefined;
  sighting(): boolean;
  /** Gives the keypad the ring that a keyed tenth would complete, or takes it away. */
  pend(ring: number | null): void;
  /** Each outcome, once. */
  tell(call: LastCall): void;
};

export type Conversation = Omit<Audience, "start" | "onHearing" | "onRefusal"> & {
  lastCall(): LastCall;
  subscribe(listener: () => void): () => void;
  /** Answers the question with yes. */
  confirm(): void;
  /** Drops the held call, and says whether there was one. */
  dismiss(): boolean;
  /** The log or the keypad has changed by other means. The keypad may now hold a ring. */
  interrupt(ring?: number): void;
};

/** Runs the dialogue on the clock, and makes its edits. */
export const openConversation = (log: CallLog, now: () => number): Conversation => {
  const { emit, subscribe } = createSignal();
  let dialogue = SILENCE;
  let lastCall: LastCall = { words: "" };
  /** What showed before the words under way, and when those began. */
  let underWay: { since: number; before: LastCall } | undefined;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  /** The log reports the conversation's own changes too. */
  let busy = false;

  const show = (call: LastCall): void => {
    lastCall = { ...call, held: dialogue.held };
    emit();
  };

  const settle = (next: Dialogue, call: LastCall): void => {
    dialogue = next;
    clearTimeout(waiting);
    if (isSpokenRing(next.held)) waiting = setTimeout(timeUp, next.held.until - now());
    if (underWay) underWay.before = call;
    busy = true;
    show(call);
    log.tell(lastCall);
    busy = false;
  };

  // Words that are under way may be the tenth.
  const timeUp = (): void => {
    if (!underWay) run({ dialogue: lapse(dialogue), outcome: "held" }, lastCall.words);
  };

  /** The words under way have come to nothing. */
  const resume = (): void => {
    show(underWay?.before ?? lastCall);
    underWay = undefined;
    if (isSpokenRing(dialogue.held) && dialogue.held.until <= now()) timeUp();
  };

  const shownAs = (outcome: Step["outcome"], undone?: Undone): LastCall["outcome"] => {
    if (outcome === "undo" && !undone) return "notUndone";
    return outcome === "logged" && log.sighting() ? "sighter" : outcome;
  };

  const run = (
    { dialogue: next, outcome, edit, takesBack, dropped }: Step,
    words: string,
  ): void => {
    busy = true;
    const undone = outcome === "undo" ? log.undo() : undefined;
    const failed = (takesBack && !log.takeBack()) || (edit && !log.edit(edit));
    const { held } = next;
    const [ring] = held?.form === "ring" && held.aim === "new" && !held.doubted ? held.shots : [];
    if (edit || held !== dialogue.held) log.pend(ring ? ring.tenths / 10 : null);
    settle(failed ? unlogged(next) : next, {
      words,
      outcome: failed ? "notLogged" : shownAs(outcome, undone),
      shots: edit?.shots,
      dropped,
      undone,
    });
  };

  const utterance = (texts: string[], cutOff: boolean): Utterance => ({
    texts,
    cutOff,
    startedAt: underWay?.since ?? now(),
    endedAt: now(),
  });

  return {
    subscribe,
    lastCall: () => lastCall,
    read: (text) => readCall(text, log.setting()),
    expectsMore: () => (dialogue.held?.until ?? -Infinity) > now(),
    onWords: (words) => {
      if (words === "") return resume();
      underWay ??= { since: now(), before: lastCall };
      show({ words, outcome: "underWay" });
    },
    onCall: (texts, cutOff) => {
      const step = hear(dialogue, utterance(texts, cutOff), log.setting());
      if (!step) return resume();
      underWay = undefined;
      run(step, texts.find(Boolean) ?? "");
    },
    onSecondOpinion: (texts) => {
      const [words = ""] = texts;
      const step = reconsider(dialogue, utterance(texts, false), log.setting());
      if (step) run(step, words);
      else settle(dialogue, { words, outcome: "doubted" });
    },
    confirm: () => {
      const step = confirm(dialogue, now());
      if (step) run(step, lastCall.words);
    },
    dismiss: () => {
      const step = dialogue.held?.keyed ? undefined : dismiss(dialogue);
      if (step) run(step, lastCall.words);
      return step !== undefined;
    },
    interrupt: (ring) => {
      if (busy) return;
      const dropped = dialogue.held?.form === "question" ? dialogue.held : undefined;
      settle(ring === undefined ? SILENCE : keyedRing(ring, now()), {
        words: "",
        dropped,
        outcome: dropped && "dropped",
      });
    },
  };
};
