import { useCallback, useEffect, useRef } from "react";
import { useWorkspace } from "../../../../hooks";
import { i18n } from "../../../../i18n";
import { appSpeech } from "../../../../services/device/appSpeech";
import { speaker } from "../../../../services/device/speaker";

/** Says a score aloud, where that is switched on. It waits for the simulator, and never cuts in. */
export const useReadBack = (): ((words: string) => void) => {
  const { preferences } = useWorkspace();
  const waiting = useRef<string>(undefined);

  const sayIfQuiet = useCallback(() => {
    const words = waiting.current;
    if (words === undefined || appSpeech.isSpeaking()) return;
    waiting.current = undefined;
    speaker.say(words, i18n.language);
  }, []);
  useEffect(() => appSpeech.subscribe(sayIfQuiet), [sayIfQuiet]);

  return useCallback(
    (words) => {
      if (!preferences.get().readBack) return;
      waiting.current = words;
      sayIfQuiet();
    },
    [preferences, sayIfQuiet],
  );
};
