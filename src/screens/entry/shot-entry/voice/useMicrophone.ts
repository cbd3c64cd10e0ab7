import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../../../../hooks";
import { hintsOf } from "../../../../rules/spoken/examples";
import { recogniser } from "../../../../services/device/recogniser";
import type { Conversation } from "../../../../services/voice/conversation";
import { type Hearing, openListener } from "../../../../services/voice/listener";
import type { VoiceRefusal } from "../../../../services/voice/recogniser";
import type { VoiceGate } from "../../hooks/useVoiceGate";
import type { OwnVoice } from "./useOwnVoice";

export type MicrophoneStatus = Hearing | "off" | "paused";

type Microphone = { status: MicrophoneStatus; refusal: VoiceRefusal | undefined; toggle(): void };

type Wiring = OwnVoice & {
  conversation: Conversation;
  clearance: VoiceGate["clearance"];
  reject(message: string): void;
};

/** There is one microphone, so there is one listener, and it outlives the pane. */
const listener = openListener(recogniser);

/** Listens while it is switched on, the device allows it and the phone itself is silent. */
export const useMicrophone = ({
  conversation,
  clearance,
  reject,
  talking,
  announced,
}: Wiring): Microphone => {
  const { t } = useTranslation();
  const { logbook } = useWorkspace();
  const [on, setOn] = useState(false);
  const [hearing, setHearing] = useState<Hearing>("starting");
  // It stands until the device has been asked again.
  const [halt, setHalt] = useState<{ refusal: VoiceRefusal; of: typeof clearance }>();
  const refused = clearance?.state === "ready" ? undefined : clearance?.state;

  // A screen reader reads out the toggle, and each change to the session.
  useEffect(() => {
    if (!on) return undefined;
    announced();
    return logbook.subscribe(announced);
  }, [announced, logbook, on]);

  useEffect(() => {
    if (!on || talking || clearance?.state !== "ready") return undefined;
    listener.listen({
      ...conversation,
      start: () => clearance.start(hintsOf(clearance.language)),
      onHearing: (now) => {
        setHearing(now);
        if (now === "retrying") reject(t("voice.interrupted"));
      },
      onRefusal: (refusal) => {
        setOn(false);
        setHalt({ refusal, of: clearance });
        reject(t("voice.stopped"));
      },
    });
    return listener.rest;
  }, [clearance, conversation, on, reject, t, talking]);

  return {
    status: on ? (talking ? "paused" : clearance ? hearing : "starting") : "off",
    refusal: halt && halt.of === clearance ? halt.refusal : refused,
    toggle: useCallback(() => setOn((was) => !was), []),
  };
};
