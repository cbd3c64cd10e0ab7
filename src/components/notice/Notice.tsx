import type { ReactElement } from "react";
import { View } from "react-native";
import { AlertText } from "../alert-text/AlertText";
import { Button } from "../button/Button";

type Props = {
  /** Nothing shows without one. */
  message: string | undefined;
  tone?: "alarm" | "caution";
  action?: { label: string; onPress(): void };
};

/** A red error or a yellow warning, with the way out beside it. */
export const Notice = ({ message, tone = "alarm", action }: Props): ReactElement | null =>
  message ? (
    <View
      className={`flex-row items-center gap-2 border-2 p-2 ${tone === "alarm" ? "border-alarm" : "border-caution"}`}
    >
      <AlertText message={message} tone={tone} className="flex-1" />
      {action && <Button {...action} className="max-w-[40%]" />}
    </View>
  ) : null;
