export interface StoredFile {
  path: string;
  size: number;
  writtenAt: number;
}

/** Files by path, such as `person/cache/chat/photo.jpg`. A write is whole or not at all. */
export interface FileStore {
  /** An address that players, images and uploads can read, or `undefined` if there is no such file. */
  uriOf(path: string): Promise<string | undefined>;
  readText(path: string): Promise<string | undefined>;
  write(path: string, content: string | Uint8Array<ArrayBuffer>, mimeType?: string): Promise<void>;
  copyIn(path: string, sourceUri: string): Promise<void>;
  /** Everything below a folder. */
  list(folder: string): Promise<StoredFile[]>;
  /** A file, or with a closing slash, a folder. */
  remove(path: string): Promise<void>;
}
