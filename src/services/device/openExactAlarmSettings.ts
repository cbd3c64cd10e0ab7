import { Linking, Platform } from "react-native";

const ANDROID_12 = 31;

/** From Android 12 on, an alarm may come late unless the user allows exact ones. Undefined elsewhere. */
export const openExactAlarmSettings =
  Platform.OS === "android" && Platform.Version >= ANDROID_12
    ? (): void => void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
    : undefined;
