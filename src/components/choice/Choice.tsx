import type { ReactElement } from "react";
import { View } from "react-native";
import type { FieldProps, Option } from "../../types/field";
import { AppText } from "../app-text/AppText";
import { FieldFrame } from "../field-frame/FieldFrame";
import { TapArea } from "../tap-area/TapArea";

type Props<T> = FieldProps<T> & { options: readonly Option<T>[] };

/** One of a few, side by side, with the chosen one in inverse video. */
export const Choice = <T,>({
  label,
  value,
  onChange,
  error,
  anchor,
  options,
}: Props<T>): ReactElement => (
  <FieldFrame label={label} error={error} anchor={anchor}>
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <TapArea
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`group min-h-12 min-w-12 grow items-center justify-center border-2 border-phosphor px-2 active:bg-phosphor ${options.length === 2 ? "basis-1/3" : ""} ${chosen ? "bg-phosphor" : ""}`}
          >
            <AppText upper tone={chosen ? "inverse" : "pressable"} className="text-center">
              {option.label}
            </AppText>
          </TapArea>
        );
      })}
    </View>
  </FieldFrame>
);
