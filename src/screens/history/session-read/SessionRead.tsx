import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyLine, Notice, ReadView, Screen } from "../../../components";
import { useRecords, useRunningSession, useSyncOnFocus, useWorkspace } from "../../../hooks";
import type { ScreenProps } from "../../../types/routes";
import { type Session, sessionPlanSchema } from "../../../validation/records/session";
import { useSessionWithRead } from "./useSessionWithRead";

/** Only one session runs at a time. Apart from the read, so that a shot does not redraw that. */
const AnotherButton = ({ session }: { session: Session }): ReactElement | null => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return useRunningSession(useIsFocused()) ? null : (
    <Button
      label={t("read.another")}
      onPress={() => navigate("SessionSetup", { plan: sessionPlanSchema.parse(session) })}
      className="shrink grow"
    />
  );
};

export const SessionRead = ({ navigation, route }: ScreenProps<"SessionRead">): ReactElement => {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const session = useSessionWithRead(sessionId);
  const verdicts = useRecords(useWorkspace().verdicts);
  useSyncOnFocus();

  if (!session) {
    return (
      <Screen title={t("read.title")}>
        <EmptyLine message={t("read.gone")} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(`sessionName.${session.discipline}.${session.type}`)}
      action={
        <Button
          label={t("sessionMenu.title")}
          size="small"
          onPress={() => navigation.navigate("SessionMenu", { sessionId })}
        />
      }
      foot={
        <>
          <AnotherButton session={session} />
          <Button label={t("read.done")} onPress={() => navigation.goBack()} className="grow" />
        </>
      }
    >
      {session.status === "active" && (
        <Notice
          tone="caution"
          message={t("log.running")}
          action={{ label: t("log.continue"), onPress: () => navigation.replace("ShotEntry") }}
        />
      )}
      <ReadView
        session={session}
        read={session.read}
        verdicts={verdicts.filter((verdict) => verdict.sessionId === sessionId)}
      />
    </Screen>
  );
};
