import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "../../../../components";
import { AlertText } from "../../../../components/alert-text/AlertText";
import { type VoiceGate } from "../../hooks/useVoiceGate";
import { LANGUAGE_NAMES } from "../../../../i18n/languages";
import { openAppSettings } from "../../../../services/device/openAppSettings";
import type { VoiceRefusal } from "../../../../services/voice/recogniser";
import type { Language } from "../../../../validation/basics";

type Props = { refusal: VoiceRefusal; language: Language; gate: VoiceGate };

/** Why voice entry cannot run, with the way out. */
export const RefusalBanner = ({ refusal, language, gate }: Props): ReactElement => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const explain = (): void => navigate("VoiceSettings");
  const retry = { label: t("common.retry"), onPress: gate.recheck };
  const actions: Record<VoiceRefusal, typeof retry> = {
    permission: {
      label: t("voice.openSettings"),
      // A page cannot open the browser's settings, so it says where they are.
      onPress: openAppSettings ?? explain,
    },
    noMicrophone: retry,
    switchedOff: retry,
    notOnThisDevice: { label: t("voice.why"), onPress: explain },
    notInThisLanguage: { label: t("voice.change"), onPress: explain },
    notDownloaded:
      gate.clearance?.state === "notDownloaded"
        ? { label: t("voice.download"), onPress: gate.download }
        : retry,
  };
  const reason = refusal === "notDownloaded" && gate.downloading ? "downloading" : refusal;
  // A short phone has one control's height to spare, and no key may lie under the system's bar.
  return (
    <View className="min-h-12 shrink flex-row gap-2">
      <ScrollView
        alwaysBounceVertical={false}
        className="flex-1"
        contentContainerClassName="grow justify-center pl-1"
      >
        <AlertText
          tone={refusal === "permission" ? "alarm" : "caution"}
          message={t(`voice.states.${reason}`, { language: LANGUAGE_NAMES[language] })}
        />
      </ScrollView>
      <Button {...actions[refusal]} size="small" className="min-w-[27%] max-w-[40%]" />
    </View>
  );
};
