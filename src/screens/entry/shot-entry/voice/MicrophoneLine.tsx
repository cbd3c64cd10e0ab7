import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, type Tone } from "../../../../components";
import { LANGUAGE_NAMES } from "../../../../i18n/languages";
import { examplesOf } from "../../../../rules/spoken/vocabulary";
import type { Language } from "../../../../validation/basics";
import type { Heard, VoiceEntry } from "./useVoiceEntry";

type Props = { voice: VoiceEntry; language: Language | undefined; decimal: boolean };

const TONES: Record<Heard["outcome"], Tone> = {
  underWay: "caution",
  logged: "normal",
  undo: "normal",
  notLogged: "alarm",
  notUnderstood: "alarm",
  doubted: "caution",
};

const PROMPT = "> ";

/** As much of the latest words as one line holds. A CJK character is two cells wide. */
const endOf = (text: string): string => {
  const room = /[\u3000-\ud7af]/.test(text) ? 10 : 20;
  return text.length > room ? `…${text.slice(1 - room).trimStart()}` : text;
};

/** The toggle, and beside it three lines: the microphone's state, what it heard and what came of that. */
export const MicrophoneLine = ({ voice, language, decimal }: Props): ReactElement => {
  const { t } = useTranslation();
  const { status, heard, toggle } = voice;
  const on = status !== "off";
  const example = language && examplesOf(language)[decimal ? "decimal" : "wholeRings"];
  const hint = on ? example && t("voice.hint", { example }) : t("voice.hintOff");
  const tone = heard ? TONES[heard.outcome] : "muted";
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.1, className: "w-full" };
  return (
    <View className="h-[84px] shrink flex-row items-center gap-2 overflow-hidden">
      {/* A line that a short phone has no room for wraps out of sight, and is not cut in half. */}
      <View className="h-full flex-1 flex-wrap justify-center overflow-hidden">
        <AppText
          {...line}
          testID="hearing"
          upper
          size="small"
          tone={status === "listening" ? "normal" : on ? "caution" : "muted"}
        >
          {t(`voice.status.${status}`, { language: language ? LANGUAGE_NAMES[language] : "" })}
        </AppText>
        <AppText {...line} testID="heard" size="large" tone={tone} className="-my-1 w-full">
          {PROMPT}
          {heard && endOf(heard.text)}
        </AppText>
        <AppText {...line} testID="outcome" size="small" tone={tone}>
          {heard ? t(`voice.outcomes.${heard.outcome}`) : hint}
        </AppText>
      </View>
      <Button
        label={t("voice.microphone")}
        caption={t(on ? "voice.micOn" : "voice.micOff")}
        on={on}
        onPress={toggle}
        className="h-full max-h-[76px] w-[32%]"
      />
    </View>
  );
};
