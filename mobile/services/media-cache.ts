import { mediaRoutes } from '@contract/core/media';
import type { Api } from '@/api/create-api';
import type { LocalFile } from '@/api/local-file';
import type { PersonStorage } from './storage/person-storage';

export interface MediaRef {
  key: string;
  /** The module that shows it, or `core`. Its files leave the device with it. */
  owner: string;
  size?: 'full' | 'thumbnail';
  /** Such as `m4a`: the players and viewers of iOS go by it. */
  extension?: string;
}

interface OpenOptions {
  /** Keeps the file until `remove`, however full the cache gets. */
  keep?: boolean;
  onProgress?(fraction: number): void;
}

const cacheBytes = 300 * 1024 * 1024;
const downloadsBetweenTrims = 50;

/** The one way to a file on the server: fetched once with the session's token, then read from the device. */
export function createMediaCache(api: Api, storage: PersonStorage) {
  const { files, folderOf } = storage;
  const downloads = new Map<string, Promise<void>>();
  let downloadCount = 0;

  function pathsOf({ key, owner, size = 'full', extension }: MediaRef) {
    const name = `media/${key}-${size}${extension ? `.${extension.replace(/\W/g, '')}` : ''}`;
    return { kept: folderOf('data', owner) + name, cached: folderOf('cache', owner) + name };
  }

  async function trim(): Promise<void> {
    const newestFirst = (await files.list(folderOf('cache'))).sort((a, b) => b.writtenAt - a.writtenAt);
    let total = 0;
    for (const { path, size } of newestFirst) if ((total += size) > cacheBytes) await files.remove(path);
  }

  async function download({ key, size }: MediaRef, path: string, onProgress: OpenOptions['onProgress']): Promise<void> {
    const { bytes, mimeType } = await api.download(
      mediaRoutes.read,
      { params: { key }, query: { size } },
      { onProgress },
    );
    if (downloadCount++ % downloadsBetweenTrims === 0) await trim();
    await files.write(path, bytes, mimeType);
  }

  async function move(from: string, to: string): Promise<void> {
    const uri = await files.uriOf(from);
    if (!uri) return;
    await files.copyIn(to, uri);
    await files.remove(from);
  }

  /** The file's address on this device, if it is here already. */
  async function find(ref: MediaRef): Promise<string | undefined> {
    const { kept, cached } = pathsOf(ref);
    return (await files.uriOf(cached)) ?? files.uriOf(kept);
  }

  return {
    find,

    /** The file's address on this device, after fetching it if need be. */
    async open(ref: MediaRef, { keep = false, onProgress }: OpenOptions = {}): Promise<string> {
      const { kept, cached } = pathsOf(ref);
      if (!(await find(ref))) {
        if (!downloads.has(cached))
          downloads.set(
            cached,
            download(ref, cached, onProgress).finally(() => downloads.delete(cached)),
          );
        await downloads.get(cached);
      }
      if (keep) await move(cached, kept);
      const uri = await find(ref);
      if (!uri) throw new Error('The file was removed while it was being opened');
      return uri;
    },

    /** Spares the sender the download of what they have just uploaded. */
    adopt: (ref: MediaRef, sourceUri: string) => files.copyIn(pathsOf(ref).cached, sourceUri),

    /** Lets a kept file be trimmed like any other. */
    release: (ref: MediaRef) => move(pathsOf(ref).kept, pathsOf(ref).cached),

    remove: async (ref: MediaRef) => void (await Promise.all(Object.values(pathsOf(ref)).map(files.remove))),

    /** Returns the key to attach to a record. */
    async upload(file: LocalFile, transfer?: Parameters<Api['upload']>[3]): Promise<string> {
      // As a parameter, because systems disagree on how to encode a multipart file name.
      return (await api.upload(mediaRoutes.upload, { query: { name: file.name } }, file, transfer)).mediaKey;
    },
  };
}

export type MediaCache = ReturnType<typeof createMediaCache>;
