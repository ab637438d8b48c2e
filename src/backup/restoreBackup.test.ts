import { readFileSync } from "node:fs";

import fc from "fast-check";
import { strToU8 } from "fflate";

import { createHeavySample } from "../../dev/sample/heavySample";
import { buildDiaryEntry, buildIdol, CATEGORY_IDS } from "../../dev/sample/recordBuilders";
import {
  createSmallSample,
  exportBytes,
  restoreBytes,
  rezip,
  stageBytes,
} from "../../test/backupHelpers";
import {
  createTestServices,
  expectNoOrphanedPhotos,
  importDraftPhoto,
  listScheduledDates,
  readUserData,
  restartServices,
} from "../../test/testServices";
import { saveCategory, setCategoryArchived } from "../actions/categoryActions";
import { saveDiaryEntry } from "../actions/diaryActions";
import { saveIdol } from "../actions/idolActions";
import { runLaunchMaintenance } from "../actions/runLaunchMaintenance";
import { listCategories } from "../repositories/categoryRepository";
import { commitRestore, endRestore } from "./restoreBackup";

async function restoreOnNewDevice(bytes: Uint8Array) {
  const services = await createTestServices();
  await restoreBytes(services, bytes);
  return services;
}

it("restores equal records and photo bytes for any data", async () => {
  const texts = fc.string({ unit: "binary", maxLength: 60 });
  const photoContents = fc
    .uint8Array({ minLength: 1, maxLength: 300 })
    .map((bytes) => Buffer.from(bytes).toString("latin1"));

  await fc.assert(
    fc.asyncProperty(
      fc.integer(),
      texts,
      fc.array(photoContents, { maxLength: 5 }),
      async (seed, text, contents) => {
        const source = await createTestServices(
          createHeavySample({
            today: "2026-03-10",
            seed,
            scale: 0.05,
            photoPaths: [],
            sharesPhotos: false,
          }),
        );
        const photoPaths = [];
        for (const content of contents)
          photoPaths.push(await importDraftPhoto(source, "diaryEntry", null, content));
        await saveDiaryEntry(source, null, buildDiaryEntry({ text, photoPaths }));

        expect(await readUserData(await restoreOnNewDevice(await exportBytes(source)))).toEqual(
          await readUserData(source),
        );
      },
    ),
    { numRuns: 12 },
  );
});

it("restores a photo that contains ZIP signatures byte for byte", async () => {
  const content = "jpegPK\x07\x08....PK\x03\x04....PK\x01\x02....PK\x05\x06".padEnd(200, "\0");
  const source = await createTestServices();
  await saveIdol(
    source,
    null,
    buildIdol({ photoPath: await importDraftPhoto(source, "idol", null, content) }),
  );

  expect(
    (await readUserData(await restoreOnNewDevice(await exportBytes(source)))).idols[0].photoPath,
  ).toBe(content);
});

it("keeps a renamed, archived default category and adds no new one", async () => {
  const source = await createTestServices();
  await saveCategory(source, CATEGORY_IDS.travel, { name: "Tour trips", icon: "train" });
  await setCategoryArchived(source, CATEGORY_IDS.travel, true);

  const { database } = await restartServices(await restoreOnNewDevice(await exportBytes(source)));

  expect((await listCategories(database)).map(({ name, archived }) => [name, archived])).toEqual([
    ["Tickets", false],
    ["Merch", false],
    ["Tour trips", true],
    ["Media", false],
    ["Other", false],
  ]);
});

it("schedules the restored reminders", async () => {
  const services = await restoreOnNewDevice(
    await exportBytes(await createTestServices(createSmallSample())),
  );
  expect(listScheduledDates(services)).toEqual([
    "2026-03-12",
    "2026-03-19",
    "2026-03-20",
    "2026-05-20",
  ]);
});

