import * as Haptics from "expo-haptics";

const PATTERNS = {
  accept: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  pending: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  caution: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  reject: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  tick: () => Haptics.selectionAsync(),
};

/** Each signal also has a visible sign, so a phone that cannot vibrate loses nothing. */
export const buzz = (signal: keyof typeof PATTERNS): void =>
  void PATTERNS[signal]().catch(() => {});
