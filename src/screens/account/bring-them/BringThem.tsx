import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Button, EmptyLine, Fact, Notice, Screen } from "../../../components";
import {
  useAction,
  useBringing,
  useLocalChange,
  useProfile,
  useServerName,
  useServices,
  useWorkspace,
} from "../../../hooks";
import type { Tally } from "../../../services/bringing/tally";
import { shownEmail } from "../../../validation/forms/accountInput";
import { TallyFacts } from "../tally/TallyFacts";

/** Offers the account what the phone holds elsewhere. With nothing to offer, it goes by itself. */
export const BringThem = (): ReactElement => {
  const { t } = useTranslation();
  const { account } = useServices();
  const { sync } = useWorkspace();
  const { email } = useProfile();
  const serverName = useServerName(account.serverUrl());
  const bringing = useBringing();
  const change = useLocalChange();
  const [offer, setOffer] = useState<Tally>();
  const bring = useAction(bringing.bring);
  const look = useAction(
    async () => {
      if (account.state.get().offer === "accepted" || !bringing.offer()) return undefined;
      // Only a pull shows what the account has already.
      await sync.run();
      return bringing.offer();
    },
    (found) => (found ? setOffer(found) : bring.run()),
  );
  const [start] = useState(() => look.run);
  useEffect(() => start(), [start]);
  const error = look.error ?? bring.error;

  return (
    <Screen
      title={t("bring.title")}
      foot={
        <>
          <Button
            label={t("bring.decline")}
            disabled={bring.busy}
            onPress={() => change(() => account.state.update({ offer: "settled" }))}
            className="flex-1"
          />
          <Button
            label={t("bring.accept")}
            busy={bring.busy}
            disabled={!offer && !error}
            onPress={bring.run}
            className="flex-1"
          />
        </>
      }
    >
      {offer ? (
        <>
          <AppText>{t("bring.found")}</AppText>
          <TallyFacts {...offer} />
          <AppText>{t("bring.destination")}</AppText>
          <View className="gap-1">
            <Fact label={t("signIn.email")} value={shownEmail(email)} />
            <Fact label={t("signIn.server")} value={serverName} />
          </View>
          <AppText>{t("bring.later")}</AppText>
        </>
      ) : (
        !error && <EmptyLine message={t("common.loading")} />
      )}
      <Notice message={error} />
    </Screen>
  );
};
