import type { AppServices } from "./appServices";
import { runFollowUp } from "./commitChange";
import { reconcileReminders } from "./reconcileReminders";

export function requestNotificationPermission(services: AppServices): Promise<void> {
  return runFollowUp("requestNotificationPermission", async () => {
    if ((await services.notifications.getPermission()) !== "askable") return;
    await services.notifications.requestPermission();
    await reconcileReminders(services);
  });
}
