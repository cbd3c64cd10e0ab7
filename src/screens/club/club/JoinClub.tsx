import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddButton, AppText, Button, Notice, Screen, TextField } from "../../../components";
import { useField, useServerForm, useServices, useWorkspace } from "../../../hooks";
import { calls } from "../../../validation/contract";

export const JoinClub = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { api } = useWorkspace();
  const { account } = useServices();
  const { control, submission } = useServerForm({
    schema: calls.joinClub.body,
    values: { code: "" },
    send: (body) => api.joinClub({ body }).finally(account.refreshProfile),
  });

  return (
    <Screen
      title={t("tabs.Club.name")}
      foot={<AddButton label={t("club.create")} onPress={() => navigate("ClubForm")} />}
    >
      <AppText>{t("club.none")}</AppText>
      <TextField
        label={t("club.inviteCode")}
        {...useField(control, "code")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
      <AppText>{t("club.consent")}</AppText>
      <Notice message={submission.error} />
      <Button label={t("club.join")} busy={submission.busy} onPress={submission.submit} />
    </Screen>
  );
};
