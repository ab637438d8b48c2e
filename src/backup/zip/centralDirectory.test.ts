import CRC32 from "crc-32";

import { createTask } from "../task";
import { readCentralDirectory } from "./centralDirectory";
import { readEntryBytes } from "./readEntry";
import { createZipWriter } from "./zipWriter";

it("reads back more entries than a ZIP without ZIP64 can hold", async () => {
  const chunks = [];
  const zip = createZipWriter({
    write: async (bytes) => void chunks.push(bytes),
    close: async () => {},
  });
  const content = Uint8Array.of(42);
  for (let index = 0; index < 66_000; index++)
    await zip.addFile(String(index), content, CRC32.buf(content));
  await zip.finish();
  const archive = Buffer.concat(chunks);
  const file = {
    size: archive.length,
    read: async (offset, length) => archive.subarray(offset, offset + length),
  };

  const entries = await readCentralDirectory(file, createTask({}));

  expect([entries.length, entries.at(-1).name]).toEqual([66_000, "65999"]);
  expect([...(await readEntryBytes(file, entries.at(-1), createTask({})))]).toEqual([42]);
});
