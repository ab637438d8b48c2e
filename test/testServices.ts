import { type SampleData, writeSample } from "../dev/sample/writeSample";
import { type AppServices, startAppServices } from "../src/actions/appServices";
import { saveDraft } from "../src/actions/draftActions";
import { deleteTemporaryFiles } from "../src/actions/fileActions";
import { importPhoto, measurePhoto } from "../src/actions/photoActions";
import { runLaunchMaintenance } from "../src/actions/runLaunchMaintenance";
import { remapPhotos } from "../src/backup/format";
import { readSnapshot } from "../src/backup/snapshot";
import { createTask } from "../src/backup/task";
import { validateData } from "../src/backup/validateData";
import { toLocalDate } from "../src/domain/date/localDate";
import type { DraftForm } from "../src/domain/draft/draft";
import { listRecordPhotos } from "../src/repositories/photoRepository";
import { createTestDevice, type TestDevice } from "./fakes/testDevice";

export const ALL_ROWS = { offset: 0, limit: 1_000_000 };

export type TestServices = TestDevice & AppServices;

/** Starts the services on a new device that holds `sample`. Each photo path in it gets a file. */
export async function createTestServices(
  sample: SampleData = {},
  device?: TestDevice,
): Promise<TestServices> {
  const services = await startAppServices(device ?? (await createTestDevice()));
  const photoPaths = [
    ...[...(sample.idols ?? []), ...(sample.merch ?? [])].flatMap(
      (record) => record.photoPath ?? [],
    ),
    ...(sample.diaryEntries ?? []).flatMap((entry) => entry.photoPaths),
  ];
  const photos = [];
  for (const path of new Set(photoPaths)) {
    const bytes = await services.images.encodeJpeg(`bytes of ${path}`);
    await services.photoDirectory.writeFile(path, bytes);
    photos.push(await measurePhoto(services, path, bytes));
  }
  await writeSample(services, { photos, ...sample });
  return services;
}

/** Starts the app again on the same storage, and waits for its cleanup. */
export async function restartServices(services: TestServices): Promise<TestServices> {
  services.faults.clear();
  const restarted = await startAppServices(services);
  await deleteTemporaryFiles(restarted);
  await runLaunchMaintenance(restarted);
  return restarted;
}

/** Imports a photo as an open form does. Its bytes are `content`. */
export async function importDraftPhoto(
  services: AppServices,
  form: DraftForm,
  recordId: string | null,
  content = "photo",
) {
  await saveDraft(services, { form, recordId, values: {} });
  return importPhoto(services, content, { form, recordId });
}

/** Returns what a backup must keep, with each photo's content in place of its path. */
export async function readUserData(services: TestServices) {
  const data = await validateData(
    await readSnapshot(services.database, createTask({})),
    createTask({}),
  );
  const readContent = (path: string) =>
    Buffer.from(services.photoDirectory.files.get(path) ?? "missing").toString("latin1");
  return remapPhotos(data, new Map(data.photos.map(({ path }) => [path, readContent(path)])));
}

/** Asserts that the photo files are exactly those that records refer to. */
export async function expectNoOrphanedPhotos(services: TestServices) {
  const photos = await listRecordPhotos(services.database, ALL_ROWS);
  expect([...services.photoDirectory.files.keys()].sort()).toEqual(
    photos.map(({ path }) => path).sort(),
  );
}

/** Returns the local dates of the pending notifications, earliest first. */
export function listScheduledDates({ notifications }: Pick<TestDevice, "notifications">) {
  return [...notifications.pending.values()]
    .map(({ fireAt }) => toLocalDate(new Date(fireAt)))
    .sort();
}

/** Silences the warnings that injected failures cause. */
export function ignoreWarnings() {
  beforeEach(() => void jest.spyOn(console, "warn").mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.warn).mockRestore());
}
