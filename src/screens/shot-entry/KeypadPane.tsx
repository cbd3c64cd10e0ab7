import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Keypad, KeypadPrompt } from "../../components";
import { type KeypadState } from "../../hooks";

type Props = { decimal: boolean; leftThumb: boolean; keys: KeypadState };

export const KeypadPane = ({
  decimal,
  leftThumb,
  keys: { pending, press },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const undo = useCallback(() => press("undo"), [press]);
  return (
    <View className="flex-1 gap-1.5">
      <View className="h-14 flex-row items-center gap-2">
        <KeypadPrompt decimal={decimal} pending={pending} />
        <Button label={t("entry.undo")} onPress={undo} className="min-w-[32%] max-w-[45%]" />
      </View>
      <Keypad decimal={decimal} leftThumb={leftThumb} onKey={press} />
    </View>
  );
};
