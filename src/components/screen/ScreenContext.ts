import { createContext } from "react";
import type { View } from "react-native";

export type Pin = { message: string; retry?: () => void };

type ScreenFrame = {
  /** Shows a failure outside the scrolled content, until the function that it gives is called. */
  pin(pin: Pin): () => void;
  scrollTo(part: View): void;
};

/** How the parts of a screen get their messages into view. There is none inside an overlay. */
export const ScreenContext = createContext<ScreenFrame | null>(null);
