import type { Undone } from "../../rules/session/moves";
import { openListOf } from "../../rules/session/running";
import type { ShotChange, ShotInput } from "../../rules/shots/shotChanges";
import { hear, keyedRing, lapse, type Step } from "../../rules/spoken/dialogue";
import type { Dialogue } from "../../rules/spoken/pauses";
import type { CalledShot } from "../../rules/spoken/phrases";
import { readCall } from "../../rules/spoken/readCall";
import {
  awaitsWords,
  carryOut,
  drop,
  type Edit,
  type Held,
  type Setting,
} from "../../rules/spoken/turn";
import { mean } from "../../utils/numbers";
import type { Language } from "../../validation/basics";
import type { RunningSession } from "../../validation/records/runningSession";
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

/** Where a conversation's calls go. A change gives true once it is stored. */
export type CallLog = {
  language(): Language;
  running(): RunningSession | undefined;
  add(shots: ShotInput[]): boolean;
  change(change: ShotChange): boolean;
  /** Gives the last shot a direction, as part of the change that logged it. */
  direct(bearing: number): boolean;
  /** What it took back, if anything. */
  undo(): Undone | undefined;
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

const settingOf = (log: CallLog): Setting => {
  const running = log.running();
  const { decimal = true, shots = [], sighters = [] } = running?.session ?? {};
  const hits = [...sighters, ...shots].map(({ tenths }) => tenths).filter(Boolean);
  return {
    language: log.language(),
    decimal,
    shots: running?.session[openListOf(running)] ?? [],
    level: hits.length > 0 ? mean(hits) : undefined,
  };
};

const store = (log: CallLog, { aim, shots }: Edit): boolean => {
  const running = log.running();
  const insert = shots.map((shot) => ({ ...shot, source: "voice" as const }));
  if (aim === "direction") return log.direct(shots[0]?.bearing ?? 0);
  if (aim === "new" || !running) return log.add(insert);
  const list = openListOf(running);
  const remove = shots.length;
  return log.change({ list, index: running.session[list].length - remove, remove, insert });
};

/** Runs the dialogue on the clock, and makes its edits. */
export const openConversation = (log: CallLog, now: () => number): Conversation => {
  const { emit, subscribe } = createSignal();
  let dialogue: Dialogue = {};
  /** What stood before the latest utterance, while that has changed nothing in the log. */
  let beforeLatest: { dialogue: Dialogue; startedAt: number } | undefined;
  let lastCall: LastCall = { words: "" };
  /** What showed before the words under way, and when those began. */
  let underWay: { since: number; before: LastCall } | undefined;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  /** The log reports the conversation's own changes too. */
  let busy = false;

  const show = (call: LastCall): void => {
    lastCall = { ...call, held: dialogue.held };
    clearTimeout(waiting);
    const { held } = dialogue;
    // Words that are under way may be what the call waits for.
    if (held && held.until < Infinity && !underWay)
      waiting = setTimeout(() => run(lapse(held, now())), held.until - now());
    emit();
  };

  const settle = (next: Dialogue, call: LastCall): void => {
    dialogue = next;
    beforeLatest = undefined;
    if (underWay) underWay.before = call;
    busy = true;
    show(call);
    log.tell(lastCall);
    busy = false;
  };

  const run = ({ outcome, edit, dropped, ...next }: Step, words = lastCall.words): void => {
    busy = true;
    const { held } = next;
    const [ring] = held?.awaits === "tenth" && held.aim === "new" ? held.shots : [];
    if (edit || held !== dialogue.held) log.pend(ring ? ring.tenths / 10 : null);
    if (edit?.aim === "undo") {
      const undone = log.undo();
      return settle({}, { words, outcome: undone ? outcome : "notUndone", undone });
    }
    const call = { words, dropped, shots: edit?.shots };
    if (edit && !store(log, edit))
      return settle({ latest: { at: now(), logged: 0 } }, { ...call, outcome: "notLogged" });
    const sighter = outcome === "logged" && log.running()?.stage === "sighting";
    settle(next, { ...call, outcome: sighter ? "sighter" : outcome });
  };

  /** The words under way are over. */
  const resume = (): void => {
    const before = underWay?.before ?? lastCall;
    underWay = undefined;
    show(before);
  };

  const take = (from: NonNullable<typeof beforeLatest>, texts: string[], cutOff: boolean): void => {
    const utterance = { texts, cutOff, startedAt: from.startedAt, endedAt: now() };
    const step = hear(from.dialogue, utterance, settingOf(log));
    if (!step) return resume();
    underWay = undefined;
    run(step, texts.find(Boolean) ?? "");
    if (!step.edit) beforeLatest = from;
  };

  return {
    subscribe,
    lastCall: () => lastCall,
    read: (text) => readCall(text, settingOf(log)),
    expectsMore: () => awaitsWords(dialogue.held) || dialogue.held?.awaits === "score",
    onWords: (words) => {
      if (words === "") return resume();
      underWay ??= { since: now(), before: lastCall };
      show({ words, outcome: "underWay" });
    },
    onCall: (texts, cutOff) =>
      take({ dialogue, startedAt: underWay?.since ?? now() }, texts, cutOff),
    onSecondOpinion: (texts) => {
      if (beforeLatest) take(beforeLatest, texts, false);
      else settle(dialogue, { words: texts[0] ?? "", outcome: "doubted" });
    },
    confirm: () => dialogue.held && run(carryOut(dialogue.held, now(), true)),
    dismiss: () => {
      const { held } = dialogue;
      if (!held || held.keyed || held.aim === "undo" || busy) return false;
      run(drop(held, now()));
      return true;
    },
    interrupt: (ring) => {
      if (busy) return;
      const { held } = dialogue;
      const dropped = held?.shots.length && held.awaits !== "tenth" ? held : undefined;
      settle(ring === undefined ? {} : keyedRing(ring, now()), {
        words: "",
        dropped,
        outcome: dropped && "dropped",
      });
    },
  };
};
