import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useWorkspace } from "./useServices";

/** Syncs each time the screen comes into view, so that a new verdict is there when looked for. */
export const useSyncOnFocus = (): void => {
  const { sync } = useWorkspace();
  useFocusEffect(useCallback(() => void sync.run(), [sync]));
};
