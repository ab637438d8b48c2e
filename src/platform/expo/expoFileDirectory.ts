import { type Directory, File, FileMode } from "expo-file-system";

import type { FileDirectory } from "../fileDirectory";

/** Reads and writes are awaited although SDK 57 runs them synchronously; later SDKs do not. */
export function createExpoFileDirectory(directory: Directory): FileDirectory {
  /** iOS cannot open a missing file for writing, and the system may have purged the cache. */
  function createEmptyFile(name: string): File {
    const file = new File(directory, name);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  return {
    getUri: (name) => new File(directory, name).uri,
    async listFileNames() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async readFile(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(name, bytes) {
      await createEmptyFile(name).write(bytes);
    },
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    async openReader(name) {
      const file = new File(directory, name);
      const handle = file.open(FileMode.ReadOnly);
      return {
        size: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return await handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },
    async openWriter(name) {
      const handle = createEmptyFile(name).open(FileMode.WriteOnly);
      return {
        write: async (bytes) => await handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
  };
}

/** Reads and deletes a file that a native module wrote to the cache. */
export async function takeCacheFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
