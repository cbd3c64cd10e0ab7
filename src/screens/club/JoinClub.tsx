import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AddButton, AppText, Button, Notice, Screen, TextField } from "../../components";
import { useClubAction, useField, useWorkspace } from "../../hooks";
import { calls } from "../../validation/contract";

export const JoinClub = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { api } = useWorkspace();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(calls.joinClub.body),
    defaultValues: { code: "" },
  });
  const join = useClubAction(api.joinClub);
  const submit = (): void => void handleSubmit((body) => join.run({ body }))();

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
      />
      <AppText>{t("club.consent")}</AppText>
      <Notice message={join.error} />
      <Button label={t("club.join")} busy={join.busy} onPress={submit} />
    </Screen>
  );
};
