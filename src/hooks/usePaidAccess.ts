import { useIsFocused } from "@react-navigation/native";
import { hasPaidAccess } from "../rules/club/paidAccess";
import { useProfile, useWorkspace } from "./useServices";

/** From the stored profile, so that it holds offline. */
export const usePaidAccess = (): boolean => {
  // Coming into view looks at the clock again.
  useIsFocused();
  return hasPaidAccess(useProfile(), useWorkspace().now());
};
