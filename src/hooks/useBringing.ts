import { useMemo } from "react";
import { type Bringing, openBringing } from "../services/bringing/bringing";
import { useServices, useWorkspace } from "./useServices";

export const useBringing = (): Bringing => {
  const services = useServices();
  const workspace = useWorkspace();
  return useMemo(() => openBringing(services, workspace), [services, workspace]);
};
