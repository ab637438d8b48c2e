import type { FileDirectory } from "../../src/platform/fileDirectory";
import type { createFaultInjector } from "./faultInjector";

export function createMemoryDirectory(
  directoryName: string,
  faults: ReturnType<typeof createFaultInjector>,
) {
  const files = new Map<string, Uint8Array>();

  function checkName(name: string) {
    if (/[/\\]|^\.\.?$/.test(name)) throw new Error(`name "${name}" is not a plain file name`);
    return name;
  }

  const directory = {
    files,
    getUri: (name) => `file:///${directoryName}/${checkName(name)}`,
    listFileNames: async () => [...files.keys()],
    readFile: async (name) => files.get(checkName(name))?.slice() ?? null,
    async writeFile(name, bytes) {
      files.set(checkName(name), Uint8Array.from(bytes));
    },
    async deleteFile(name) {
      files.delete(checkName(name));
    },
    async openReader(name) {
      const bytes = files.get(checkName(name));
      if (bytes === undefined) throw new Error(`file "${name}" does not exist`);
      const reader = {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => {},
      };
      return faults.wrap(reader, ["read"]);
    },
    async openWriter(name) {
      const chunks = [];
      files.set(checkName(name), new Uint8Array());
      const writer = {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => void files.set(name, Uint8Array.from(Buffer.concat(chunks))),
      };
      return faults.wrap(writer, ["write"]);
    },
  } satisfies FileDirectory & { files: typeof files };

  return faults.wrap(directory, [
    "listFileNames",
    "readFile",
    "writeFile",
    "deleteFile",
    "openReader",
    "openWriter",
  ]);
}
