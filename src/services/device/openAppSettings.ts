import { Linking, Platform } from "react-native";

/** Opens the app's page in the phone's settings. A browser has no such link. */
export const openAppSettings =
  Platform.OS === "web" ? undefined : (): void => void Linking.openSettings();
