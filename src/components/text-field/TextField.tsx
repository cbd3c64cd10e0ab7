import type { ReactElement } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { colors } from "../../theme";
import type { FieldProps } from "../../types/field";
import { FieldFrame } from "../field-frame/FieldFrame";
import { PromptLine } from "../field-frame/PromptLine";

type Props = FieldProps<string> &
  Omit<TextInputProps, "value" | "onChange" | "onChangeText" | "style">;

export const TextField = ({
  label,
  value,
  onChange,
  error,
  anchor,
  ...input
}: Props): ReactElement => (
  <FieldFrame label={label} error={error} anchor={anchor}>
    <PromptLine>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        keyboardAppearance="dark"
        cursorColor={colors.phosphor}
        selectionColor={colors.phosphor}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={`min-w-0 flex-1 px-1 py-2.5 font-console text-large text-phosphor outline-none focus:bg-faint ${input.multiline ? "min-h-32" : ""}`}
        {...input}
      />
    </PromptLine>
  </FieldFrame>
);
