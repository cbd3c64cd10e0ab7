import type { View } from "react-native";

/** A phone makes nothing more of a touch that a gesture has taken. */
export const withoutClick: ((view: View | null) => void) | undefined = undefined;
