import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { recogniser } from "../services/device/recogniser";
import { passGate } from "../services/voice/gate";
import type { Language } from "../validation/basics";
import { useLanguage } from "./useLanguage";
import { usePreferences } from "./useStored";

/** The language that voice entry listens in: the chosen one, the app's, or English where the device lacks that. */
export const useVoiceLanguage = (): Language => {
  const [{ voiceLanguage: chosen }] = usePreferences();
  const [appLanguage] = useLanguage();
  const [heardAs, setHeardAs] = useState<Partial<Record<Language, Language>>>({});
  const mayFallBack = useIsFocused() && chosen === null && appLanguage !== "en";
  useEffect(() => {
    if (!mayFallBack) return;
    void passGate(recogniser, { chosen: null, appLanguage, microphone: "skip" }).then(
      ({ language }) => setHeardAs((known) => ({ ...known, [appLanguage]: language })),
    );
  }, [appLanguage, mayFallBack]);
  return chosen ?? heardAs[appLanguage] ?? appLanguage;
};
