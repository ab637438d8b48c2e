import CRC32 from "crc-32";
import { strToU8, Zip, type ZipInputFile } from "fflate";

import type { SequentialWriter } from "../../platform/fileDirectory";

export type ZipWriter = {
  /** `crc32` is the known checksum of `bytes`; computing it in JavaScript would dominate export. */
  addFile(name: string, bytes: Uint8Array, crc32: number): Promise<void>;
  /** Returns the entry's size in bytes. */
  addText(name: string, chunks: AsyncIterable<string> | Iterable<string>): Promise<number>;
  /** Writes the central directory. */
  finish(): Promise<void>;
};

const STORED = 0;

/** Streams STORED entries to `output`, holding no more than one file or text chunk in memory. */
export function createZipWriter(output: SequentialWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await output.write(chunk);
  }

  function startEntry(filename: string): ZipInputFile {
    const entry: ZipInputFile = { filename, compression: STORED, size: 0, crc: 0 };
    zip.add(entry);
    return entry;
  }

  /** fflate reads the entry's `size` and `crc` when it receives the final chunk. */
  function appendBytes(
    entry: ZipInputFile,
    bytes: Uint8Array,
    crc: number,
    isFinal: boolean,
  ): Promise<void> {
    entry.size += bytes.length;
    entry.crc = crc;
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isFinal);
    return flushChunks();
  }

  return {
    addFile: (name, bytes, crc32) => appendBytes(startEntry(name), bytes, crc32, true),
    async addText(name, chunks) {
      const entry = startEntry(name);
      for await (const chunk of chunks) {
        const bytes = strToU8(chunk);
        await appendBytes(entry, bytes, CRC32.buf(bytes, entry.crc), false);
      }
      await appendBytes(entry, new Uint8Array(), entry.crc, true);
      return entry.size;
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
