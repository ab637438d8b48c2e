import type { DeviceServices } from "../../src/platform/deviceServices";
import { createMemoryNotificationScheduler } from "./memoryNotificationScheduler";

/** Changes the stand-ins to show a state that no sequence of taps reaches in a browser. */
export function applyScenario(services: DeviceServices, scenario: string | null): DeviceServices {
  switch (scenario) {
    case null:
      return services;
    case "failed-start":
      return {
        ...services,
        openDatabase: () => Promise.reject(new Error("scenario is failed-start")),
      };
    case "deleted-record": {
      const notifications = createMemoryNotificationScheduler("granted");
      notifications.tapNotification({ kind: "plan", recordId: "deleted" });
      return { ...services, notifications };
    }
    case "slow-photos":
      return {
        ...services,
        async computeSha256(bytes) {
          await new Promise((resolve) => setTimeout(resolve, 150));
          return services.computeSha256(bytes);
        },
      };
    default:
      throw new Error(
        `scenario "${scenario}" is not one of failed-start, deleted-record and slow-photos`,
      );
  }
}
