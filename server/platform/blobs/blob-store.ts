import type { Readable } from 'node:stream';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Bytes by UUID. A blob never changes once written. */
export interface BlobStore {
  /** Resolves only when the bytes would survive a power cut. */
  write(id: string, bytes: Uint8Array): Promise<void>;
  /** Rejects with the code `ENOENT` when there is no such blob. */
  read(id: string, range?: ByteRange): Promise<Readable>;
  /** Removing a missing blob is not an error. */
  remove(id: string): Promise<void>;
}
