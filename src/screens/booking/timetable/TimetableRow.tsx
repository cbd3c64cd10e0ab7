import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, ConfirmDialog, PinnedNotice } from "../../../components";
import { useAction } from "../../../hooks";

type Props = { day: string; hours?: string; remove?: (askFirst: boolean) => Promise<unknown> };

/** Each row has an action of its own, so that a quick run of taps loses none. */
export const TimetableRow = ({ day, hours = "", remove }: Props): ReactElement => {
  const { t } = useTranslation();
  const { run, busy, error, question } = useAction(async (_: void, askFirst) => remove?.(askFirst));
  return (
    <>
      <View className="flex-row items-center gap-2">
        <AppText upper className="flex-1">
          {day}
        </AppText>
        <AppText>{hours}</AppText>
        {remove && (
          <Button
            label={t("timetable.delete", { what: `${day} ${hours}`.trim() })}
            caption={t("common.delete")}
            busy={busy}
            onPress={run}
          />
        )}
      </View>
      <PinnedNotice message={error && `${day}: ${error}`} />
      {question && <ConfirmDialog {...question} />}
    </>
  );
};
