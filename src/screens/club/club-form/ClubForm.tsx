import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, TextField } from "../../../components";
import { useField, useProfile, useServerForm, useServices, useWorkspace } from "../../../hooks";
import type { ScreenProps } from "../../../types/routes";
import { deviceZone } from "../../../utils/deviceZone";
import { LIMITS } from "../../../validation/basics";
import { clubInputSchema } from "../../../validation/forms/clubInput";
import { typedNumberSchema } from "../../../validation/forms/typedNumber";
import { useClub } from "../hooks/useClub";

const formSchema = clubInputSchema.extend({
  lanes: typedNumberSchema({ places: 0, min: 1, max: LIMITS.lanes, outOfRange: "clubLanes" }),
});

/** Creates a club, or edits the user's own. */
export const ClubForm = ({ navigation }: ScreenProps<"ClubForm">): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { club } = useProfile();
  const { account } = useServices();
  // It keeps the profile's copy of the club fresh.
  useClub();
  // Only the profile can open a new club, so the form stays until that has come too.
  const create: typeof api.createClub = (call) =>
    api.createClub(call).finally(account.refreshProfile);
  const { control, submission } = useServerForm({
    schema: formSchema,
    values: {
      name: club?.name ?? "",
      lanes: String(club?.lanes ?? ""),
      timezone: club?.timezone ?? deviceZone(),
    },
    record: {
      stored: club,
      describe: ({ name, lanes, timezone }) => [name, lanes, timezone].join(" · "),
    },
    send: (details, { seen }) => (club ? api.saveClub : create)({ body: { ...details, seen } }),
    onSaved: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t(club ? "club.details" : "club.create")} {...submission}>
      <TextField label={t("common.name")} {...useField(control, "name")} autoComplete="off" />
      <TextField label={t("club.lanes")} {...useField(control, "lanes")} inputMode="numeric" />
      <TextField
        label={t("club.timezone")}
        {...useField(control, "timezone")}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
};
