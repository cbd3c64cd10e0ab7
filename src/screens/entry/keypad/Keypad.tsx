import { type ReactElement, useEffect, useId, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../../i18n/format";
import type { Key } from "../../../rules/shots/keypad";
import { followFingers } from "../../../services/keypad/fingers";
import { ownTouches } from "../hooks/ownTouches";
import type { KeypadState } from "../hooks/useKeypad";
import { type Pad, ScoreKey } from "./ScoreKey";

type Props = {
  decimal: boolean;
  leftThumb: boolean;
  /** Draws the keys in the sighters' colour. */
  sighting?: boolean;
  keys: Pick<KeypadState, "press" | "aim">;
};

const SMALLEST_DIGIT = 40;
const LARGEST_DIGIT = 80;
/** A digit's size, as a share of the whole keypad's height. */
const DIGIT_SHARE = 0.185;

/** Twelve keys that fill the room they are given. Logging a shot does not redraw them. */
export const Keypad = ({ decimal, leftThumb, sighting = false, keys }: Props): ReactElement => {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  const group = useId();
  const [fingers] = useState(followFingers);
  const frame = useRef<View>(null);
  useEffect(() => ownTouches?.(frame.current), []);
  const [height, setHeight] = useState(0);
  const points = Math.round(
    Math.min(LARGEST_DIGIT, Math.max(SMALLEST_DIGIT, height * DIGIT_SHARE)),
  );
  const bottom: Key[] = [decimal ? "." : "X", "0", "10"];
  const rows: Key[][] = [
    ["1", "2", "3"],
    ["4", "5", "6"],
    ["7", "8", "9"],
    leftThumb ? bottom.reverse() : bottom,
  ];
  const labels: Partial<Record<Key, string>> = { ".": t("keypad.point"), X: t("keypad.innerTen") };
  const keyAt: Pad["keyAt"] = ({ x, y }) => {
    const box = frame.current?.getBoundingClientRect();
    if (!box) return undefined;
    const row = rows[Math.floor((rows.length * (y - box.y)) / box.height)];
    return row?.[Math.floor((row.length * (x - box.x)) / box.width)];
  };
  const pad = { press: keys.press, aim: keys.aim, fingers, group, keyAt };
  return (
    <View
      ref={frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="min-h-[204px] flex-1 gap-1"
    >
      {rows.map((row, index) => (
        <View key={index} className="flex-1 flex-row gap-1">
          {row.map((key) => (
            <ScoreKey
              key={key}
              label={labels[key] ?? key}
              caption={key === "." ? decimalMark : key}
              points={points}
              sighting={sighting}
              value={key}
              pad={pad}
              onPress={() => keys.press(key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};
