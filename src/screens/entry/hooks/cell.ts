import { useSyncExternalStore } from "react";
import { type Cell, createCell } from "../../../services/keypad/cell";

export { type Cell, createCell };

export const useCell = <T>({ subscribe, get }: Cell<T>): T => useSyncExternalStore(subscribe, get);
