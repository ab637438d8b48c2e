import type { ReminderTarget } from "../domain/reminder/reminderPlan";

/** `askable` is not granted, but the system still shows its prompt. */
export type NotificationPermission = "granted" | "askable" | "denied";

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  target: ReminderTarget;
};

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a pending notification with the same id. `fireAt` must be in the future. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduled(): Promise<LocalNotification[]>;
  /** Reports deliveries while the app is running. Returns the unsubscribe function. */
  subscribeToDeliveries(listener: () => void): () => void;
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}
