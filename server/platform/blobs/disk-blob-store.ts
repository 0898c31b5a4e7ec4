import { mkdir, open, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { diskFullError, freeBytes } from '../disk-space';
import { syncToDisk } from '../durable-files';
import type { BlobStore } from './blob-store';

export function createDiskBlobStore(folder: string, reserveBytes: number): BlobStore {
  const fileOf = (id: string) => join(folder, id.slice(0, 2), id);

  return {
    async write(id, bytes) {
      const file = fileOf(id);
      const partial = `${file}.part`;
      const createdFolder = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      if (createdFolder) await Promise.all([folder, dirname(folder)].map(syncToDisk));
      if (freeBytes(await statfs(folder)) - bytes.length < reserveBytes) throw diskFullError();
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
        await rename(partial, file);
      } finally {
        await rm(partial, { force: true });
      }
      await syncToDisk(dirname(file));
    },
    read: async (id, range) => (await open(fileOf(id))).createReadStream(range),
    remove: (id) => rm(fileOf(id), { force: true }),
  };
}
