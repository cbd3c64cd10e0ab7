import { type ReactElement, type ReactNode, useSyncExternalStore } from "react";
import { View } from "react-native";
import { AppText, TapArea } from "../../../../components";
import type { Conversation } from "../../../../services/voice/conversation";
import { wordCall, type Wording } from "./callWords";
import type { MicrophoneStatus } from "./useMicrophone";

type Props = {
  conversation: Conversation;
  wording: Wording;
  status: MicrophoneStatus;
  children: ReactNode;
};

/** The board in small, for over the keypad: a question, the last outcome, or the microphone's state. */
export const CallLine = ({ conversation, wording, status, children }: Props): ReactElement => {
  const { t } = wording;
  const call = useSyncExternalStore(conversation.subscribe, conversation.lastCall);
  const { figure, outcome, tone, asked, dropped } = wordCall(call, wording);
  const question = call.held?.aim === "new" ? figure : outcome;
  if (asked)
    return (
      <TapArea
        role="button"
        aria-label={asked.label}
        onPress={conversation.confirm}
        className="flex-1 items-center justify-center overflow-hidden border-2 border-caution active:bg-phosphor"
      >
        <AppText
          testID="call"
          points={question.length > 7 ? 18 : 44}
          tone="caution"
          className="text-center"
        >
          {question}
        </AppText>
      </TapArea>
    );
  // There are two lines. A microphone that is not as the toggle shows it comes first.
  const plain = status === "listening" || status === "off";
  const news = status === "off" ? tone === "alarm" : call.outcome !== undefined;
  return (
    <View className="flex-1 justify-center pl-1">
      {plain && news ? (
        <AppText testID="outcome" points={18} tone={dropped ? "alarm" : tone} numberOfLines={2}>
          {dropped ?? outcome}
        </AppText>
      ) : (
        <>
          {children}
          {status === "off" && (
            <AppText points={18} tone="muted" numberOfLines={1}>
              {t("voice.hintOff")}
            </AppText>
          )}
        </>
      )}
    </View>
  );
};
