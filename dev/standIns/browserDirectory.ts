import { del, entries, set, type UseStore } from "idb-keyval";

import type { FileDirectory } from "../../src/platform/fileDirectory";

/** Keeps files as blobs and, with a `store`, across reloads. */
export async function openBrowserDirectory(store: UseStore | null): Promise<FileDirectory> {
  const files = new Map(store ? await entries<string, Blob>(store) : []);
  const objectUrls = new WeakMap<Blob, string>();
  const emptyFile = new Blob();
  const readBlob = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());

  async function storeFile(name: string, chunks: Uint8Array[]): Promise<void> {
    const blob = new Blob(chunks as BlobPart[]);
    files.set(name, blob);
    if (store) await set(name, blob, store);
  }

  return {
    getUri(name) {
      const blob = files.get(name) ?? emptyFile;
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
    listFileNames: async () => [...files.keys()],
    async readFile(name) {
      const blob = files.get(name);
      return blob ? readBlob(blob) : null;
    },
    writeFile: (name, bytes) => storeFile(name, [bytes]),
    async deleteFile(name) {
      files.delete(name);
      if (store) await del(name, store);
    },
    async openReader(name) {
      const blob = files.get(name) ?? emptyFile;
      return {
        size: blob.size,
        read: (offset, length) => readBlob(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    async openWriter(name) {
      const chunks: Uint8Array[] = [];
      return {
        async write(bytes) {
          chunks.push(bytes);
        },
        close: () => storeFile(name, chunks),
      };
    },
  };
}
