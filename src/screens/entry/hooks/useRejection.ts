import { useCallback } from "react";
import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { flash } from "../../../components";
import { buzz } from "../../../services/device/buzz";

const SWINGS = [-10, 10, -6, 6, 0];

/** A rejection buzzes, says why, and shakes the view that takes `shake`, unless motion is reduced. */
export const useRejection = (): {
  reject(message: string): void;
  shake: AnimatedStyle<ViewStyle>;
} => {
  const offset = useSharedValue(0);
  const reject = useCallback(
    (message: string) => {
      buzz("reject");
      flash(message);
      offset.set(withSequence(...SWINGS.map((to) => withTiming(to, { duration: 50 }))));
    },
    [offset],
  );
  return { reject, shake: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })) };
};
