import type { Option } from "../types/field";
import { useProfile } from "./useServices";

/** The numbers from 1 to the club's count of lanes. */
export const useLaneOptions = (): Option<number>[] =>
  Array.from({ length: useProfile().club?.lanes ?? 0 }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
