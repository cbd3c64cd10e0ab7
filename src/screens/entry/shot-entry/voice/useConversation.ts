import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { useWorkspace } from "../../../../hooks";
import { nextUndo } from "../../../../rules/session/moves";
import { openListOf } from "../../../../rules/session/running";
import {
  type CallLog,
  type Conversation,
  openConversation,
} from "../../../../services/voice/conversation";
import type { Shot } from "../../../../validation/records/session";
import type { KeypadState } from "../../hooks/useKeypad";
import type { EntryActions } from "../pane";
import { droppedWords, heldScores, isTold, scoresIn, wordCall, type Wording } from "./callWords";
import { useReadBack } from "./useReadBack";
import { useSigns } from "./useSigns";

type Wiring = { entry: EntryActions; keys: KeypadState; wording: Wording; announced(): void };

/** The dialogue, tied to the logbook, the keypad and Undo. */
export const useConversation = ({ entry, keys, wording, announced }: Wiring): Conversation => {
  const { logbook } = useWorkspace();
  const readBack = useReadBack();
  const signs = useSigns({ readBack, announced });
  const now = { entry, keys, wording, signs };
  const latest = useRef(now);
  useLayoutEffect(() => void (latest.current = now));
  // A call that was under way still arrives after the pane has gone.
  const gone = useRef(false);

  const [{ conversation, openShots }] = useState(() => {
    const openShots = (): Shot[] => {
      const running = logbook.running();
      return running?.session[openListOf(running)] ?? [];
    };
    const log: CallLog = {
      language: () => latest.current.wording.language,
      running: logbook.running,
      add: (shots) => latest.current.entry.add(shots),
      change: (change) => latest.current.entry.change(change),
      direct: (bearing) => latest.current.entry.direct(bearing),
      undo: () => {
        const { entry, keys, wording } = latest.current;
        const running = logbook.running();
        const next = running && nextUndo(running, running.activeAt);
        // The Undo key asks about this in a dialog, which no voice could answer.
        if (next?.crosses) entry.reject(wording.t("entry.faults.crossesSighters"));
        else keys.press("undo");
        return logbook.running() === running ? undefined : next?.undone;
      },
      pend: (ring) => gone.current || latest.current.keys.pending.set(ring),
      tell: (call) => {
        const { entry, keys, wording, signs } = latest.current;
        const { tone, outcome } = wordCall(call, wording);
        const held = gone.current || call.held?.awaits === "tenth" ? undefined : call.held;
        keys.asked.set((held && heldScores(held, wording)) || null);
        if (!gone.current) return signs(call, wording);
        // With no pane to show it on, whatever was not logged gets a message.
        const lost =
          droppedWords(call.held, wording) ?? (tone === "alarm" && !isTold(call) && outcome);
        if (lost && logbook.running()) entry.reject(lost);
      },
    };
    return { conversation: openConversation(log, () => Date.now()), openShots };
  });

  useEffect(() => {
    const { pending, beforeUndo } = latest.current.keys;
    const onKey = (): void => {
      const ring = pending.get();
      conversation.interrupt(typeof ring === "number" && ring <= 10 ? ring : undefined);
    };
    let shots = openShots();
    const onLog = (): void => {
      const before = shots;
      shots = openShots();
      const last = shots.at(-1);
      const keyed =
        last?.source === "keypad" && shots.length > before.length && shots.at(-2) === before.at(-1);
      if (keyed) readBack(scoresIn([{ tenths: last.tenths }], latest.current.wording));
      if (shots !== before) conversation.interrupt();
    };
    gone.current = false;
    const stops = [
      pending.subscribe(onKey),
      logbook.subscribe(onLog),
      beforeUndo(conversation.dismiss),
    ];
    return () => {
      stops.forEach((stop) => stop());
      gone.current = true;
      // A waiting ring stays on the keypad, and a question is dropped.
      conversation.interrupt();
    };
  }, [conversation, logbook, openShots, readBack]);

  return conversation;
};
