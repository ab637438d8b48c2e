import { useQuery } from "@tanstack/react-query";

import { requestNotificationPermission } from "../actions/requestNotificationPermission";
import type { NotificationPermission } from "../platform/notificationScheduler";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

type NotificationPermissionState = {
  /** Undefined while loading. It is read again whenever the app returns to the foreground. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt if it can still be shown. */
  requestPermission: () => Promise<void>;
};

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const { data: permission } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
    throwOnError: false,
  });
  return { permission, requestPermission: useAction(requestNotificationPermission) };
}
