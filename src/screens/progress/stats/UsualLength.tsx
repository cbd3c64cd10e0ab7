import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../../components";
import { useFormat } from "../../../i18n/format";
import type { Session } from "../../../validation/records/session";

/** Says which sessions a chart averages: how many, and of what length. */
export const UsualLength = ({ sessions }: { sessions: readonly Session[] }): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Fact
      label={t("stats.ofLength", { number: sessions[0]?.shots.length })}
      value={format.number(sessions.length)}
    />
  );
};
