import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Choice,
  ConfirmDialog,
  FormScreen,
  Notice,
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
  useServerForm,
  useServices,
  useSolo,
  useWorkspace,
} from "../../../hooks";
import { LANGUAGE_OPTIONS } from "../../../i18n/languages";
import { isRefusal } from "../../../services/api/failure";
import { handSchema } from "../../../validation/basics";
import type { Profile } from "../../../validation/contract/accounts";
import { type ProfileInput, profileInputSchema } from "../../../validation/forms/accountInput";

const formSchema = profileInputSchema.omit({ language: true });

const changedFrom = (start: ProfileInput, input: Partial<ProfileInput>): Partial<ProfileInput> =>
  Object.fromEntries(
    Object.entries(input).filter(([field, value]) => start[field as keyof ProfileInput] !== value),
  );

/** Finishes a new profile, and edits one from Settings. */
export const ProfileSetup = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useServices();
  const { api } = useWorkspace();
  const profile = useProfile();
  const { unfinished } = profile;
  const solo = useSolo();
  const change = useLocalChange();
  const [language, setLanguage] = useLanguage();
  const [firstLanguage] = useState(language);
  const [drafted] = useState(() =>
    changedFrom(profile, (unfinished && account.state.get().profileDraft) || {}),
  );
  // Kept apart from the phone's profile, where a finished one would close the setup.
  const [savedElsewhere, setSavedElsewhere] = useState<Profile>();
  const [leaving, setLeaving] = useState(false);
  const stored = savedElsewhere ?? profile;
  const { control, submission } = useServerForm({
    schema: formSchema,
    values: { name: stored.name, discipline: stored.discipline, hand: stored.hand, ...drafted },
    record: {
      stored,
      describe: ({ name, discipline, hand }) =>
        [name, t(`discipline.${discipline}`), t(`profile.${hand}`)].join(" · "),
    },
    send: (fields, { seen }) =>
      account
        .saveProfile({
          ...fields,
          ...((unfinished || language !== firstLanguage) && { language }),
          seen,
        })
        .catch(async (error: unknown) => {
          if (isRefusal(error, "changedMeanwhile")) setSavedElsewhere(await api.getProfile());
          throw error;
        }),
    onSaved: () => unfinished || navigation.goBack(),
  });
  const [name, discipline, hand] = useWatch({ control, name: ["name", "discipline", "hand"] });
  const signOut = useAction(account.signOut);
  const back = (): void => (solo && name === "" ? signOut.run() : setLeaving(true));
  const hands = handSchema.options.map((value) => ({ value, label: t(`profile.${value}`) }));

  useEffect(() => {
    if (unfinished)
      change(() => account.state.update({ profileDraft: { name, discipline, hand } }));
  }, [account, change, unfinished, name, discipline, hand]);

  return (
    <FormScreen {...submission} title={t("profile.title")} onBack={unfinished ? back : undefined}>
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
      <Notice message={signOut.error} />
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
    </FormScreen>
  );
};
