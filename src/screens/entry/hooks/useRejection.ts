import { useState } from "react";
import { AccessibilityInfo, Animated, Platform, type ViewStyle } from "react-native";
import { flash } from "../../../components";
import { buzz } from "../../../services/device/buzz";

type Rejection = { reject(message: string): void; shake: Animated.WithAnimatedObject<ViewStyle> };

const SWINGS = [-10, 10, -6, 6, 0];
const SWING = { duration: 50, useNativeDriver: Platform.OS !== "web" };

const createRejection = (): Rejection => {
  const offset = new Animated.Value(0);
  const swing = (reduced: boolean): void => {
    if (!reduced)
      Animated.sequence(
        SWINGS.map((toValue) => Animated.timing(offset, { ...SWING, toValue })),
      ).start();
  };
  return {
    reject: (message) => {
      buzz("reject");
      flash(message);
      void AccessibilityInfo.isReduceMotionEnabled().then(swing);
    },
    shake: { transform: [{ translateX: offset }] },
  };
};

/** A rejection buzzes, says why, and shakes the view that takes `shake`, unless motion is reduced. */
export const useRejection = (): Rejection => useState(createRejection)[0];
