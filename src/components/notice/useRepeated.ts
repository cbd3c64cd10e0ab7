import { NavigationRouteContext } from "@react-navigation/native";
import { useContext, useLayoutEffect, useState } from "react";
import { OverlayDepth } from "../overlay/Overlay";

type Claim = { rank: number; setRepeated(repeated: boolean): void };

/** For each screen and message, the notices that have it to show, oldest first. */
const claims = new Map<string, Claim[]>();

const settle = (key: string, rivals: Claim[]): void => {
  const top = Math.max(...rivals.map(({ rank }) => rank));
  const shown = rivals.find(({ rank }) => rank === top);
  for (const claim of rivals) claim.setRepeated(claim !== shown);
  if (shown) claims.set(key, rivals);
  else claims.delete(key);
};

/**
 * Whether another notice on this screen shows the same message. One in a sheet goes before those
 * behind it, and one that answers a tap before one about loading.
 */
export const useRepeated = (message: string, aboutLoading: boolean): boolean => {
  const key = `${useContext(NavigationRouteContext)?.key} ${message}`;
  const rank = 2 * useContext(OverlayDepth) - Number(aboutLoading);
  const [repeated, setRepeated] = useState(false);
  useLayoutEffect(() => {
    const claim = { rank, setRepeated };
    settle(key, [...(claims.get(key) ?? []), claim]);
    return () => settle(key, claims.get(key)?.filter((other) => other !== claim) ?? []);
  }, [key, rank]);
  return repeated;
};
