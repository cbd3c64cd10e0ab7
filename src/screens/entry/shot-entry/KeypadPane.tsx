import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components";
import { Keypad } from "../keypad/Keypad";
import { KeypadPrompt } from "../keypad/KeypadPrompt";
import { type KeypadState, usePending } from "../hooks/useKeypad";

type Props = { decimal: boolean; leftThumb: boolean; keys: KeypadState };

const Prompt = ({ decimal, keys }: Omit<Props, "leftThumb">): ReactElement => (
  <KeypadPrompt decimal={decimal} pending={usePending(keys)} />
);

const Pane = ({ decimal, leftThumb, keys }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-1.5">
      <View className="h-14 flex-row items-center gap-2">
        <Prompt decimal={decimal} keys={keys} />
        <Button
          label={t("entry.undo")}
          onPress={() => keys.press("undo")}
          className="min-w-[32%] max-w-[45%]"
        />
      </View>
      <Keypad decimal={decimal} leftThumb={leftThumb} onKey={keys.press} />
    </View>
  );
};

export const KeypadPane = memo(Pane);
