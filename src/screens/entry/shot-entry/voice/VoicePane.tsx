import { memo, type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText, Button } from "../../../../components";
import { useLanguage } from "../../../../hooks";
import { useFormat } from "../../../../i18n/format";
import { LANGUAGE_NAMES } from "../../../../i18n/languages";
import { useCell } from "../../hooks/cell";
import type { KeypadState } from "../../hooks/useKeypad";
import { useVoiceGate } from "../../hooks/useVoiceGate";
import type { EntryActions } from "../pane";
import { CallBoard } from "./CallBoard";
import { CallLine } from "./CallLine";
import { RefusalBanner } from "./RefusalBanner";
import { useConversation } from "./useConversation";
import { useMicrophone } from "./useMicrophone";
import { useOwnVoice } from "./useOwnVoice";

type Props = { decimal: boolean; entry: EntryActions; keys: KeypadState; keypad: ReactElement };

const Pane = ({ decimal, entry, keys, keypad }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const gate = useVoiceGate(true);
  const { clearance } = gate;
  // A call that is under way as the screen goes out of sight is still in this language.
  const [language, setLanguage] = useState(useLanguage()[0]);
  if (clearance && clearance.language !== language) setLanguage(clearance.language);

  const wording = useMemo(() => ({ t, format, language, decimal }), [decimal, format, language, t]);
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
      numberOfLines={board ? 3 : 1}
      tone={status === "listening" ? "normal" : on ? "caution" : "muted"}
    >
      {t(`voice.status.${status}`, { language: LANGUAGE_NAMES[language] })}
    </AppText>
  );

  return (
    <View className="flex-1 gap-1">
      {refusal && !asking ? (
        // On a short phone this gives way, so that no key lies under the system's bar.
        <ScrollView alwaysBounceVertical={false} className="shrink grow-0">
          <RefusalBanner refusal={refusal} language={language} gate={gate} />
        </ScrollView>
      ) : (
        <View className="h-14 flex-row gap-1.5">
          {board ? (
            <View className="flex-1 justify-center">{state}</View>
          ) : (
            <CallLine conversation={conversation} wording={wording} on={on}>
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
      {board ? (
        <CallBoard conversation={conversation} wording={wording} closed={status === "paused"} />
      ) : (
        <View className="min-h-[204px] flex-1">{keypad}</View>
      )}
    </View>
  );
};

/** While listening, the last call has the pane. The keypad has it otherwise, or at one tap. */
export const VoicePane = memo(Pane);
