import { createTimeSlicer } from "../actions/timeSlicer";
import { AppError } from "../domain/errors";

export type BackupProgress = {
  stage: "photos" | "records";
  completedCount: number;
  totalCount: number;
};

export type TaskOptions = { signal?: AbortSignal; onProgress?: (progress: BackupProgress) => void };

/** A long operation's link to the interface. */
export type Task = {
  /** Lets the interface run when a time slice has elapsed, and throws once cancelled. */
  checkpoint(): Promise<void>;
  reportProgress(progress: BackupProgress): void;
};

const PROGRESS_INTERVAL_MS = 100;

export function createTask({ signal, onProgress }: TaskOptions): Task {
  const yieldIfDue = createTimeSlicer();
  let lastReport = { stage: "", time: 0 };
  return {
    async checkpoint() {
      await yieldIfDue();
      if (signal?.aborted) throw new AppError("cancelled", "signal was aborted");
    },
    reportProgress(progress) {
      const time = performance.now();
      if (progress.stage === lastReport.stage && time - lastReport.time < PROGRESS_INTERVAL_MS)
        return;
      lastReport = { stage: progress.stage, time };
      onProgress?.(progress);
    },
  };
}

/** The record count that takes a few milliseconds to read, validate or write without a JIT. */
export const RECORD_BATCH_SIZE = 200;

export async function forEachBatch<T>(
  records: T[],
  task: Task,
  processBatch: (batch: T[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < records.length; start += RECORD_BATCH_SIZE) {
    await processBatch(records.slice(start, start + RECORD_BATCH_SIZE));
    await task.checkpoint();
  }
}
