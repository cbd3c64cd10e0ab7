import { phoneRecogniser } from "../../src/services/device/phoneRecogniser";
import { openListener } from "../../src/services/voice/listener";
import { createSpeechLibrary } from "../fakes/speechLibrary";
import { talkingTo } from "./talkingTo";

/** The real adapter, listener and conversation over a scripted library. */
export const createVoicePhone = async (OS: "ios" | "android", setting = {}) => {
  const speech = createSpeechLibrary();
  const recogniser = phoneRecogniser(speech.library, { OS, Version: 34 });
  const listener = openListener(recogniser);
  const model: any = await recogniser.modelFor("en");
  const { conversation, stored, told } = talkingTo(setting);
  const hearing: string[] = [];
  const refusals: string[] = [];
  const listen = () =>
    listener.listen({
      ...conversation,
      start: () => model.start([]),
      onHearing: (now) => hearing.push(now),
      onRefusal: (refusal) => refusals.push(refusal),
    });
  /** Each logged score in turn, with "?" for speech that was refused or cut off. */
  const calls = () =>
    told.flatMap<number | string>(({ outcome, shots }) =>
      outcome === "notUnderstood" || outcome === "cutOff"
        ? ["?"]
        : (shots ?? []).map(({ tenths }) => tenths / 10),
    );
  const doubts = () =>
    told.filter(({ outcome }) => outcome === "doubted").map(({ words }) => words);
  return {
    ...speech,
    conversation,
    stored,
    calls,
    doubts,
    hearing,
    refusals,
    listen,
    rest: listener.rest,
  } as any;
};
