import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import {
  AppText,
  Button,
  Fact,
  Notice,
  Screen,
  Section,
  SelectField,
  Choice,
} from "../../../components";
import { useLanguage, usePreferences } from "../../../hooks";
import { useVoiceGate } from "../hooks/useVoiceGate";
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from "../../../i18n/languages";
import { EXAMPLES, examplesOf } from "../../../rules/spoken/examples";
import { openAppSettings } from "../../../services/device/openAppSettings";

export const VoiceSettings = (): ReactElement => {
  const { t } = useTranslation();
  const [{ voiceLanguage, readBack }, update] = usePreferences();
  const { clearance, download, downloading } = useVoiceGate(false);
  const [appLanguage] = useLanguage();
  const fellBack = voiceLanguage === null && clearance && clearance.language !== appLanguage;
  const platform = Platform.select({ ios: "ios", android: "android", default: "web" } as const);
  const missing = clearance?.state === "notDownloaded";
  const state =
    clearance &&
    t(`voice.states.${missing && downloading ? "downloading" : clearance.state}`, {
      language: LANGUAGE_NAMES[clearance.language],
    });
  return (
    <Screen title={t("settings.voice")}>
      <SelectField
        label={t("voice.settings.language")}
        value={voiceLanguage}
        onChange={(language) => update({ voiceLanguage: language })}
        options={[{ value: null, label: t("voice.settings.followApp") }, ...LANGUAGE_OPTIONS]}
      />
      {fellBack && (
        <AppText>
          {t("voice.states.notInThisLanguage", { language: LANGUAGE_NAMES[appLanguage] })}
        </AppText>
      )}
      {clearance && clearance.state !== "ready" ? (
        <Notice
          tone="caution"
          message={state}
          action={missing ? { label: t("voice.download"), onPress: download } : undefined}
        />
      ) : (
        <AppText>{state ?? t("common.loading")}</AppText>
      )}
      <Choice
        label={t("voice.settings.readBack")}
        value={readBack}
        onChange={(on) => update({ readBack: on })}
        options={[false, true].map((on) => ({
          value: on,
          label: t(on ? "common.on" : "common.off"),
        }))}
      />
      <Section title={t("voice.settings.privacy")}>
        <AppText>{t("voice.settings.promise")}</AppText>
        <AppText>{t(`voice.settings.needs.${platform}`)}</AppText>
        {openAppSettings && <Button label={t("voice.settings.phone")} onPress={openAppSettings} />}
      </Section>
      {clearance && (
        <Section title={t("voice.settings.calls")}>
          <View className="gap-1">
            {EXAMPLES.map((call) => (
              <Fact
                key={call}
                label={t(`voice.settings.examples.${call}`)}
                value={examplesOf(clearance.language)[call]}
              />
            ))}
          </View>
          <AppText>{t("voice.settings.several")}</AppText>
          <AppText>{t("voice.settings.asks")}</AppText>
          <AppText>{t("voice.settings.headphones")}</AppText>
        </Section>
      )}
    </Screen>
  );
};
