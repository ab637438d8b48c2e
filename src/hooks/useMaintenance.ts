import { useEffect } from "react";

import { deleteTemporaryFiles } from "../actions/fileActions";
import { reconcileReminders } from "../actions/reconcileReminders";
import { runLaunchMaintenance } from "../actions/runLaunchMaintenance";
import { useAction } from "./useAction";
import { useAppStateChange } from "./useAppStateChange";
import { useServices } from "./useServices";

/** Lets Home read and paint before cleanup takes the database queue. */
const FIRST_PAINT_DELAY_MS = 300;

/** Cleans up after launch, and keeps the scheduled notifications equal to the plan from then on. */
export function useMaintenance(): void {
  const services = useServices();
  const { notifications } = services;
  const runMaintenance = useAction(runLaunchMaintenance);
  const reconcile = useAction(reconcileReminders);

  useEffect(() => {
    // This is not delayed, so that it cannot delete a file that the user has just picked or exported.
    deleteTemporaryFiles(services);
    const timer = setTimeout(runMaintenance, FIRST_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services, runMaintenance]);
  useEffect(
    () => notifications.subscribeToDeliveries(() => reconcile()),
    [notifications, reconcile],
  );
  useAppStateChange((state) => {
    if (state === "active") reconcile({ rescheduleAll: true });
  });
}
