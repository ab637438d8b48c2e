import type { FileDirectory } from "../platform/fileDirectory";
import type { AppServices } from "./appServices";
import { runFollowUp } from "./commitChange";
import { createTimeSlicer } from "./timeSlicer";

export async function deleteFiles(directory: FileDirectory, names: string[]): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const name of names) {
    await directory.deleteFile(name);
    await yieldIfDue();
  }
}

/** A shared file is kept until this runs, because Android's recipient may read it much later. */
export function deleteTemporaryFiles({ temporaryDirectory }: AppServices): Promise<void> {
  return runFollowUp("deleteTemporaryFiles", async () => {
    await deleteFiles(temporaryDirectory, await temporaryDirectory.listFileNames());
  });
}
