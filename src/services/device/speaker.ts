import * as Speech from "expo-speech";
import { appSpeech } from "./appSpeech";

// Without a voice, or when a phone call cuts in, no callback comes. Voice entry must hear again.
const STARTS_WITHIN_MS = 2000;
const ENDS_WITHIN_MS = 10_000;

let deadline: ReturnType<typeof setTimeout> | undefined;
let latest = 0;

const speakingFor = (ms: number): void => {
  clearTimeout(deadline);
  if (ms > 0) deadline = setTimeout(speakingFor, ms, 0);
  appSpeech.setSpeaking(ms > 0);
};

const cutOff = (): number => {
  Speech.stop().catch(() => {});
  return ++latest;
};

export const speaker = {
  /** Replaces whatever is being said. Android needs a bare language, such as `de`. */
  say: (text: string, language: string): void => {
    const mine = cutOff();
    const report = (ms: number) => (): void => {
      if (mine === latest) speakingFor(ms);
    };
    speakingFor(STARTS_WITHIN_MS);
    Speech.speak(text, {
      language,
      // The app's own session obeys the iPhone's silent switch, so let the system make one for speech.
      useApplicationAudioSession: false,
      onStart: report(ENDS_WITHIN_MS),
      onDone: report(0),
      onStopped: report(0),
      onError: report(0),
    });
  },
  hush: (): void => {
    cutOff();
    speakingFor(0);
  },
};
