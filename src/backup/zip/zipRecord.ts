import { AppError } from "../../domain/errors";
import type { RandomAccessReader } from "../../platform/fileDirectory";

export const LOCAL_HEADER_SIGNATURE = 0x04034b50;

/** Little-endian access to a ZIP structure. Field offsets follow PKWARE's APPNOTE.TXT, section 4.3. */
export type ZipRecord = {
  bytes: Uint8Array;
  getUint16(offset: number): number;
  getUint32(offset: number): number;
  getUint64(offset: number): number;
};

export function assertIntact(isIntact: boolean, message: string): void {
  if (!isIntact) throw new AppError("corruptBackup", message);
}

export function createZipRecord(bytes: Uint8Array): ZipRecord {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  function checkBounds(offset: number, length: number): number {
    if (offset + length > bytes.length)
      assertIntact(false, `offset ${offset} exceeds record size ${bytes.length}`);
    return offset;
  }
  const getUint32 = (offset: number): number => view.getUint32(checkBounds(offset, 4), true);
  return {
    bytes,
    getUint16: (offset) => view.getUint16(checkBounds(offset, 2), true),
    getUint32,
    getUint64: (offset) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32,
  };
}

export async function readRange(
  file: RandomAccessReader,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  assertIntact(
    offset + length <= file.size,
    `range ${offset}+${length} exceeds file size ${file.size}`,
  );
  return file.read(offset, length);
}

export async function readZipRecord(
  file: RandomAccessReader,
  offset: number,
  length: number,
): Promise<ZipRecord> {
  return createZipRecord(await readRange(file, offset, length));
}
