import { type ReactElement, useState, useSyncExternalStore } from "react";
import { View } from "react-native";
import { AppText, TapArea } from "../../../../components";
import type { Conversation } from "../../../../services/voice/conversation";
import { type TextSize, textSizes } from "../../../../theme";
import { wordCall, type Wording } from "./callWords";

type Props = { conversation: Conversation; wording: Wording; closed: boolean };

const PROMPT = "> ";
const LARGEST = 200;
/** A VT323 character's width, for a size of 1. */
const CELL = 0.4;
/** A Chinese, Japanese or Korean character is two cells wide. */
const WIDE = /[\u3000-\ud7af]/;

/** As much of the latest words as one line holds. */
const endOf = (text: string): string => {
  const room = WIDE.test(text) ? 15 : 30;
  return text.length > room ? `…${text.slice(1 - room).trimStart()}` : text;
};

/** The largest size at which the text fits: on one line, or a long breath on several. Five characters set the usual size. */
const fitted = (text: string, { width, height }: { width: number; height: number }): number => {
  const cells = Math.max(text.length, 5) * CELL;
  return Math.floor(
    Math.min(
      LARGEST,
      height,
      Math.max(width / cells, cells > 6 ? 0.75 * Math.sqrt((width * height) / cells) : 0),
    ),
  );
};

/** The largest size that keeps the words on one line, or else one that fits two. */
const sizeOf = (words: string, width: number): TextSize => {
  const cells = words.length * (WIDE.test(words) ? 2 : 1.1);
  return (
    (["title", "heading"] as const).find((size) => cells * CELL * textSizes[size] <= width) ??
    "large"
  );
};

/** The last call and what came of it, to be read from a metre away. A question is one large button. */
export const CallBoard = ({ conversation, wording, closed }: Props): ReactElement => {
  const { t } = wording;
  const call = useSyncExternalStore(conversation.subscribe, conversation.lastCall);
  const { figure, figureTone, outcome, tone, asked, note, dropped } = wordCall(call, wording);
  const [room, setRoom] = useState({ width: 280, height: 120 });
  const line = { maxFontSizeMultiplier: 1, className: "text-center" };
  return (
    <View className={`flex-1 border-2 ${asked ? "border-caution" : "border-faint"}`}>
      <View
        className="mx-1 flex-1 justify-center overflow-hidden"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <AppText
          testID="call"
          points={fitted(figure, room)}
          tone={figureTone}
          className="text-center"
        >
          {figure}
        </AppText>
      </View>
      <View className="h-14 justify-center px-1">
        <AppText
          {...line}
          testID="outcome"
          upper
          size={sizeOf(outcome, room.width)}
          tone={tone}
          numberOfLines={2}
        >
          {outcome}
        </AppText>
      </View>
      <View className={`h-7 justify-center px-1 ${closed ? "bg-caution" : ""}`}>
        <AppText
          {...line}
          testID="heard"
          upper={closed || dropped !== undefined}
          size={closed || dropped || note ? "large" : "body"}
          tone={closed ? "inverse" : dropped ? "alarm" : note ? "caution" : "muted"}
          numberOfLines={1}
        >
          {closed ? t("voice.status.paused") : (dropped ?? note ?? PROMPT + endOf(call.words))}
        </AppText>
      </View>
      {asked && (
        <TapArea
          role="button"
          aria-label={asked.label}
          onPress={conversation.confirm}
          className="absolute inset-0 active:bg-phosphor"
        />
      )}
    </View>
  );
};
