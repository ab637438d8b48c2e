import { AppError } from "../domain/errors";
import type { Photo } from "../domain/photo/photo";
import type { RandomAccessReader } from "../platform/fileDirectory";
import {
  type BackupData,
  COLLECTION_NAMES,
  DATA_ENTRY_NAME,
  FORMAT_VERSION,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  type Manifest,
  manifestSchema,
  manifestVersionSchema,
} from "./format";
import { checkLimit } from "./limits";
import type { Task } from "./task";
import { assertValid, parseValue, validateData } from "./validateData";
import { readCentralDirectory, type ZipEntry } from "./zip/centralDirectory";
import { readEntryText } from "./zip/readEntry";
import { assertIntact } from "./zip/zipRecord";

/** A backup whose JSON files are validated. Its photos are verified as they are read. */
export type Archive = {
  manifest: Manifest;
  data: BackupData;
  getPhotoEntry(photo: Photo): ZipEntry;
};

/** Returns the directory that encloses the backup, which is "" unless it was zipped again. */
function findRootDirectory(entries: ZipEntry[]): string {
  const [manifest, ...otherManifests] = entries.filter(
    ({ name }) => name.split("/").at(-1) === MANIFEST_ENTRY_NAME && !name.includes("__MACOSX/"),
  );
  if (manifest === undefined) {
    throw new AppError("foreignZip", `none of ${entries.length} entries is ${MANIFEST_ENTRY_NAME}`);
  }
  if (otherManifests.length > 0) {
    throw new AppError(
      "multipleBackups",
      `${otherManifests.length + 1} entries are ${MANIFEST_ENTRY_NAME}`,
    );
  }
  return manifest.name.slice(0, -MANIFEST_ENTRY_NAME.length);
}

function parseManifest(value: unknown): Manifest {
  const version = manifestVersionSchema.safeParse(value).data?.formatVersion;
  if (version === undefined) {
    throw new AppError(
      "foreignZip",
      `${MANIFEST_ENTRY_NAME} lacks formatVersion or appSchemaVersion`,
    );
  }
  if (version > FORMAT_VERSION) {
    throw new AppError(
      "newerBackup",
      `formatVersion ${version} exceeds supported version ${FORMAT_VERSION}`,
    );
  }
  return parseValue(manifestSchema, value, MANIFEST_ENTRY_NAME);
}

export async function readArchive(file: RandomAccessReader, task: Task): Promise<Archive> {
  const entries = await readCentralDirectory(file, task);
  const rootDirectory = findRootDirectory(entries);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  function getEntry(name: string): ZipEntry {
    const entry = entriesByName.get(rootDirectory + name);
    if (entry === undefined) throw new AppError("corruptBackup", `entry ${name} is missing`);
    return entry;
  }

  async function readJson(name: string, limitName: "manifestSize" | "dataSize"): Promise<unknown> {
    const entry = getEntry(name);
    checkLimit(limitName, entry.size);
    const text = await readEntryText(file, entry, task);
    await task.checkpoint();
    try {
      return JSON.parse(text);
    } catch (error) {
      throw new AppError("invalidBackupJson", `entry ${name} is not JSON: ${error}`);
    }
  }

  function getPhotoEntry(photo: Photo): ZipEntry {
    const entry = getEntry(getPhotoEntryName(photo));
    assertIntact(
      entry.size === photo.size && entry.crc32 === photo.crc32,
      `entry ${entry.name} has size ${entry.size} and CRC-32 ${entry.crc32}, expected ${photo.size} and ${photo.crc32}`,
    );
    return entry;
  }

  const manifest = parseManifest(await readJson(MANIFEST_ENTRY_NAME, "manifestSize"));
  const data = await validateData(await readJson(DATA_ENTRY_NAME, "dataSize"), task);
  for (const name of COLLECTION_NAMES) {
    assertValid(
      data[name].length === manifest.counts[name],
      `${name} has ${data[name].length} records, expected ${manifest.counts[name]}`,
    );
  }
  return { manifest, data, getPhotoEntry };
}
