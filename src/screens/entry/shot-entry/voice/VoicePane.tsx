import { memo, type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, type Tone } from "../../../../components";
import { useLanguage, useWorkspace } from "../../../../hooks";
import { useFormat } from "../../../../i18n/format";
import { LANGUAGE_NAMES } from "../../../../i18n/languages";
import { useCell } from "../../hooks/cell";
import type { KeypadState } from "../../hooks/useKeypad";
import { useUndoWords } from "../../hooks/useUndoWords";
import { useVoiceGate } from "../../hooks/useVoiceGate";
import type { EntryActions } from "../pane";
import { CallBoard } from "./CallBoard";
import { CallLine } from "./CallLine";
import { RefusalBanner } from "./RefusalBanner";
import { useConversation } from "./useConversation";
import { type MicrophoneStatus, useMicrophone } from "./useMicrophone";
import { useOwnVoice } from "./useOwnVoice";

type Props = { decimal: boolean; entry: EntryActions; keys: KeypadState; keypad: ReactElement };

const STATUS_TONES: Record<MicrophoneStatus, Tone> = {
  off: "muted",
  starting: "caution",
  listening: "normal",
  paused: "inverse",
  retrying: "caution",
};

/** While listening, the last call has the pane. The keypad has it otherwise, or at one tap. */
export const VoicePane = memo(({ decimal, entry, keys, keypad }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const gate = useVoiceGate(true);
  const { clearance } = gate;
  // A call that is under way as the screen goes out of sight is still in this language.
  const [language, setLanguage] = useState(useLanguage()[0]);
  if (clearance && clearance.language !== language) setLanguage(clearance.language);

  const { said } = useUndoWords();
  const { running } = useWorkspace().logbook;
  const wording = useMemo(
    () => ({ t, format, language, decimal, running, said }),
    [decimal, format, language, running, said, t],
  );
  const ownVoice = useOwnVoice();
  const conversation = useConversation({ entry, keys, wording, announced: ownVoice.announced });
  const { status, refusal, toggle } = useMicrophone({
    ...ownVoice,
    conversation,
    clearance,
    reject: entry.reject,
  });
  const [keysWanted, setKeysWanted] = useState(false);
  const asking = useCell(keys.asked) !== null;
  const on = status !== "off";
  const board = on && !keysWanted && !refusal;

  const state = (
    <AppText
      testID="hearing"
      upper
      points={18}
      numberOfLines={on ? 2 : 1}
      tone={STATUS_TONES[status]}
      className={status === "paused" ? "bg-caution" : ""}
    >
      {t(`voice.status.${status}`, { language: LANGUAGE_NAMES[language] })}
    </AppText>
  );

  return (
    <View className="flex-1">
      {refusal && !asking ? (
        <RefusalBanner refusal={refusal} language={language} gate={gate} />
      ) : (
        <View className="h-12 flex-row gap-1.5">
          {board ? (
            <View className="flex-1 justify-center pl-1">{state}</View>
          ) : (
            <CallLine conversation={conversation} wording={wording} status={status}>
              {state}
            </CallLine>
          )}
          {on && (
            <Button
              label={t("voice.keys")}
              size="small"
              on={keysWanted}
              onPress={() => setKeysWanted(!keysWanted)}
            />
          )}
          <Button
            label={t("voice.microphone")}
            caption={t(on ? "voice.micOn" : "voice.micOff")}
            size="small"
            on={on}
            disabled={refusal !== undefined}
            onPress={toggle}
            className="w-[27%]"
          />
        </View>
      )}
      {/* On the shortest phones this gap gives way, so that the keys need not. */}
      <View className="h-1 shrink" />
      {board ? (
        <CallBoard conversation={conversation} wording={wording} closed={status === "paused"} />
      ) : (
        <View className="min-h-[204px] flex-1">{keypad}</View>
      )}
    </View>
  );
});
