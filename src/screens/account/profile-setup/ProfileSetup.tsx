import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Choice,
  LeaveGuard,
  Notice,
  Screen,
  SelectField,
  TextField,
} from "../../../components";
import {
  useAction,
  useField,
  useLanguage,
  useOptions,
  useProfile,
  useServices,
} from "../../../hooks";
import { LANGUAGE_OPTIONS } from "../../../i18n/languages";
import { profileInputSchema } from "../../../validation/forms/accountInput";
import { handSchema } from "../../../validation/basics";

const formSchema = profileInputSchema.omit({ language: true });

/** Finishes a new profile, and edits one from Settings. */
export const ProfileSetup = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const { name, discipline, hand, unfinished } = useProfile();
  const [language, setLanguage] = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, discipline, hand },
  });
  const save = useAction(account.saveProfile, () => unfinished || navigation.goBack());
  const submit = (): void => void handleSubmit((values) => save.run({ ...values, language }))();
  const hands = handSchema.options.map((value) => ({ value, label: t(`profile.${value}`) }));

  return (
    <Screen
      title={t("profile.title")}
      onBack={unfinished ? () => void account.signOut() : undefined}
      foot={
        <Button label={t("common.save")} busy={save.busy} onPress={submit} className="flex-1" />
      }
    >
      <TextField label={t("profile.name")} {...useField(control, "name")} autoComplete="name" />
      <SelectField
        label={t("common.discipline")}
        {...useField(control, "discipline")}
        options={useOptions().disciplines}
      />
      <Choice label={t("profile.hand")} {...useField(control, "hand")} options={hands} />
      <SelectField
        label={t("profile.language")}
        value={language}
        onChange={setLanguage}
        options={LANGUAGE_OPTIONS}
      />
      <Notice message={save.error} />
      <LeaveGuard when={formState.isDirty && !save.busy} />
    </Screen>
  );
};
