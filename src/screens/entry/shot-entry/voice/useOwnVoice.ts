import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { appSpeech } from "../../../../services/device/appSpeech";

/** Long enough for "Shot 38: 10.4. Total 381.6." Android does not say when it has been read. */
const ANNOUNCEMENT_MS = 5000;

export type OwnVoice = {
  /** The phone itself is talking, and its words must not be taken for shots. */
  talking: boolean;
  /** Says that a screen reader, if one is on, has just been given something to read. */
  announced(): void;
};

export const useOwnVoice = (): OwnVoice => {
  const appTalks = useSyncExternalStore(appSpeech.subscribe, appSpeech.isSpeaking);
  const [readerTalks, setReaderTalks] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const announced = useCallback(async () => {
    // A browser cannot tell, and react-native-web always answers yes.
    if (Platform.OS === "web" || !(await AccessibilityInfo.isScreenReaderEnabled())) return;
    setReaderTalks(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setReaderTalks(false), ANNOUNCEMENT_MS);
  }, []);

  return { talking: appTalks || readerTalks, announced };
};
