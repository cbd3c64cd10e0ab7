import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type VoiceGate } from "../../hooks/useVoiceGate";
import { readCall } from "../../../../rules/spoken/readCall";
import { hintsOf } from "../../../../rules/spoken/vocabulary";
import { buzz } from "../../../../services/device/buzz";
import { recogniser } from "../../../../services/device/recogniser";
import { type Hearing, openListener } from "../../../../services/voice/listener";
import type { VoiceRefusal } from "../../../../services/voice/recogniser";
import type { Session } from "../../../../validation/records/session";
import type { EntryActions } from "../pane";
import { useOwnVoice } from "./useOwnVoice";

export type Heard = {
  text: string;
  outcome: "underWay" | "logged" | "undo" | "notLogged" | "notUnderstood" | "doubted";
};

export type VoiceEntry = {
  status: Hearing | "off" | "paused";
  heard: Heard | undefined;
  refusal: VoiceRefusal | undefined;
  toggle(): void;
};

/** There is one microphone, so there is one listener, and it outlives the pane. */
const listener = openListener(recogniser);

/** A screen reader says "Not understood" aloud. Were each one announced, it would hear itself for ever. */
const QUIET_REPEAT_MS = 8000;

export const useVoiceEntry = (
  session: Session,
  entry: EntryActions,
  clearance: VoiceGate["clearance"],
): VoiceEntry => {
  const { t } = useTranslation();
  const { decimal } = session;
  const { talking, announced } = useOwnVoice();
  const [on, setOn] = useState(false);
  const [hearing, setHearing] = useState<Hearing>("starting");
  const [heard, setHeard] = useState<Heard>();
  // It stands until the device has been asked again.
  const [halt, setHalt] = useState<{ refusal: VoiceRefusal; of: typeof clearance }>();
  const lastPuzzled = useRef(-Infinity);

  const refused = clearance?.state === "ready" ? undefined : clearance?.state;
  const refusal = halt && halt.of === clearance ? halt.refusal : refused;

  // A screen reader reads out the toggle, and each change to the session.
  useEffect(() => void (on && announced()), [announced, on, session]);

  useEffect(() => {
    if (!on || talking || clearance?.state !== "ready") return undefined;
    const { language, start } = clearance;
    const warn = (message: string): void => {
      entry.reject(message);
      announced();
    };
    listener.listen({
      start: () => start(hintsOf(language)),
      read: (text) => readCall(text, language, decimal),
      onWords: (text) => setHeard({ text, outcome: "underWay" }),
      onCall: (text, call) => {
        if (call === undefined) {
          setHeard({ text, outcome: "notUnderstood" });
          if (Date.now() - lastPuzzled.current < QUIET_REPEAT_MS) buzz("reject");
          else warn(t("voice.outcomes.notUnderstood"));
          lastPuzzled.current = Date.now();
        } else if (call === "undo") {
          entry.undo();
          setHeard({ text, outcome: "undo" });
        } else {
          const logged = entry.add(call.map((shot) => ({ ...shot, source: "voice" })));
          setHeard({ text, outcome: logged ? "logged" : "notLogged" });
          if (!logged) announced();
        }
      },
      onDoubt: (text) => {
        setHeard({ text, outcome: "doubted" });
        warn(t("voice.outcomes.doubted"));
      },
      onHearing: (now) => {
        setHearing(now);
        if (now === "retrying") entry.reject(t("voice.interrupted"));
      },
      onRefusal: (reason) => {
        setOn(false);
        setHalt({ refusal: reason, of: clearance });
        entry.reject(t("voice.stopped"));
      },
    });
    return listener.rest;
  }, [announced, clearance, decimal, entry, on, t, talking]);

  return {
    status: on ? (talking ? "paused" : clearance ? hearing : "starting") : "off",
    heard,
    refusal,
    toggle: () => {
      setOn(!on);
      setHeard(undefined);
    },
  };
};
