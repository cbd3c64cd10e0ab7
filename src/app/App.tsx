import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Flash, noteTouch } from "../components";
import { ServicesContext, useLanguage } from "../hooks";
import type { Platform } from "../services/platform";
import { createServices } from "../services/services";
import { AccountGate } from "./AccountGate";
import { CrashNotice } from "./CrashNotice";
import { DiskGate } from "./DiskGate";
import { FONTS } from "./headStart";
import { phonePlatform } from "./phonePlatform";
import { Words } from "./Words";

type Props = { platform?: Platform };

const InChosenLanguage = (): ReactElement => (
  <Words language={useLanguage()[0]}>
    <AccountGate />
  </Words>
);

const Started = ({ platform }: Props): ReactElement => {
  const [services] = useState(() => createServices(platform ?? phonePlatform()));
  return (
    <ServicesContext value={services}>
      <InChosenLanguage />
    </ServicesContext>
  );
};

export const App = ({ platform }: Props): ReactElement => {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <View onStartShouldSetResponderCapture={noteTouch} className="flex-1 items-center bg-ground">
        <View className="w-full max-w-[480px] flex-1 overflow-hidden">
          <CrashNotice>
            <DiskGate>{(fontsLoaded || fontError) && <Started platform={platform} />}</DiskGate>
          </CrashNotice>
          <Flash />
        </View>
      </View>
      <StatusBar style="light" />
    </SafeAreaProvider>
  );
};
