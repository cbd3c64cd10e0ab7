import { readCall } from "../../src/rules/spoken/readCall";
import { phoneRecogniser } from "../../src/services/device/phoneRecogniser";
import { openListener } from "../../src/services/voice/listener";
import { createSpeechLibrary } from "../fakes/speechLibrary";

/** The real adapter, listener and parser over a scripted library, in English with decimal scoring. */
export const createVoicePhone = async (OS: "ios" | "android") => {
  const speech = createSpeechLibrary();
  const recogniser = phoneRecogniser(speech.library, { OS, Version: 34 });
  const listener = openListener(recogniser);
  const model: any = await recogniser.modelFor("en");
  const log = { calls: [], doubts: [], hearing: [], refusals: [] } as Record<string, unknown[]>;
  const listen = () =>
    listener.listen({
      start: () => model.start([]),
      read: (text) => readCall(text, "en", true),
      onWords: () => {},
      onCall: (_, call) =>
        log.calls.push(
          ...(Array.isArray(call) ? call.map(({ tenths }) => tenths / 10) : [call ?? "?"]),
        ),
      onDoubt: (text) => log.doubts.push(text),
      onHearing: (hearing) => log.hearing.push(hearing),
      onRefusal: (refusal) => log.refusals.push(refusal),
    });
  return { ...speech, ...log, listen, rest: listener.rest } as any;
};
