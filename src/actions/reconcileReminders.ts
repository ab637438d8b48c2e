import type { SqlExecutor } from "../db/database";
import type { Anniversary } from "../domain/anniversary/anniversary";
import type { CalendarSources } from "../domain/calendar/calendarEvent";
import {
  type DateRange,
  type LocalDate,
  MAX_DATE,
  toInstant,
  toLocalDate,
} from "../domain/date/localDate";
import {
  listReminders,
  planReminders,
  REMINDER_HOUR,
  type Reminder,
  type ReminderSources,
} from "../domain/reminder/reminderPlan";
import { formatReminderBody } from "../i18n/formatReminderBody";
import type { LocalNotification } from "../platform/notificationScheduler";
import {
  listAnniversariesWithReminders,
  updateNotificationIds,
} from "../repositories/anniversaryRepository";
import { listEntriesDueIn } from "../repositories/diaryEntryRepository";
import { listIdols } from "../repositories/idolRepository";
import { listPreordersExpectedIn } from "../repositories/merchRepository";
import type { AppServices } from "./appServices";
import { runFollowUp } from "./commitChange";
import { getLanguage } from "./getLanguage";

async function loadReminderSources(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<CalendarSources> {
  const future: DateRange = { start: today, end: MAX_DATE };
  return {
    anniversaries: await listAnniversariesWithReminders(executor),
    diaryEntries: await listEntriesDueIn(executor, future),
    merchItems: await listPreordersExpectedIn(executor, future),
  };
}

async function createNotifications(
  services: AppServices,
  reminders: Reminder[],
): Promise<LocalNotification[]> {
  const language = await getLanguage(services);
  const idolNames = new Map((await listIdols(services.database)).map(({ id, name }) => [id, name]));
  return reminders.map((reminder) => ({
    id: reminder.id,
    title: reminder.title,
    body: formatReminderBody(reminder, idolNames.get(reminder.idolId ?? ""), language),
    fireAt: toInstant(reminder.date, REMINDER_HOUR).getTime(),
    target: { kind: reminder.kind, recordId: reminder.recordId },
  }));
}

function isSameNotification(first: LocalNotification, second: LocalNotification): boolean {
  return (
    first.id === second.id &&
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Returns the notifications that are scheduled afterwards. */
async function applyPlan(
  services: AppServices,
  sources: ReminderSources,
  rescheduleAll: boolean,
): Promise<LocalNotification[]> {
  const { notifications } = services;
  const now = new Date();
  const isGranted = (await notifications.getPermission()) === "granted";
  const planned = isGranted ? await createNotifications(services, planReminders(sources, now)) : [];
  const pending = await notifications.listScheduled();

  const keptIds = new Set(planned.map(({ id }) => id));
  // Android delivers inexactly, so today's reminder may still be pending after its hour.
  if (pending.some(({ fireAt }) => fireAt <= now.getTime())) {
    const today = toLocalDate(now);
    for (const { id, date } of listReminders(sources, today)) {
      if (date === today) keptIds.add(id);
    }
  }
  for (const { id } of pending) {
    if (!keptIds.has(id)) await runFollowUp(`cancel ${id}`, () => notifications.cancel(id));
  }

  const scheduled: LocalNotification[] = [];
  for (const notification of planned) {
    await runFollowUp(`schedule ${notification.id}`, async () => {
      const isPending = pending.some((other) => isSameNotification(notification, other));
      if (rescheduleAll || !isPending) await notifications.schedule(notification);
      scheduled.push(notification);
    });
  }
  return scheduled;
}

function recordNotificationIds(
  { database }: AppServices,
  anniversaries: Anniversary[],
  scheduled: LocalNotification[],
): Promise<void> {
  const idsByRecord = new Map<string, string[]>();
  for (const { id, target } of scheduled) {
    idsByRecord.set(target.recordId, [...(idsByRecord.get(target.recordId) ?? []), id]);
  }
  return database.runTransaction(async (transaction) => {
    for (const { id, notificationIds } of anniversaries) {
      const scheduledIds = idsByRecord.get(id) ?? [];
      if (scheduledIds.join() !== notificationIds.join()) {
        await updateNotificationIds(transaction, id, scheduledIds);
      }
    }
  });
}

/**
 * Makes the system's pending notifications match the plan. `rescheduleAll` also repeats those that
 * are listed already, because Android lists alarms that a force stop has removed.
 */
export function reconcileReminders(
  services: AppServices,
  { rescheduleAll }: { rescheduleAll: boolean } = { rescheduleAll: false },
): Promise<void> {
  return runFollowUp("reconcileReminders", () =>
    services.reminderQueue.runExclusive(async () => {
      const sources = await loadReminderSources(services.database, toLocalDate(new Date()));
      const scheduled = await applyPlan(services, sources, rescheduleAll);
      await recordNotificationIds(services, sources.anniversaries, scheduled);
    }),
  );
}
