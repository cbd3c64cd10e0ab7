import { type ReactElement, type ReactNode, useSyncExternalStore } from "react";
import { View } from "react-native";
import { AppText, TapArea } from "../../../../components";
import type { Conversation } from "../../../../services/voice/conversation";
import { wordCall, type Wording } from "./callWords";

type Props = { conversation: Conversation; wording: Wording; on: boolean; children: ReactNode };

/** The board in small, for over the keypad: a question, or the microphone's state and the last outcome. */
export const CallLine = ({ conversation, wording, on, children }: Props): ReactElement => {
  const { t } = wording;
  const call = useSyncExternalStore(conversation.subscribe, conversation.lastCall);
  const { figure, outcome, tone, asked, dropped } = wordCall(call, wording);
  if (asked)
    return (
      <TapArea
        role="button"
        aria-label={t("voice.confirm", { score: asked })}
        onPress={conversation.confirm}
        className="flex-1 items-center justify-center overflow-hidden border-2 border-caution active:bg-phosphor"
      >
        <AppText
          testID="call"
          points={figure.length > 7 ? 20 : 48}
          tone="caution"
          className="text-center"
        >
          {figure}
        </AppText>
      </TapArea>
    );
  const idle = !on && (!call.outcome || tone === "normal");
  return (
    <View className="flex-1 justify-center">
      {children}
      <AppText
        testID="outcome"
        points={18}
        tone={dropped ? "alarm" : idle ? "muted" : tone}
        numberOfLines={2}
      >
        {dropped ?? (idle ? t("voice.hintOff") : outcome)}
      </AppText>
    </View>
  );
};
