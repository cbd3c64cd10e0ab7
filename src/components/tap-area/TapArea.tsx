import { type ReactElement, useId } from "react";
// eslint-disable-next-line no-restricted-imports -- every other control is built on this one
import { Pressable, type PressableProps } from "react-native";
import { tapCounts } from "./doubleTap";

export type TapRules = {
  /** Controls that stay put and share this name, as a keypad's keys do, count every tap. */
  group?: string;
  /** How soon a second tap on this same control counts. */
  restMs?: number;
};

type Props = Omit<PressableProps, "onPress"> & TapRules & { onPress(): void };

/** What can be pressed. Once its label or state changes, it is another control to a double tap. */
export const TapArea = ({ group, restMs, onPress, ...area }: Props): ReactElement => {
  const id = useId();
  const target =
    group ?? [id, area["aria-label"], area["aria-checked"], area["aria-expanded"]].join();
  return <Pressable {...area} onPress={() => tapCounts(target, restMs) && onPress()} />;
};
