import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Platform as Device } from "react-native";
import { pickLanguage } from "../i18n/languages";
import { openDisk } from "../services/device/openDisk";
import { vault } from "../services/device/vault";
import type { Platform } from "../services/platform";

export const phonePlatform = (): Platform => ({
  openDisk,
  vault,
  now: () => Date.now(),
  newId: randomUUID,
  defaultServerUrl:
    process.env.EXPO_PUBLIC_SERVER_URL ??
    (Device.OS === "web" ? window.location.origin : "http://localhost:3000"),
  deviceLanguage: pickLanguage(getLocales().map((locale) => locale.languageCode)),
});
