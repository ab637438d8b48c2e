import { buildIdol, buildMerchItem } from "../../dev/sample/recordBuilders";
import {
  ALL_ROWS,
  createTestServices,
  importDraftPhoto,
  restartServices,
} from "../../test/testServices";
import { listRecordPhotos } from "../repositories/photoRepository";
import { discardDraft } from "./draftActions";
import { saveIdol } from "./idolActions";
import { runLaunchMaintenance } from "./runLaunchMaintenance";

it("records an imported photo's size, CRC-32 and SHA-256", async () => {
  const services = await createTestServices();
  const photoPath = await importDraftPhoto(services, "idol", null, "123456789");
  await saveIdol(services, null, buildIdol({ photoPath }));

  expect(await listRecordPhotos(services.database, ALL_ROWS)).toEqual([
    {
      path: photoPath,
      size: 9,
      crc32: 0xcbf43926,
      sha256: "15e2b0d3c33891ebb0f1ef609ec419420c20e320ce94c65fbc8c3312448eb225",
    },
  ]);
});

it("deletes a replaced photo's file", async () => {
  const idol = buildIdol({ isMain: true, photoPath: "old.jpg" });
  const services = await createTestServices({ idols: [idol] });
  const photoPath = await importDraftPhoto(services, "idol", idol.id);

  await saveIdol(services, idol.id, { ...idol, photoPath });

  expect(await services.photoDirectory.listFileNames()).toEqual([photoPath]);
});

it("keeps a draft's photo across a restart", async () => {
  const services = await createTestServices();
  const photoPath = await importDraftPhoto(services, "diaryEntry", null);
  expect(await (await restartServices(services)).photoDirectory.listFileNames()).toEqual([
    photoPath,
  ]);
});

it("deletes a discarded draft's photo", async () => {
  const services = await createTestServices();
  await importDraftPhoto(services, "diaryEntry", null);
  await discardDraft(services, { form: "diaryEntry", recordId: null });
  expect(await services.photoDirectory.listFileNames()).toEqual([]);
});

it("deletes at launch a file that no row refers to", async () => {
  const services = await createTestServices({ merch: [buildMerchItem({ photoPath: "kept.jpg" })] });
  await services.photoDirectory.writeFile("orphan.jpg", Uint8Array.of(1));
  expect(await (await restartServices(services)).photoDirectory.listFileNames()).toEqual([
    "kept.jpg",
  ]);
});

it("does not let launch cleanup delete a photo that is being imported", async () => {
  const services = await createTestServices();
  const [photoPath] = await Promise.all([
    importDraftPhoto(services, "idol", null),
    runLaunchMaintenance(services),
  ]);
  expect(await services.photoDirectory.listFileNames()).toEqual([photoPath]);
});

it("leaves no file when an import cannot be recorded", async () => {
  const services = await createTestServices();
  services.faults.failWhen((name) => name.includes("INSERT INTO photos"));
  await expect(importDraftPhoto(services, "idol", null)).rejects.toThrow("injected failure");
  expect(await services.photoDirectory.listFileNames()).toEqual([]);
});