it("does not overwrite a current photo of the same name while staging", async () => {
  const services = await createTestServices(createSmallSample());
  const backup = await exportBytes(services);
  services.photoDirectory.files.set("a-idol.jpg", Uint8Array.of(7));

  await stageBytes(services, backup);

  expect(services.photoDirectory.files.get("a-idol.jpg")).toEqual(Uint8Array.of(7));
});

it("keeps the staged photos through a cleanup that runs before the confirmation", async () => {
  const source = await createTestServices(createSmallSample());
  const services = await createTestServices();
  const staged = await stageBytes(services, await exportBytes(source));

  await runLaunchMaintenance(services);
  await commitRestore(services, staged);

  expect(await readUserData(services)).toEqual(await readUserData(source));
});

it("refuses to commit a restore whose staged photos were deleted", async () => {
  const services = await createTestServices();
  const staged = await stageBytes(
    services,
    await exportBytes(await createTestServices(createSmallSample())),
  );
  await endRestore(services);

  await expect(commitRestore(services, staged)).rejects.toThrow("no longer staged");
});

it("keeps the old data when it is cancelled while writing rows", async () => {
  const services = await createTestServices(createSmallSample("old"));
  const oldData = await readUserData(services);
  const staged = await stageBytes(
    services,
    await exportBytes(await createTestServices(createSmallSample("new"))),
  );
  const controller = new AbortController();

  await expect(
    commitRestore(services, staged, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toMatchObject({ code: "cancelled" });

  expect(await readUserData(services)).toEqual(oldData);
  await expectNoOrphanedPhotos(services);
});

describe("a backup that was zipped again", () => {
  const renameEntries = (getName) => (entries) =>
    Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));

  it.each([
    ["deflated entries", (entries) => entries],
    ["an enclosing directory", renameEntries((name) => `ダウンロード/tomoshi backup (1)/${name}`)],
    ["backslashes", renameEntries((name) => `backup/${name}`.replaceAll("/", "\\"))],
    ["another order", (entries) => Object.fromEntries(Object.entries(entries).reverse())],
    [
      "macOS metadata",
      (entries) => ({
        "__MACOSX/._manifest.json": strToU8("x"),
        "photos/.DS_Store": strToU8("x"),
        "photos/": new Uint8Array(),
        ...entries,
      }),
    ],
    [
      "an entry that points outside",
      (entries) => ({ "../../outside.jpg": strToU8("x"), ...entries }),
    ],
    [
      "byte order marks",
      (entries) => {
        for (const name of ["manifest.json", "data.json"])
          entries[name] = Uint8Array.of(0xef, 0xbb, 0xbf, ...entries[name]);
      },
    ],
  ])("restores the same with %s", async (_title, editEntries) => {
    const source = await createTestServices(createSmallSample());
    const target = await restoreOnNewDevice(rezip(await exportBytes(source), editEntries));
    expect(await readUserData(target)).toEqual(await readUserData(source));
    await expectNoOrphanedPhotos(target);
  });
});

it.each(["format-1.zip", "format-1-zip64.zip"])("restores the fixture %s", async (fileName) => {
  const services = await restoreOnNewDevice(
    Uint8Array.from(readFileSync(`test/fixtures/${fileName}`)),
  );
  expect(await readUserData(services)).toMatchObject({
    settings: { currencySymbol: "$", currencyDecimals: 2, monthlyBudget: 50_000 },
    idols: [{ name: "あおい a", isMain: true, photoPath: "bytes of a-idol.jpg" }],
    anniversaries: [{ month: 3, day: 12, reminders: ["sameDay"] }],
    merch: [
      { price: 3000, quantity: 3, expectedDate: "2026-05-20", photoPath: "bytes of a-merch.jpg" },
    ],
    diaryEntries: [
      { ticketStatus: "won", paymentDeadline: "2026-03-20", photoPaths: ["bytes of a-entry.jpg"] },
    ],
    expenses: [{ amount: 1000, merchItemId: expect.any(String), diaryEntryId: expect.any(String) }],
  });
});
