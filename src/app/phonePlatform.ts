import { Platform as Device } from "react-native";
import { deviceLanguage } from "../services/device/deviceLanguage";
import { newId } from "../services/device/newId";
import { diskNames, openDisk, wipeDisk } from "../services/device/openDisk";
import { vault } from "../services/device/vault";
import type { Platform } from "../services/platform";

export const phonePlatform = (): Platform => ({
  openDisk,
  diskNames,
  wipeDisk,
  vault,
  now: () => Date.now(),
  newId,
  defaultServerUrl:
    process.env.EXPO_PUBLIC_SERVER_URL ??
    (Device.OS === "web" ? window.location.origin : "http://localhost:3000"),
  deviceLanguage: deviceLanguage(),
});
