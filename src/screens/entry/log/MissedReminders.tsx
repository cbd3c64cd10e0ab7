import { type ReactElement, useMemo, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components";
import { useLocalChange, useWorkspace } from "../../../hooks";
import { useFormat } from "../../../i18n/format";
import { remindedTimeOf } from "../../../rules/reminders/plan";
import { openMissed } from "../../../services/reminders/missed";

/** Catches up on the reminders that the system may not have shown. */
export const MissedReminders = (): ReactElement | null => {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useLocalChange();
  const { store, reminders } = useWorkspace();
  const missed = useMemo(() => openMissed(store), [store]);
  const all = useSyncExternalStore(missed.subscribe, missed.all);
  // A sync may bring word that its booking was cancelled.
  const lines = useSyncExternalStore(reminders.subscribe, () =>
    all
      .filter(({ id }) => reminders.get(id))
      .map(
        (one) => `${t(`reminders.kinds.${one.kind}`)} · ${format.dayAndTime(remindedTimeOf(one))}`,
      )
      .join("\n"),
  );
  if (!lines) return null;
  return (
    <Notice
      tone="caution"
      message={`${t("reminders.missed")}\n${lines}`}
      action={{ label: t("common.close"), onPress: () => change(missed.clear) }}
    />
  );
};
