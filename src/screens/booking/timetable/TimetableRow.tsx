import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button } from "../../../components";

type Props = { day: string; hours?: string; onRemove?: () => void };

export const TimetableRow = ({ day, hours = "", onRemove }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <AppText upper className="flex-1">
        {day}
      </AppText>
      <AppText>{hours}</AppText>
      {onRemove && (
        <Button
          label={t("timetable.delete", { what: `${day} ${hours}`.trim() })}
          caption={t("common.delete")}
          onPress={onRemove}
        />
      )}
    </View>
  );
};
