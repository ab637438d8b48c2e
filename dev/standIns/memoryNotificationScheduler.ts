import type { ReminderTarget } from "../../src/domain/reminder/reminderPlan";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from "../../src/platform/notificationScheduler";

const IOS_PENDING_LIMIT = 64;

export type MemoryNotificationScheduler = NotificationScheduler & {
  permission: NotificationPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  pending: Map<string, LocalNotification>;
  /** Removes the notifications that are due, and tells the app if it is running. */
  deliverDueNotifications(): void;
  /** A tap made before the app subscribes is reported when it does, as on a cold start. */
  tapNotification(target: ReminderTarget): void;
};

/** An in-memory list that refuses what a phone would refuse or silently drop. */
export function createMemoryNotificationScheduler(
  permission: NotificationPermission,
): MemoryNotificationScheduler {
  const deliveryListeners = new Set<() => void>();
  const tapListeners = new Set<(target: ReminderTarget) => void>();
  const launchTaps: ReminderTarget[] = [];

  const scheduler: MemoryNotificationScheduler = {
    permission,
    promptAnswer: "granted",
    promptCount: 0,
    pending: new Map(),
    getPermission: async () => scheduler.permission,
    async requestPermission() {
      scheduler.promptCount++;
      if (scheduler.permission === "askable") scheduler.permission = scheduler.promptAnswer;
      return scheduler.permission;
    },
    async schedule(notification) {
      const { id, fireAt } = notification;
      if (scheduler.permission !== "granted")
        throw new Error(`permission is ${scheduler.permission}`);
      if (fireAt <= Date.now()) throw new Error(`fireAt ${fireAt} is not in the future`);
      if (!scheduler.pending.has(id) && scheduler.pending.size >= IOS_PENDING_LIMIT) {
        throw new Error(`pending count exceeds limit ${IOS_PENDING_LIMIT}`);
      }
      scheduler.pending.set(id, notification);
    },
    async cancel(id) {
      scheduler.pending.delete(id);
    },
    listScheduled: async () => [...scheduler.pending.values()],
    subscribeToDeliveries(listener) {
      deliveryListeners.add(listener);
      return () => deliveryListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      for (const target of launchTaps.splice(0)) listener(target);
      return () => tapListeners.delete(listener);
    },
    deliverDueNotifications() {
      for (const { id, fireAt } of scheduler.pending.values()) {
        if (fireAt <= Date.now()) scheduler.pending.delete(id);
      }
      for (const listener of deliveryListeners) listener();
    },
    tapNotification(target) {
      if (tapListeners.size === 0) launchTaps.push(target);
      for (const listener of tapListeners) listener(target);
    },
  };
  return scheduler;
}
