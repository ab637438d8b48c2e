import { strFromU8 } from "fflate";

import { AppError } from "../../domain/errors";
import type { RandomAccessReader } from "../../platform/fileDirectory";
import { checkLimit } from "../limits";
import type { Task } from "../task";
import {
  assertIntact,
  createZipRecord,
  LOCAL_HEADER_SIGNATURE,
  readZipRecord,
  type ZipRecord,
} from "./zipRecord";

export type ZipEntry = {
  /** With forward slashes. It selects an entry and is never used as a path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  size: number;
  compressedSize: number;
  localHeaderOffset: number;
};

type DirectoryLocation = { entryCount: number; size: number; offset: number };

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_SIZE = 20;
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_SIZE = 46;

async function findEndRecordOffset(file: RandomAccessReader): Promise<number> {
  const tailOffset = Math.max(0, file.size - END_RECORD_SIZE - MAX_COMMENT_SIZE);
  const tail = await readZipRecord(file, tailOffset, file.size - tailOffset);
  for (let offset = tail.bytes.length - END_RECORD_SIZE; offset >= 0; offset--) {
    if (tail.getUint32(offset) !== END_RECORD_SIGNATURE) continue;
    // The signature can also occur inside a photo; the real record's comment fits in the file.
    const commentEnd = offset + END_RECORD_SIZE + tail.getUint16(offset + 20);
    if (commentEnd <= tail.bytes.length) return tailOffset + offset;
  }
  const startsAsZip =
    file.size >= 4 && (await readZipRecord(file, 0, 4)).getUint32(0) === LOCAL_HEADER_SIGNATURE;
  throw new AppError(
    startsAsZip ? "truncatedBackup" : "notZip",
    `file of ${file.size} bytes has no end of central directory record`,
  );
}

async function locateDirectory(file: RandomAccessReader): Promise<DirectoryLocation> {
  const endOffset = await findEndRecordOffset(file);
  if (endOffset >= ZIP64_LOCATOR_SIZE) {
    const locator = await readZipRecord(file, endOffset - ZIP64_LOCATOR_SIZE, ZIP64_LOCATOR_SIZE);
    if (locator.getUint32(0) === ZIP64_LOCATOR_SIGNATURE) {
      const end = await readZipRecord(file, locator.getUint64(8), ZIP64_END_RECORD_SIZE);
      return { entryCount: end.getUint64(32), size: end.getUint64(40), offset: end.getUint64(48) };
    }
  }
  const end = await readZipRecord(file, endOffset, END_RECORD_SIZE);
  return { entryCount: end.getUint16(10), size: end.getUint32(12), offset: end.getUint32(16) };
}

/** The ZIP64 extra field holds, in this order, only the values that overflow their 32-bit field. */
function applyZip64Values(entry: ZipEntry, extraFields: ZipRecord): void {
  const fields = (["size", "compressedSize", "localHeaderOffset"] as const).filter(
    (field) => entry[field] === ZIP64_PLACEHOLDER,
  );
  if (fields.length === 0) return;
  let offset = 0;
  while (extraFields.getUint16(offset) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + extraFields.getUint16(offset + 2);
  }
  for (const [index, field] of fields.entries()) {
    entry[field] = extraFields.getUint64(offset + 4 + index * 8);
  }
}

/** Lists an archive's entries without scanning their data, which may contain ZIP signatures. */
export async function readCentralDirectory(
  file: RandomAccessReader,
  task: Task,
): Promise<ZipEntry[]> {
  const location = await locateDirectory(file);
  checkLimit("entryCount", location.entryCount);
  checkLimit("centralDirectorySize", location.size);
  const directory = await readZipRecord(file, location.offset, location.size);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < location.entryCount) {
    assertIntact(
      directory.getUint32(offset) === ENTRY_SIGNATURE,
      `no entry header at directory offset ${offset}`,
    );
    const nameOffset = offset + ENTRY_HEADER_SIZE;
    const extraOffset = nameOffset + directory.getUint16(offset + 28);
    const commentOffset = extraOffset + directory.getUint16(offset + 30);
    const entry: ZipEntry = {
      // The names that matter are ASCII, and Latin-1 keeps any enclosing directory's bytes distinct.
      name: strFromU8(directory.bytes.subarray(nameOffset, extraOffset), true).replaceAll(
        "\\",
        "/",
      ),
      isEncrypted: (directory.getUint16(offset + 8) & 1) === 1,
      compressionMethod: directory.getUint16(offset + 10),
      crc32: directory.getUint32(offset + 16),
      compressedSize: directory.getUint32(offset + 20),
      size: directory.getUint32(offset + 24),
      localHeaderOffset: directory.getUint32(offset + 42),
    };
    applyZip64Values(entry, createZipRecord(directory.bytes.subarray(extraOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + directory.getUint16(offset + 32);
    await task.checkpoint();
  }
  return entries;
}
