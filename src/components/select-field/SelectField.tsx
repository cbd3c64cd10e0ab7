import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { colors, fonts, textSizes } from "../../theme";
import type { FieldProps, Option } from "../../types/field";
import { FieldFrame } from "../field-frame/FieldFrame";

type Props<T> = FieldProps<T> & { options: readonly Option<T>[] };

// Phones fall back to the system font by themselves; a browser would pick a serif.
const fontFamily =
  Platform.OS === "web" ? `${fonts.latin}, ${fonts.cyrillic}, sans-serif` : fonts.latin;

// The picker takes styles, not classes.
const text = { color: colors.phosphor, fontFamily, fontSize: textSizes.large };
const styles = StyleSheet.create({
  picker: {
    ...text,
    minHeight: 48,
    borderWidth: 0,
    paddingHorizontal: 8,
    backgroundColor: colors.ground,
  },
  wheel: { ...text, height: 120 },
  item: { ...text, backgroundColor: colors.ground },
});

/** One of many, on the platform's picker. A value that is no longer on offer shows as Choose. */
export const SelectField = <T,>({
  label,
  value,
  onChange,
  error,
  anchor,
  options: offered,
}: Props<T>): ReactElement => {
  const { t } = useTranslation();
  const options = offered.some((option) => option.value === value)
    ? offered
    : [{ value, label: t("common.choose") }, ...offered];
  return (
    <FieldFrame label={label} error={error} anchor={anchor}>
      <View className="border-2 border-phosphor">
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          // The picker hands values back as text in the browser, so it is given positions.
          selectedValue={String(options.findIndex((option) => option.value === value))}
          onValueChange={(position) => {
            const option = options[Number(position)];
            if (option) onChange(option.value);
          }}
          dropdownIconColor={colors.phosphor}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option, position) => (
            <Picker.Item
              key={position}
              value={String(position)}
              label={option.label}
              color={colors.phosphor}
              style={styles.item}
            />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
};
