import { useEffect } from "react";

import { reconcileReminders } from "../actions/reconcileReminders";
import { runLaunchMaintenance } from "../actions/runLaunchMaintenance";
import { useAction } from "./useAction";
import { useAppStateChange } from "./useAppStateChange";
import { useServices } from "./useServices";

/** Lets Home read and paint before cleanup takes the database queue. */
const FIRST_PAINT_DELAY_MS = 300;

/** Cleans up after launch, and keeps the scheduled notifications equal to the plan from then on. */
export function useMaintenance(): void {
  const { notifications } = useServices();
  const runMaintenance = useAction(runLaunchMaintenance);
  const reconcile = useAction(reconcileReminders);

  useEffect(() => {
    const timer = setTimeout(runMaintenance, FIRST_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [runMaintenance]);
  useEffect(
    () => notifications.subscribeToDeliveries(() => reconcile()),
    [notifications, reconcile],
  );
  useAppStateChange((state) => {
    if (state === "active") reconcile({ rescheduleAll: true });
  });
}
