import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, LeaveGuard, Notice, Screen, TextField } from "../../components";
import { useField, useProfile, useWorkspace } from "../../hooks";
import { useClubAction } from "../../hooks/useClub";
import type { ScreenProps } from "../../types/routes";
import { deviceZone } from "../../utils/deviceZone";
import { LIMITS } from "../../validation/basics";
import { clubInputSchema } from "../../validation/clubInput";
import { typedNumberSchema } from "../../validation/typedNumber";

const formSchema = clubInputSchema.extend({
  lanes: typedNumberSchema({ places: 0, min: 1, max: LIMITS.lanes, outOfRange: "clubLanes" }),
});

/** Creates a club, or edits the user's own. */
export const ClubForm = ({ navigation }: ScreenProps<"ClubForm">): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { club } = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: club?.name ?? "",
      lanes: String(club?.lanes ?? ""),
      timezone: club?.timezone ?? deviceZone(),
    },
  });
  const save = useClubAction(club ? api.saveClub : api.createClub, navigation.goBack);
  const submit = (): void => void handleSubmit((body) => save.run({ body }))();

  return (
    <Screen
      title={t(club ? "club.details" : "club.create")}
      foot={
        <Button label={t("common.save")} busy={save.busy} onPress={submit} className="flex-1" />
      }
    >
      <TextField label={t("common.name")} {...useField(control, "name")} autoComplete="off" />
      <TextField label={t("club.lanes")} {...useField(control, "lanes")} inputMode="numeric" />
      <TextField
        label={t("club.timezone")}
        {...useField(control, "timezone")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Notice message={save.error} />
      <LeaveGuard when={formState.isDirty && !save.busy} />
    </Screen>
  );
};
