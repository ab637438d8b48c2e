export interface RandomAccessReader {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface SequentialWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A flat directory in app storage. A `name` never contains a path separator. */
export interface FileDirectory {
  /** Returns a URI for displaying or sharing the file. It is not stable across launches. */
  getUri(name: string): string;
  listFileNames(): Promise<string[]>;
  /** Returns null when the file does not exist. */
  readFile(name: string): Promise<Uint8Array | null>;
  /** Creates or replaces the file. */
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  openReader(name: string): Promise<RandomAccessReader>;
  /** Creates or truncates the file. */
  openWriter(name: string): Promise<SequentialWriter>;
}
