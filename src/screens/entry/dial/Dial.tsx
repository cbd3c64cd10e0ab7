import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { FieldProps } from "../../../types/field";
import { AppText } from "../../../components/app-text/AppText";
import { Button } from "../../../components/button/Button";

type Props = FieldProps<number> & { min: number; max: number };

const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
};

/** A whole number that a screen reader's swipe, the arrow keys or two buttons adjust. */
export const Dial = ({ label, value, onChange, min, max }: Props): ReactElement => {
  const { t } = useTranslation();
  const step = (by = 0): void => onChange(Math.min(max, Math.max(min, value + by)));
  const arrowKeys = { onKeyDown: ({ key }: { key: string }) => step(STEPS[key]) };
  return (
    <View className="flex-row items-center gap-2">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => step(STEPS[nativeEvent.actionName])}
        {...arrowKeys}
        className="min-h-12 flex-1 flex-row items-center gap-2 pr-2"
      >
        <AppText upper className="flex-1">
          {label}
        </AppText>
        <AppText size="key">{value}</AppText>
      </View>
      <Button
        label={t("common.decrease", { label })}
        caption="-"
        size="key"
        onPress={() => step(-1)}
        className="w-16"
      />
      <Button
        label={t("common.increase", { label })}
        caption="+"
        size="key"
        onPress={() => step(1)}
        className="w-16"
      />
    </View>
  );
};
