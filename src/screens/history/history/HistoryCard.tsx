import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SessionCard } from "../../../components";
import type { Row } from "../../../services/store/collection";
import type { SessionSummary } from "../../../validation/records/session";

type Props = {
  session: SessionSummary;
  mark?: Row<unknown>["mark"];
  undecided: boolean;
  hasVerdict: boolean;
};

/** A session's card, which also says whether a coach wrote on it and whether the server has it. */
export const HistoryCard = memo(
  ({ session, mark = "synced", undecided, hasVerdict }: Props): ReactElement => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const signs = [
      session.status === "active" && t("log.running"),
      hasVerdict && t("read.verdicts.title", { count: 1 }),
      undecided ? t("sync.twoVersions") : mark !== "synced" && t(`history.${mark}`),
    ];
    return (
      <SessionCard
        session={session}
        warning={signs.filter(Boolean).join(" · ")}
        onPress={() => navigate("SessionRead", { sessionId: session.id })}
      />
    );
  },
);
