import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DateTimeField, Screen } from "../../../components";
import { useWorkspace } from "../../../hooks";
import { clubDateSchema } from "../../../validation/rangeBasics";
import { LaneGrid } from "./LaneGrid";

/** Like the list of bookings, it goes by the phone's day. */
export const DayBoard = (): ReactElement => {
  const { t } = useTranslation();
  const { now } = useWorkspace();
  const [date, setDate] = useState(() => lightFormat(now(), "yyyy-MM-dd"));
  const valid = clubDateSchema.safeParse(date).success;
  return (
    <Screen fixed title={t("dayBoard.title")}>
      <View className="flex-1 gap-4 pt-2">
        <DateTimeField
          mode="date"
          label={t("common.date")}
          value={date}
          onChange={setDate}
          error={valid ? undefined : t(date ? "invalid.year" : "invalid.date")}
        />
        {valid && <LaneGrid date={date} />}
      </View>
    </Screen>
  );
};
