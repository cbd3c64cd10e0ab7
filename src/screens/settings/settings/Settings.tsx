import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen, SelectField, Sheet, TreeMenu } from "../../../components";
import { useLanguage, usePreferences, useServices, useSolo } from "../../../hooks";
import { useVoiceLanguage } from "../../../hooks/useVoiceLanguage";
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from "../../../i18n/languages";
import type { Language } from "../../../validation/basics";
import { AccountMenu } from "./AccountMenu";
import { OnlyCopy } from "./OnlyCopy";

export const Settings = (): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [{ leftThumb, scanEnabled, remindersOn }, update] = usePreferences();
  const [language, setLanguage] = useLanguage();
  const voiceLanguage = useVoiceLanguage();
  const [pickingLanguage, setPickingLanguage] = useState(false);
  const { account } = useServices();
  const solo = useSolo();
  const chooseLanguage = (chosen: Language): void => {
    setLanguage(chosen);
    // The profile's copy only tells a new phone where to start, so offline it can stay as it is.
    account.saveProfile({ language: chosen }).catch(() => {});
  };
  return (
    <Screen title={t("tabs.Settings.name")}>
      {solo && (
        <>
          <OnlyCopy />
          <AccountMenu />
        </>
      )}
      <TreeMenu
        title={t("settings.line")}
        items={[
          {
            label: t("settings.thumb"),
            value: t(leftThumb ? "profile.left" : "profile.right"),
            onPress: () => update({ leftThumb: !leftThumb }),
          },
          {
            label: t("settings.voice"),
            value: LANGUAGE_NAMES[voiceLanguage],
            onPress: () => navigate("VoiceSettings"),
          },
          {
            label: t("settings.scan"),
            on: scanEnabled,
            onPress: () => update({ scanEnabled: !scanEnabled }),
          },
        ]}
      />
      <TreeMenu
        title={t("settings.app")}
        items={[
          {
            label: t("profile.language"),
            value: LANGUAGE_NAMES[language],
            onPress: () => setPickingLanguage(true),
          },
          {
            label: t("settings.reminders"),
            value: t(remindersOn ? "common.on" : "common.off"),
            onPress: () => navigate("Reminders"),
          },
          { label: t("guide.title"), onPress: () => navigate("Guide") },
        ]}
      />
      {!solo && <AccountMenu />}
      {pickingLanguage && (
        <Sheet title={t("tabs.Settings.name")} onClose={() => setPickingLanguage(false)}>
          <SelectField
            label={t("profile.language")}
            value={language}
            onChange={chooseLanguage}
            options={LANGUAGE_OPTIONS}
          />
        </Sheet>
      )}
    </Screen>
  );
};
