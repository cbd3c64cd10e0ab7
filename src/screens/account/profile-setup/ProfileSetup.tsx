import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Choice,
  ConfirmDialog,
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
  useLocalChange,
  useOptions,
  useProfile,
  useServices,
  useSolo,
} from "../../../hooks";
import { LANGUAGE_OPTIONS } from "../../../i18n/languages";
import { handSchema } from "../../../validation/basics";
import { type ProfileInput, profileInputSchema } from "../../../validation/forms/accountInput";

const formSchema = profileInputSchema.omit({ language: true });

const changedFrom = (start: ProfileInput, input: ProfileInput): Partial<ProfileInput> =>
  Object.fromEntries(
    Object.entries(input).filter(([field, value]) => start[field as keyof ProfileInput] !== value),
  );

/** Finishes a new profile, and edits one from Settings. */
export const ProfileSetup = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const profile = useProfile();
  const { unfinished } = profile;
  const solo = useSolo();
  const change = useLocalChange();
  const [language, setLanguage] = useLanguage();
  const [start] = useState(() => {
    const { name, discipline, hand } = (unfinished && account.state.get().profileDraft) || profile;
    return { name, discipline, hand, language };
  });
  const [leaving, setLeaving] = useState(false);
  const { control, handleSubmit, formState, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: start,
  });
  const name = useField(control, "name");
  const save = useAction(
    (input: ProfileInput) => account.saveProfile(unfinished ? input : changedFrom(start, input)),
    () => unfinished || navigation.goBack(),
  );
  const signOut = useAction(account.signOut);
  const submit = (): void => void handleSubmit((values) => save.run({ ...values, language }))();
  const back = (): void => (solo && name.value === "" ? signOut.run() : setLeaving(true));
  const hands = handSchema.options.map((value) => ({ value, label: t(`profile.${value}`) }));

  useEffect(() => {
    if (!unfinished) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => change(() => account.state.update({ profileDraft: values })),
    });
  }, [account, change, subscribe, unfinished]);

  return (
    <Screen
      title={t("profile.title")}
      onBack={unfinished ? back : undefined}
      foot={
        <Button label={t("common.save")} busy={save.busy} onPress={submit} className="flex-1" />
      }
    >
      <TextField label={t("profile.name")} {...name} autoComplete="name" />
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
      <Notice message={save.error ?? signOut.error} />
      <LeaveGuard when={formState.isDirty && !save.busy} />
      {leaving && (
        <ConfirmDialog
          question={t(solo ? "common.leaveUnsaved" : "signOut.question")}
          confirmLabel={t(solo ? "common.leave" : "signOut.title")}
          onConfirm={() => {
            setLeaving(false);
            signOut.run();
          }}
          onCancel={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
};
