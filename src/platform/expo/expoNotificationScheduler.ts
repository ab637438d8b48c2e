import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import { reminderTargetSchema } from "../../domain/reminder/reminderPlan";
import { i18n } from "../../i18n/i18n";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from "../notificationScheduler";

const CHANNEL_ID = "reminders";

/** iOS lists a DATE trigger without its date, so the instant is kept in the data too. */
const notificationDataSchema = z.object({ fireAt: z.number(), target: reminderTargetSchema });

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted || status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return "granted";
  }
  return status.canAskAgain ? "askable" : "denied";
}

/** Android shows its prompt only once a channel exists. Repeating the call updates the name. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("reminder.channelName"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function toLocalNotifications({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification[] {
  const { data } = notificationDataSchema.safeParse(content.data);
  return data
    ? [{ id: identifier, title: content.title ?? "", body: content.body ?? "", ...data }]
    : [];
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastTappedId: string | null = null;

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async schedule({ id, title, body, fireAt, target }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { fireAt, target } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduled() {
      return (await Notifications.getAllScheduledNotificationsAsync()).flatMap(
        toLocalNotifications,
      );
    },
    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    subscribeToTaps(listener) {
      // A launch tap can arrive both as the last response and as an event.
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (response === null) return;
        Notifications.clearLastNotificationResponse();
        const [notification] = toLocalNotifications(response.notification.request);
        if (notification === undefined || notification.id === lastTappedId) return;
        lastTappedId = notification.id;
        listener(notification.target);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
