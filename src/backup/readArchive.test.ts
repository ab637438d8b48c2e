import { strToU8, zipSync } from "fflate";

import {
  createSmallSample,
  editJsonEntry,
  exportBytes,
  rezip,
  stageBytes,
} from "../../test/backupHelpers";
import { createTestServices, expectNoOrphanedPhotos, readUserData } from "../../test/testServices";

const editData = (editValue) => (bytes) => editJsonEntry(bytes, "data.json", editValue);
const editManifest = (editValue) => (bytes) => editJsonEntry(bytes, "manifest.json", editValue);
const replaceEntry = (name: string, text: string) => (bytes) =>
  rezip(bytes, (entries) => ({ ...entries, [name]: strToU8(text) }));

/** Overwrites a 32-bit field of data.json's header in the central directory. */
const editDataHeader = (fieldOffset: number, value: number) => (bytes) => {
  const archive = Buffer.from(rezip(bytes, () => undefined));
  archive.writeUInt32LE(value, archive.lastIndexOf("data.json") - 46 + fieldOffset);
  return Uint8Array.from(archive);
};

it.each([
  ["an empty file", () => new Uint8Array(), "notZip"],
  ["a text file", () => strToU8("These are my notes, and not an archive."), "notZip"],
  ["a ZIP without a manifest", () => zipSync({ "notes.txt": strToU8("x") }), "foreignZip"],
  [
    "another app's manifest",
    () => zipSync({ "manifest.json": strToU8('{"manifest_version":3}') }),
    "foreignZip",
  ],
  [
    "another app's ZIP with several manifests",
    () => zipSync({ "a/manifest.json": strToU8("{}"), "b/manifest.json": strToU8("{}") }),
    "multipleBackups",
  ],
  ["a newer format", editManifest((manifest) => (manifest.formatVersion = 2)), "newerBackup"],
  ["an encrypted entry", editDataHeader(8, 0x0008_0001), "unsupportedZip"],
  ["invalid JSON", replaceEntry("data.json", '{"idols":['), "invalidBackupJson"],
  [
    "a missing photo",
    (bytes) => rezip(bytes, (entries) => void delete entries["photos/a-merch.jpg"]),
    "corruptBackup",
  ],
  ["an altered photo", replaceEntry("photos/a-merch.jpg", "bytes of b-merch.jpg"), "corruptBackup"],
  ["a wrong digest", editData((data) => (data.photos[2].sha256 = "0".repeat(64))), "corruptBackup"],
  ["an entry that inflates past its declared size", editDataHeader(24, 10), "corruptBackup"],
  ["a declared size past the limit", editDataHeader(24, 2_000_000_000), "backupTooLarge"],
  [
    "a photo size past the limit",
    editData((data) => (data.photos[0].size = 2 ** 30)),
    "backupTooLarge",
  ],
  [
    "a count that differs from the manifest",
    editManifest((manifest) => (manifest.counts.expenses = 2)),
    "invalidBackupData",
  ],
  ["an amount of 0", editData((data) => (data.expenses[0].amount = 0)), "invalidBackupData"],
  [
    "a reference to no idol",
    editData((data) => (data.merch[0].idolId = data.merch[0].id)),
    "invalidBackupData",
  ],
  ["no main idol", editData((data) => (data.idols[0].isMain = false)), "invalidBackupData"],
  [
    "a repeated id",
    editData((data) => (data.categories[2].id = data.categories[1].id)),
    "invalidBackupData",
  ],
  [
    "a repeated category name",
    editData((data) => (data.categories[1].name = "TICKETS")),
    "invalidBackupData",
  ],
  [
    "a photo path with a directory",
    editData((data) => (data.photos[0].path = "../a.jpg")),
    "invalidBackupData",
  ],
])("refuses %s and leaves the data untouched", async (_title, damage, code) => {
  const services = await createTestServices(createSmallSample());
  const dataBefore = await readUserData(services);

  await expect(stageBytes(services, damage(await exportBytes(services)))).rejects.toMatchObject({
    code,
  });

  expect(await readUserData(services)).toEqual(dataBefore);
  await expectNoOrphanedPhotos(services);
  expect(services.temporaryDirectory.files.size).toBe(0);
});
