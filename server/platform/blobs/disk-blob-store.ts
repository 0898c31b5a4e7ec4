import { mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { diskFullError, freeBytes } from '../disk-space';
import { syncToDisk } from '../durable-files';
import type { BlobStore } from './blob-store';
import { piecesOf } from './pieces';

/** The database's commits wait behind whatever the disk is syncing, so it gets one piece at a time. */
async function writeDurably(file: string, bytes: Uint8Array): Promise<void> {
  const handle = await open(file, 'w', 0o600);
  try {
    for (const piece of piecesOf(bytes)) {
      await handle.writeFile(piece);
      await handle.datasync();
    }
  } finally {
    await handle.close();
  }
}

export function createDiskBlobStore(folder: string, reserveBytes: number): BlobStore {
  const fileOf = (id: string) => join(folder, id.slice(0, 2), id);
  const partialOf = (id: string) => `${fileOf(id)}.part`;

  return {
    async write(id, bytes) {
      const [file, partial] = [fileOf(id), partialOf(id)];
      const createdFolder = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      if (createdFolder) await Promise.all([folder, dirname(folder)].map(syncToDisk));
      if (freeBytes(await statfs(folder)) - bytes.length < reserveBytes) throw diskFullError();
      try {
        await writeDurably(partial, bytes);
        await rename(partial, file);
      } finally {
        await rm(partial, { force: true });
      }
      await syncToDisk(dirname(file));
    },
    read: async (id, range) => (await open(fileOf(id))).createReadStream(range),
    async remove(id) {
      // A crash in mid-write leaves the partial file.
      for (const file of [fileOf(id), partialOf(id)]) await rm(file, { force: true });
    },
  };
}
