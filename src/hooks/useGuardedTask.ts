import { useRef, useState } from "react";

import { describeError } from "../i18n/describeError";
import { useServices } from "./useServices";
import { useTranslation } from "./useTranslation";

type GuardedTask = { runTask: (task: () => Promise<unknown>) => Promise<void>; isRunning: boolean };

/** Runs one task at a time, so that a double tap acts once, and shows a failure in an alert. */
export function useGuardedTask(): GuardedTask {
  const { t } = useTranslation();
  const { showAlert } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State would not have changed yet for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      showAlert({
        title: t("errors.title"),
        message: describeError(t, error),
        cancelLabel: t("common.ok"),
        buttons: [],
      });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}
