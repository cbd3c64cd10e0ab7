import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmButton, EmptyLine, ReadView, Screen } from "../../../components";
import { useLocalChange, useRecords, useSyncOnFocus, useWorkspace } from "../../../hooks";
import type { ScreenProps } from "../../../types/routes";
import { useSessionWithRead } from "./useSessionWithRead";

export const SessionRead = ({ navigation, route }: ScreenProps<"SessionRead">): ReactElement => {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const session = useSessionWithRead(sessionId);
  const verdicts = useRecords(workspace.verdicts);
  const change = useLocalChange();
  useSyncOnFocus();

  if (!session) {
    return (
      <Screen title={t("read.title")}>
        <EmptyLine message={t("read.gone")} />
      </Screen>
    );
  }

  const remove = (): void => {
    if (change(() => workspace.sessions.delete(sessionId))) navigation.goBack();
  };
  const foot = (
    <>
      <ConfirmButton
        label={t("common.delete")}
        question={t("read.deleteQuestion", { count: session.shots.length })}
        onPress={remove}
      />
      <Button
        label={t("read.correct")}
        onPress={() => navigation.navigate("Corrections", { sessionId })}
        className="flex-1"
      />
    </>
  );
  return (
    <Screen title={t(`sessionName.${session.discipline}.${session.type}`)} foot={foot}>
      <ReadView
        session={session}
        read={session.read}
        verdicts={verdicts.filter((verdict) => verdict.sessionId === sessionId)}
      />
    </Screen>
  );
};
