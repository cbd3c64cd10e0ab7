import type { View } from "react-native";

/** A phone makes nothing more of a touch that a gesture has taken. */
export const ownTouches: ((view: View | null) => void) | undefined = undefined;
