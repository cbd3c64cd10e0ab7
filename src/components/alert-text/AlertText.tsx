import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText, type Tone } from "../app-text/AppText";

type Props = { message: string; tone?: Tone; className?: string };

/** A message that a screen reader says once as it appears: by its role in a browser, and by request on a phone. */
export const AlertText = ({ message, tone = "alarm", className }: Props): ReactElement => {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <AppText role="alert" tone={tone} className={className}>
      {message}
    </AppText>
  );
};
