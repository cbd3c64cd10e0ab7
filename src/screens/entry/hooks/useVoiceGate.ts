import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { flash } from "../../../components";
import { inForeground, onAppState } from "../../../services/device/onForeground";
import { recogniser } from "../../../services/device/recogniser";
import { type Clearance, passGate } from "../../../services/voice/gate";
import { useLanguage } from "../../../hooks/useLanguage";
import { usePreferences } from "../../../hooks/useStored";

export type VoiceGate = {
  /** Undefined until the device has answered, and while the screen is out of sight. */
  clearance: Clearance | undefined;
  /** Asks the device again, and the user too where the microphone is not allowed. */
  recheck(): void;
  download(): void;
  downloading: boolean;
};

const DOWNLOAD_POLL_MS = 3000;

/** What the device allows for the voice language, checked each time that the screen comes into sight. */
export const useVoiceGate = (needsMicrophone: boolean): VoiceGate => {
  const { t } = useTranslation();
  const [{ voiceLanguage: chosen }] = usePreferences();
  const [appLanguage] = useLanguage();
  const focused = useIsFocused();
  const inSight = useSyncExternalStore(onAppState, inForeground) && focused;
  const [clearance, setClearance] = useState<Clearance>();
  const [attempt, setAttempt] = useState(0);
  const [download, setDownload] = useState<"running" | "handedOver">();
  // Android's permission dialog sends the app to the background, so asking on each return would loop.
  const mayAsk = useRef(true);

  const recheck = useCallback(() => {
    mayAsk.current = true;
    setAttempt((count) => count + 1);
  }, []);

  useEffect(() => setDownload(undefined), [chosen]);

  useEffect(() => {
    if (!inSight) return undefined;
    let current = true;
    const microphone = needsMicrophone ? (mayAsk.current ? "ask" : "check") : "skip";
    mayAsk.current = false;
    void passGate(recogniser, { chosen, appLanguage, microphone }).then(
      (answer) => current && setClearance(answer),
    );
    return () => {
      current = false;
      setClearance(undefined);
    };
  }, [appLanguage, attempt, chosen, inSight, needsMicrophone]);

  // A download that the system has taken over reports nothing back.
  useEffect(() => {
    if (download !== "handedOver" || clearance?.state !== "notDownloaded") return undefined;
    const timer = setInterval(async () => {
      const { state } = await passGate(recogniser, { chosen, appLanguage, microphone: "skip" });
      if (state !== "notDownloaded") recheck();
    }, DOWNLOAD_POLL_MS);
    return () => clearInterval(timer);
  }, [appLanguage, chosen, clearance, download, recheck]);

  return {
    clearance: inSight ? clearance : undefined,
    recheck,
    downloading: download !== undefined,
    download: () => {
      if (clearance?.state !== "notDownloaded") return;
      setDownload("running");
      clearance.download().then(
        (done) => {
          setDownload(done ? undefined : "handedOver");
          if (done) recheck();
        },
        () => {
          setDownload(undefined);
          flash(t("voice.downloadFailed"));
        },
      );
    },
  };
};
