import CRC32 from "crc-32";
import { DecodeUTF8, Inflate } from "fflate";

import { AppError } from "../../domain/errors";
import type { RandomAccessReader } from "../../platform/fileDirectory";
import type { Task } from "../task";
import type { ZipEntry } from "./centralDirectory";
import { assertIntact, LOCAL_HEADER_SIGNATURE, readRange, readZipRecord } from "./zipRecord";

const STORED = 0;
const DEFLATED = 8;
const LOCAL_HEADER_SIZE = 30;

/** DEFLATE expands by at most about 1,000 times, which bounds the output of one chunk. */
const INFLATE_CHUNK_SIZE = 16 * 1024;
const TEXT_CHUNK_SIZE = 64 * 1024;

async function inflateEntry(
  file: RandomAccessReader,
  entry: ZipEntry,
  dataOffset: number,
  task: Task,
): Promise<Uint8Array> {
  const output = new Uint8Array(entry.size);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError when the data exceeds the declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let start = 0; start < entry.compressedSize; start += INFLATE_CHUNK_SIZE) {
    const length = Math.min(INFLATE_CHUNK_SIZE, entry.compressedSize - start);
    const chunk = await readRange(file, dataOffset + start, length);
    try {
      inflater.push(chunk, start + length === entry.compressedSize);
    } catch (error) {
      assertIntact(false, `entry ${entry.name} does not inflate: ${error}`);
    }
    await task.checkpoint();
  }
  return output.subarray(0, outputLength);
}

/** The caller checks `entry.size` against a limit beforehand, and verifies the returned bytes. */
export async function readEntryBytes(
  file: RandomAccessReader,
  entry: ZipEntry,
  task: Task,
): Promise<Uint8Array> {
  const { name, isEncrypted, compressionMethod, localHeaderOffset } = entry;
  if (isEncrypted || ![STORED, DEFLATED].includes(compressionMethod)) {
    throw new AppError(
      "unsupportedZip",
      `entry ${name} has compressionMethod ${compressionMethod} and isEncrypted ${isEncrypted}`,
    );
  }
  const header = await readZipRecord(file, localHeaderOffset, LOCAL_HEADER_SIZE);
  assertIntact(header.getUint32(0) === LOCAL_HEADER_SIGNATURE, `entry ${name} has no local header`);
  const dataOffset =
    localHeaderOffset + LOCAL_HEADER_SIZE + header.getUint16(26) + header.getUint16(28);
  return compressionMethod === STORED
    ? readRange(file, dataOffset, entry.size)
    : inflateEntry(file, entry, dataOffset, task);
}

/** Returns the entry as UTF-8 text without a byte order mark, verified by its CRC-32. */
export async function readEntryText(
  file: RandomAccessReader,
  entry: ZipEntry,
  task: Task,
): Promise<string> {
  const bytes = await readEntryBytes(file, entry, task);
  const textChunks: string[] = [];
  const decoder = new DecodeUTF8((text) => textChunks.push(text));
  let crc32 = 0;
  for (let start = 0; start < bytes.length; start += TEXT_CHUNK_SIZE) {
    const chunk = bytes.subarray(start, start + TEXT_CHUNK_SIZE);
    crc32 = CRC32.buf(chunk, crc32);
    decoder.push(chunk);
    await task.checkpoint();
  }
  assertIntact(
    crc32 >>> 0 === entry.crc32,
    `entry ${entry.name} has CRC-32 ${crc32 >>> 0}, expected ${entry.crc32}`,
  );
  return textChunks.join("").replace(/^\uFEFF/, "");
}
