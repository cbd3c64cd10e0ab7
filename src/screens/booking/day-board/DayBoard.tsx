import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField, Screen } from "../../../components";
import { useClubWords } from "../../../hooks";
import { clubDateSchema } from "../../../validation/rangeBasics";
import { LaneGrid } from "./LaneGrid";

export const DayBoard = (): ReactElement => {
  const { t } = useTranslation();
  const { today } = useClubWords();
  const [date, setDate] = useState(today);
  const valid = clubDateSchema.safeParse(date).success;
  return (
    <Screen title={t("dayBoard.title")}>
      <DateTimeField
        mode="date"
        label={t("common.date")}
        value={date}
        onChange={setDate}
        error={valid ? undefined : t(date ? "invalid.year" : "invalid.date")}
      />
      {valid && <LaneGrid date={date} />}
    </Screen>
  );
};
