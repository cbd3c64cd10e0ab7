import type { ReactElement } from "react";
import { View } from "react-native";
import type { TextSize } from "../../theme";
import type { Option } from "../../types/field";
import { AppText } from "../app-text/AppText";
import { TapArea } from "../tap-area/TapArea";

type Props<T> = {
  /** A tab shows its `short` label where it has one; screen readers get the full one. */
  tabs: readonly (Option<T> & { short?: string })[];
  value: T;
  onChange(value: T): void;
  size?: TextSize;
  rule?: "above" | "below";
};

export const TextTabs = <T,>({
  tabs,
  value,
  onChange,
  size = "body",
  rule = "below",
}: Props<T>): ReactElement => (
  <View
    role="tablist"
    className={`flex-row border-phosphor ${rule === "above" ? "border-t-2" : "border-b-2"}`}
  >
    {tabs.map((tab) => {
      const selected = tab.value === value;
      return (
        <TapArea
          key={tab.label}
          role="tab"
          aria-label={tab.label}
          aria-selected={selected}
          onPress={() => onChange(tab.value)}
          className="min-h-12 min-w-11 shrink grow select-none items-center justify-center active:bg-faint"
        >
          <AppText
            upper
            size={size}
            tone={selected ? "inverse" : "normal"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            className={`px-0.5 ${selected ? "bg-phosphor" : ""}`}
          >
            {tab.short ?? tab.label}
          </AppText>
        </TapArea>
      );
    })}
  </View>
);
