import { AccessibilityInfo } from "react-native";

/** Has a screen reader say something once. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);
