import { memo, type ReactElement, useId } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../../i18n/format";
import type { Key } from "../../../rules/shots/keypad";
import { Button } from "../../../components";

type Props = { decimal: boolean; leftThumb: boolean; onKey(key: Key): void };

const Keys = ({ decimal, leftThumb, onKey }: Props): ReactElement => {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const group = useId();
  const bottom: Key[] = [decimal ? "." : "X", "0", "10"];
  const rows: Key[][] = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
    leftThumb ? bottom.reverse() : bottom,
  ];
  const labels: Partial<Record<Key, string>> = { ".": t("keypad.point"), X: t("keypad.innerTen") };
  return (
    <View className="flex-1 gap-1.5">
      {rows.map((row, index) => (
        <View key={index} className="flex-1 flex-row gap-1.5">
          {row.map((key) => (
            <Button
              key={key}
              label={labels[key] ?? key}
              caption={key === "." ? decimalMark : key}
              size="title"
              group={group}
              onPress={() => onKey(key)}
              className="flex-1"
            />
          ))}
        </View>
      ))}
    </View>
  );
};

/** Twelve keys that fill the room they are given. Logging a shot does not redraw them. */
export const Keypad = memo(Keys);
