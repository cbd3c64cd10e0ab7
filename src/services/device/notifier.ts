import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "../../i18n";
import type { Notifier } from "../reminders/notifier";

const channelId = "reminders";

// Android shows its permission prompt only once a channel exists. On iOS this does nothing.
const makeChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t("settings.reminders"),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const notifier: Notifier = {
  permission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? "granted" : canAskAgain ? "unasked" : "denied";
  },
  ask: async () => {
    await makeChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  waiting: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  // At boot, Android drops what fell due while it was off. Only the tray or a tap proves otherwise.
  mayHaveDropped: async (id) =>
    Platform.OS === "android" &&
    ![
      Notifications.getLastNotificationResponse()?.notification,
      ...(await Notifications.getPresentedNotificationsAsync()),
    ].some((shown) => shown?.request.identifier === id),
  schedule: async ({ id, ...words }, date) => {
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...words, sound: true },
      trigger:
        date === null
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  keepQuietWhile: (isQuiet) =>
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowList: true,
        shouldShowBanner: !isQuiet(),
        shouldPlaySound: !isQuiet(),
        shouldSetBadge: false,
      }),
    }),
};
