import type { ReactElement } from "react";
import { View } from "react-native";
import { AlertText } from "../alert-text/AlertText";
import { Button } from "../button/Button";
import { useRepeated } from "./useRepeated";

type Props = {
  /** Nothing shows without one. */
  message: string | undefined;
  tone?: "alarm" | "caution";
  action?: { label: string; onPress(): void };
};

const Box = ({
  message,
  tone = "alarm",
  action,
}: Props & { message: string }): ReactElement | null =>
  useRepeated(message, action !== undefined) ? null : (
    <View
      className={`flex-row items-center gap-2 border-2 p-2 ${tone === "alarm" ? "border-alarm" : "border-caution"}`}
    >
      <AlertText message={message} tone={tone} className="min-w-0 flex-1" />
      {action && <Button {...action} className="max-w-[40%]" />}
    </View>
  );

/** A red error or a yellow warning, with the way out beside it. A screen shows each message once. */
export const Notice = ({ message, ...notice }: Props): ReactElement | null =>
  message ? <Box message={message} {...notice} /> : null;
