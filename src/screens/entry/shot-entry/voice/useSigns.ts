import { useRef } from "react";
import { announce } from "../../../../services/device/announce";
import { buzz } from "../../../../services/device/buzz";
import type { LastCall } from "../../../../services/voice/conversation";
import { isTold, scoresIn, withHour, wordCall, type Wording } from "./callWords";

/** A screen reader says "Not understood" aloud. Were each one announced, it would hear itself for ever. */
const QUIET_REPEAT_MS = 8000;

type Outlets = {
  readBack(words: string): void;
  /** Says that a screen reader has been given something to read. */
  announced(): void;
};

/** Gives each outcome that the pane shows its buzz and its speech. Storing a shot has signs of its own. */
export const useSigns = ({
  readBack,
  announced,
}: Outlets): ((call: LastCall, wording: Wording) => void) => {
  const lastRefused = useRef(-Infinity);
  const lastAsked = useRef<string>(undefined);

  return (call, wording) => {
    const { outcome, shots } = call;
    const { asked, dropped, tone, outcome: words } = wordCall(call, wording);
    const question = asked?.question === lastAsked.current ? undefined : asked?.question;
    lastAsked.current = asked?.question;
    if (outcome === "held" && call.held?.awaits === "tap") return;

    if (isTold(call)) announced();
    else if (shots) readBack(withHour(scoresIn(shots, wording), shots, wording));
    else if (outcome === "held") buzz("pending");
    else if (outcome === "dropped") {
      buzz("pending");
      announce(words);
    } else if (tone === "alarm" || outcome === "doubted") {
      const repeated =
        outcome === "notUnderstood" && Date.now() - lastRefused.current < QUIET_REPEAT_MS;
      lastRefused.current = Date.now();
      buzz("reject");
      if (!repeated) {
        announce(words);
        announced();
      }
    }

    if (dropped && shots) announce(dropped);
    if (question) {
      announce(question);
      announced();
      readBack(question);
    }
  };
};
