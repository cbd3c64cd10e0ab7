import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { TapArea } from "../tap-area/TapArea";

type Props = {
  title: string;
  /** The title is the user's own text, and keeps its case. */
  verbatim?: boolean;
  figure?: string;
  detail?: string;
  /** Something that needs attention, on a line of its own. */
  warning?: string;
  onPress?: () => void;
};

const OPENS = ">";
const FRAME = "min-h-12 justify-center gap-1 border-2 border-phosphor p-3";

/** Two by two: title and key figure, then detail and `>`. */
export const Card = ({
  title,
  verbatim = false,
  figure,
  detail,
  warning,
  onPress,
}: Props): ReactElement => {
  const tone = onPress ? "pressable" : "normal";
  const content = (
    <>
      <View className="flex-row items-center gap-2">
        <AppText upper={!verbatim} size="large" tone={tone} className="min-w-0 flex-1">
          {title}
        </AppText>
        {figure ? (
          <AppText size="large" tone={tone} className="max-w-[50%] shrink-0 text-right">
            {figure}
          </AppText>
        ) : null}
      </View>
      {detail || onPress ? (
        <View className="flex-row items-end gap-2">
          <AppText tone={tone} className="min-w-0 flex-1">
            {detail}
          </AppText>
          {onPress && <AppText tone={tone}>{OPENS}</AppText>}
        </View>
      ) : null}
      {warning ? (
        <AppText size="small" tone="caution" className="group-active:text-ground">
          {warning}
        </AppText>
      ) : null}
    </>
  );
  if (!onPress) return <View className={FRAME}>{content}</View>;
  const label = [title, figure, detail, warning].filter(Boolean).join(", ");
  return (
    <TapArea
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`group active:bg-phosphor ${FRAME}`}
    >
      {content}
    </TapArea>
  );
};
