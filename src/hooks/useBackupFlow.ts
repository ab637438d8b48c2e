import { useRef, useState } from "react";

import { requestNotificationPermission } from "../actions/requestNotificationPermission";
import { exportBackup, markBackupExported } from "../backup/exportBackup";
import {
  commitRestore,
  endRestore,
  type StagedRestore,
  stageRestore,
} from "../backup/restoreBackup";
import type { BackupProgress, TaskOptions } from "../backup/task";
import { AppError } from "../domain/errors";
import { planReminders } from "../domain/reminder/reminderPlan";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

type BackupOperation = "export" | "verify" | "restore";

type BackupState =
  | { step: "idle" }
  | { step: "picking" }
  | { step: "running"; operation: BackupOperation; progress: BackupProgress | null }
  | { step: "confirming"; staged: StagedRestore }
  | { step: "exported"; fileName: string; skippedPhotoCount: number }
  | { step: "restored" }
  | { step: "failed"; operation: BackupOperation; error: unknown };

export type BackupFlow = {
  state: BackupState;
  startExport: () => void;
  startRestore: () => void;
  confirmRestore: (staged: StagedRestore) => void;
  /** Cancels whatever is running or staged, and returns to `idle`. */
  dismiss: () => void;
};

const IDLE: BackupState = { step: "idle" };

export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const markExported = useAction(markBackupExported);
  const commit = useAction(commitRestore);
  const requestPermission = useAction(requestNotificationPermission);
  const [state, setState] = useState<BackupState>(IDLE);
  const controllerRef = useRef<AbortController | null>(null);

  /** `work` resolves with the next state. A call made while another runs is ignored. */
  async function runOperation(
    operation: BackupOperation,
    work: (options: TaskOptions, showProgress: () => void) => Promise<BackupState>,
  ): Promise<void> {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    const onProgress = (progress: BackupProgress | null): void =>
      setState({ step: "running", operation, progress });
    try {
      setState(
        await work({ signal: controllerRef.current.signal, onProgress }, () => onProgress(null)),
      );
    } catch (error) {
      const isCancelled = error instanceof AppError && error.code === "cancelled";
      // After "Replace", silence would look like success.
      setState(
        isCancelled && operation !== "restore" ? IDLE : { step: "failed", operation, error },
      );
    } finally {
      controllerRef.current = null;
    }
  }

  return {
    state,
    startExport: () =>
      runOperation("export", async (options, showProgress) => {
        showProgress();
        const { fileName, exportedAt, skippedPhotoCount } = await exportBackup(services, options);
        await services.shareFile(fileName, "application/zip");
        await markExported(exportedAt);
        return { step: "exported", fileName, skippedPhotoCount };
      }),
    startRestore: () =>
      runOperation("verify", async (options, showProgress) => {
        // The picker copies the whole file after it closes.
        setState({ step: "picking" });
        const fileName = await services.pickDocument();
        if (fileName === null) return IDLE;
        showProgress();
        return { step: "confirming", staged: await stageRestore(services, fileName, options) };
      }),
    confirmRestore: (staged) =>
      runOperation("restore", async (options, showProgress) => {
        showProgress();
        await commit(staged, options);
        services.playHaptic("success");
        const { anniversaries, diaryEntries, merch: merchItems } = staged.data;
        // A new phone has never been asked, and the restored reminders need the permission.
        if (planReminders({ anniversaries, diaryEntries, merchItems }, new Date()).length > 0)
          requestPermission();
        return { step: "restored" };
      }),
    dismiss() {
      if (controllerRef.current !== null) return controllerRef.current.abort();
      if (state.step === "confirming") endRestore(services);
      setState(IDLE);
    },
  };
}
