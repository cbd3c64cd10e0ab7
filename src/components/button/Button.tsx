import { memo, type ReactElement, useState } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { colors, type TextSize } from "../../theme";
import { AppText } from "../app-text/AppText";
import { latestTap, noteTap, repeats } from "./doubleTap";

type Props = {
  /** What a screen reader says, and what shows unless there is a `caption`. */
  label: string;
  caption?: string;
  onPress(): void;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Makes it a toggle, in inverse video while on. */
  on?: boolean;
  /** Inverse video for the one thing left to do. */
  filled?: boolean;
  /** Ignores the second half of a double tap on the control that made this one appear. */
  guarded?: boolean;
  size?: TextSize;
  className?: string;
};

const Outlined = ({
  label,
  caption = label,
  onPress,
  busy = false,
  disabled = false,
  on,
  filled = on,
  guarded = false,
  size = "body",
  className = "",
}: Props): ReactElement => {
  const [opener] = useState(latestTap);
  return (
    <Pressable
      role={on === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={(event) => {
        noteTap(event);
        if (!guarded || !repeats(opener)) onPress();
      }}
      className={`group min-h-12 min-w-12 select-none flex-row items-center justify-center gap-2 border-2 px-2 ${disabled ? "border-muted" : "border-phosphor active:bg-phosphor"} ${filled ? "bg-phosphor" : ""} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colors.phosphor} />}
      <AppText
        upper
        size={size}
        tone={disabled ? "muted" : filled ? "inverse" : "pressable"}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {caption}
      </AppText>
    </Pressable>
  );
};

export const Button = memo(Outlined);
