/** expo-file-system 57 in memory, with the stricter of iOS's and Android's behaviour. */
export const storedFiles = new Map<string, Uint8Array>();
export const storedDirectories = new Set<string>();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join("/");
const getParentUri = (uri: string) => uri.slice(0, uri.lastIndexOf("/"));

function requireContent(uri: string) {
  if (!storedFiles.has(uri)) throw new Error(`file ${uri} does not exist`);
  return storedFiles.get(uri);
}

class FakeDirectory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return storedDirectories.has(this.uri);
  }
  create({ idempotent }) {
    if (this.exists && !idempotent) throw new Error(`directory ${this.uri} exists`);
    storedDirectories.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error(`directory ${this.uri} does not exist`);
    return [...storedFiles.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new FakeFile(uri));
  }
}

class FakeFile {
  constructor(...parts) {
    this.uri = joinUri(parts);
    this.name = this.uri.split("/").at(-1);
    if (!this.uri.startsWith("file:///")) throw new Error(`uri ${this.uri} is not a file URI`);
  }
  get exists() {
    return storedFiles.has(this.uri);
  }
  get size() {
    return storedFiles.get(this.uri)?.length ?? 0;
  }
  create({ intermediates, overwrite }) {
    if (intermediates) storedDirectories.add(getParentUri(this.uri));
    if (!storedDirectories.has(getParentUri(this.uri)))
      throw new Error(`parent of ${this.uri} does not exist`);
    if (this.exists && !overwrite) throw new Error(`file ${this.uri} exists`);
    storedFiles.set(this.uri, new Uint8Array());
  }
  async bytes() {
    return requireContent(this.uri);
  }
  write(bytes) {
    requireContent(this.uri);
    storedFiles.set(this.uri, bytes);
  }
  delete() {
    requireContent(this.uri);
    storedFiles.delete(this.uri);
  }
  async move(destination, { overwrite }) {
    destination.create({ overwrite });
    destination.write(requireContent(this.uri));
    this.delete();
  }
  open(mode) {
    requireContent(this.uri);
    const handle = {
      offset: 0,
      readBytes: (length) =>
        requireContent(this.uri).slice(handle.offset, (handle.offset += length)),
      writeBytes: (bytes) => {
        if (mode === "r") throw new Error(`file ${this.uri} is open with mode ${mode}`);
        this.write(Uint8Array.of(...requireContent(this.uri), ...bytes));
      },
      close() {},
    };
    return handle;
  }
}

export const fakeFileSystemModule = {
  File: FakeFile,
  Directory: FakeDirectory,
  FileMode: { ReadOnly: "r", WriteOnly: "w" },
  Paths: { document: "file:///documents", cache: "file:///cache" },
};
