import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { colors, type TextSize } from "../../theme";
import { AppText } from "../app-text/AppText";
import { TapArea, type TapRules } from "../tap-area/TapArea";

type Props = TapRules & {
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
  size?: TextSize;
  className?: string;
};

export const Button = ({
  label,
  caption = label,
  busy = false,
  disabled = false,
  on,
  filled = on,
  size = "body",
  className = "",
  ...tap
}: Props): ReactElement => (
  <TapArea
    role={on === undefined ? "button" : "switch"}
    aria-label={label}
    aria-checked={on}
    aria-busy={busy}
    disabled={disabled || busy}
    {...tap}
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
  </TapArea>
);
