import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import { useFormat } from "../../i18n/format";
import { colors } from "../../theme";
import { AppText } from "../app-text/AppText";
import { FieldFrame } from "../field-frame/FieldFrame";
import { PromptLine } from "../field-frame/PromptLine";
import type { DateTimeProps } from "./dateTimeProps";
import { TapArea } from "../tap-area/TapArea";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export const DateTimeField = ({
  label,
  value,
  onChange,
  error,
  anchor,
  mode,
}: DateTimeProps): ReactElement => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [openAt, setOpenAt] = useState<Date>();
  const shown = value === "" ? t("common.choose") : mode === "date" ? format.day(value) : value;
  // iOS ignores `is24Hour`, and takes the clock and the order of a date from the locale.
  const locale = mode === "time" || i18n.language === "en" ? "en-GB" : i18n.language;
  const open = (): void =>
    setOpenAt(
      value === "" ? new Date() : parseISO(mode === "date" ? value : `2001-01-15T${value}`),
    );
  return (
    <FieldFrame label={label} error={error} anchor={anchor}>
      <PromptLine>
        <TapArea
          role="button"
          aria-label={label}
          aria-valuetext={shown}
          onPress={open}
          className="group flex-1 justify-center px-1 active:bg-phosphor"
        >
          <AppText size="large" tone="pressable">
            {shown}
          </AppText>
        </TapArea>
      </PromptLine>
      {openAt && (
        <DateTimePickerModal
          isVisible
          isDarkModeEnabled
          is24Hour
          mode={mode}
          date={openAt}
          locale={locale}
          themeVariant="dark"
          textColor={colors.phosphor}
          buttonTextColorIOS={colors.phosphor}
          confirmTextIOS={t("common.confirm")}
          cancelTextIOS={t("common.cancel")}
          onCancel={() => setOpenAt(undefined)}
          onConfirm={(picked) => {
            setOpenAt(undefined);
            onChange(lightFormat(picked, PATTERNS[mode]));
          }}
        />
      )}
    </FieldFrame>
  );
};
