import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import type { Billing } from "../../../services/billing/billing";
import { openLocalBilling } from "../../../services/billing/localBilling";
import { useServices, useWorkspace } from "../../../hooks/useServices";

export const useBilling = (): Billing => {
  const { account } = useServices();
  const workspace = useWorkspace();
  return useMemo(() => openLocalBilling(account, workspace), [account, workspace]);
};

/** Asks the server whenever the screen comes into view. Without an answer, the stored one holds. */
export const useEntitlementRefresh = (): void => {
  const billing = useBilling();
  useFocusEffect(useCallback(() => void billing.entitlement().catch(() => {}), [billing]));
};
