const listeners = new Set<(speaking: boolean) => void>();
let speaking = false;

/** Whether the app itself is talking, so that voice entry does not take its words for shots. */
export const appSpeech = {
  isSpeaking: (): boolean => speaking,
  setSpeaking: (now: boolean): void => {
    if (now === speaking) return;
    speaking = now;
    listeners.forEach((listener) => listener(now));
  },
  subscribe: (listener: (speaking: boolean) => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
