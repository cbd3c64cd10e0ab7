import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { colors } from "../../theme";
import { AppText } from "../app-text/AppText";
import { TapArea } from "../tap-area/TapArea";

type Props = {
  /** The user's own text, which keeps its case. */
  label: string;
  checked: boolean;
  /** The word that a checked row shows at its end. */
  mark?: string;
  busy?: boolean;
  onPress(): void;
};

/** One of several that can be chosen together, in inverse video while it is. */
export const CheckRow = ({ label, checked, mark, busy, onPress }: Props): ReactElement => {
  const tone = checked ? "inverse" : "pressable";
  return (
    <TapArea
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      aria-busy={busy}
      onPress={onPress}
      className={`group min-h-12 flex-row items-center gap-2 border-2 border-phosphor px-3 active:bg-phosphor ${checked ? "bg-phosphor" : ""}`}
    >
      <AppText size="large" tone={tone} className="min-w-0 flex-1">
        {label}
      </AppText>
      {busy && <ActivityIndicator aria-hidden color={checked ? colors.ground : colors.phosphor} />}
      {checked && mark ? (
        <AppText upper tone={tone}>
          {mark}
        </AppText>
      ) : null}
    </TapArea>
  );
};
