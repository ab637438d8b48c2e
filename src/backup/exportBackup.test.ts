import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { strFromU8, unzipSync } from "fflate";

import { createSmallSample, exportBytes, restoreBytes } from "../../test/backupHelpers";
import { setNow } from "../../test/clock";
import { createTestServices, readUserData, restartServices } from "../../test/testServices";
import { deleteIdol } from "../actions/idolActions";
import { exportBackup } from "./exportBackup";

it("names the file after the local date", async () => {
  setNow("2026-03-11T00:30");
  expect((await exportBackup(await createTestServices())).fileName).toBe(
    "tomoshi-backup-2026-03-11.zip",
  );
});

it("writes the manifest, the data and the photos, all STORED", async () => {
  const methods = {};
  unzipSync(await exportBytes(await createTestServices(createSmallSample())), {
    filter: ({ name, compression }) => (methods[name] = compression),
  });
  expect(methods).toEqual({
    "manifest.json": 0,
    "data.json": 0,
    "photos/a-idol.jpg": 0,
    "photos/a-merch.jpg": 0,
    "photos/a-entry.jpg": 0,
  });
});

it("writes an archive that unzip -t accepts", async () => {
  const directory = mkdtempSync(join(tmpdir(), "tomoshi-test-"));
  const path = join(directory, "backup.zip");
  writeFileSync(path, await exportBytes(await createTestServices(createSmallSample())));

  const output = execFileSync("unzip", ["-t", path], { encoding: "utf8" });

  rmSync(directory, { recursive: true });
  expect(output).toContain("No errors detected");
});

it("leaves the device's notification ids out", async () => {
  const services = await restartServices(await createTestServices(createSmallSample()));
  expect(strFromU8(unzipSync(await exportBytes(services))["data.json"])).not.toContain(
    "notificationIds",
  );
});

it("leaves out and counts missing and damaged photos, and the backup restores", async () => {
  const services = await createTestServices(createSmallSample());
  services.photoDirectory.files.delete("a-idol.jpg");
  services.photoDirectory.files.get("a-entry.jpg")[0] ^= 1;

  const { fileName, skippedPhotoCount } = await exportBackup(services);
  const target = await createTestServices();
  await restoreBytes(target, services.temporaryDirectory.files.get(fileName));

  expect(skippedPhotoCount).toBe(2);
  expect(await readUserData(target)).toMatchObject({
    idols: [{ photoPath: null }],
    merch: [{ photoPath: "bytes of a-merch.jpg" }],
    diaryEntries: [{ photoPaths: [] }],
  });
});

it("leaves no file when it is cancelled", async () => {
  const services = await createTestServices(createSmallSample());
  const controller = new AbortController();
  await expect(
    exportBackup(services, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ code: "cancelled" });
  expect(services.temporaryDirectory.files.size).toBe(0);
});

it("leaves no file when storage is full", async () => {
  const services = await createTestServices(createSmallSample());
  services.faults.failWhen((name) => name.startsWith("write "), "ENOSPC");
  await expect(exportBackup(services)).rejects.toThrow("ENOSPC");
  expect(services.temporaryDirectory.files.size).toBe(0);
});

it("exports one snapshot while a record is deleted", async () => {
  const sample = createSmallSample();
  const services = await createTestServices(sample);
  const expectedData = await readUserData(services);
  let deletion;

  const { fileName } = await exportBackup(services, {
    onProgress: () =>
      (deletion ??= deleteIdol(services, sample.idols[0].id, { deleteLinkedRecords: true })),
  });
  await deletion;
  await restoreBytes(services, services.temporaryDirectory.files.get(fileName));

  expect(await readUserData(services)).toEqual(expectedData);
});
