import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice, FormScreen, TextField } from "../../../components";
import {
  useField,
  useOptions,
  useRecordId,
  useRemote,
  useServerForm,
  useWorkspace,
} from "../../../hooks";
import type { ScreenProps } from "../../../types/routes";
import { type GunInput, gunInputSchema } from "../../../validation/contract/guns";

const NEW_GUN: GunInput = { label: "", kind: "rifle", serial: "", status: "ok" };

export const GunForm = ({ route, navigation }: ScreenProps<"GunForm">): ReactElement => {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { gunId } = route.params;
  const params = { id: useRecordId(gunId) };
  const gun = useRemote(["gun", gunId], async () => (gunId ? api.getGun({ params }) : null));
  const { control, submission } = useServerForm({
    schema: gunInputSchema,
    values: gun.data ?? NEW_GUN,
    record: {
      stored: gun.data,
      describe: ({ label, kind, serial, status }) =>
        [label, t(`discipline.${kind}`), serial, t(`guns.status.${status}`)].join(" · "),
    },
    send: (fields, { seen }) => api.saveGun({ params, body: { ...fields, seen } }),
    onSaved: (saved) => {
      gun.amend(() => saved);
      navigation.goBack();
    },
  });
  const statuses = gunInputSchema.shape.status.options.map((value) => ({
    value,
    label: t(`guns.status.${value}`),
  }));
  return (
    <FormScreen {...submission} title={t("guns.one")}>
      <TextField label={t("guns.label")} {...useField(control, "label")} />
      <Choice
        label={t("guns.kind")}
        {...useField(control, "kind")}
        options={useOptions().disciplines}
      />
      <TextField label={t("guns.serial")} {...useField(control, "serial")} autoCorrect={false} />
      <Choice label={t("range.status")} {...useField(control, "status")} options={statuses} />
    </FormScreen>
  );
};
