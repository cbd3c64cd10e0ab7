import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, ConfirmButton, EmptyLine, Notice, Screen } from "../../../components";
import { useAction, useServices } from "../../../hooks";
import { openDeletion } from "../../../services/bringing/deletion";
import type { Tally } from "../../../services/bringing/tally";
import type { ScreenProps } from "../../../types/routes";
import { TallyFacts } from "../tally/TallyFacts";

/** Wipes a deleted account from the phone, and asks first about what no server ever had. */
export const AccountDeleted = ({ route }: ScreenProps<"AccountDeleted">): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const [deletion] = useState(() => openDeletion(services, route.params.userId));
  const [atStake, setAtStake] = useState<Tally>();
  const settle = useAction(deletion.settle, setAtStake);
  const answer = useAction((choice: "keep" | "wipe") => deletion[choice]());
  const [start] = useState(() => settle.run);
  useEffect(() => start(), [start]);

  return (
    <Screen
      title={t("appName")}
      foot={
        atStake && (
          <View className="flex-1 gap-2">
            <Button
              label={t("deleteAccount.keep")}
              busy={answer.busy}
              onPress={() => answer.run("keep")}
            />
            <ConfirmButton
              label={t("deleteAccount.confirm")}
              question={t("deleteAccount.wipeQuestion")}
              disabled={answer.busy}
              onPress={() => answer.run("wipe")}
            />
          </View>
        )
      }
    >
      <Notice tone="caution" message={t("refusals.accountDeleted")} />
      {settle.busy && <EmptyLine message={t("common.loading")} />}
      <Notice message={settle.error} action={{ label: t("common.retry"), onPress: settle.run }} />
      {atStake && (
        <>
          <AppText>{t("deleteAccount.unsynced")}</AppText>
          <TallyFacts {...atStake} />
        </>
      )}
      <Notice message={answer.error} />
    </Screen>
  );
};
