import type { FileStore } from './file-store';

interface BlobEntry {
  /** Text stays a string, since a browser hands over a blob's content only in further, slow steps. */
  content: Blob | string;
  size: number;
  writtenAt: number;
}

interface BlobTable {
  get(path: string): Promise<BlobEntry | undefined>;
  set(path: string, entry: BlobEntry): Promise<void>;
  delete(paths: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

const blobOf = (content: BlobEntry['content']) => (typeof content === 'string' ? new Blob([content]) : content);

/** Files as blobs in a table, which is IndexedDB in a browser. */
export function createBlobFileStore(table: BlobTable): FileStore {
  const urls = new Map<string, string>();
  const pathsBelow = async (folder: string) => (await table.keys()).filter((path) => path.startsWith(folder));

  function forgetUrl(path: string): void {
    const url = urls.get(path);
    if (url) URL.revokeObjectURL(url);
    urls.delete(path);
  }

  async function put(path: string, content: BlobEntry['content']): Promise<void> {
    await table.set(path, { content, size: blobOf(content).size, writtenAt: Date.now() });
    forgetUrl(path);
  }

  return {
    async uriOf(path) {
      const entry = await table.get(path);
      if (entry && !urls.has(path)) urls.set(path, URL.createObjectURL(blobOf(entry.content)));
      return entry && urls.get(path);
    },
    async readText(path) {
      const content = (await table.get(path))?.content;
      return typeof content === 'string' ? content : content?.text();
    },
    write: (path, content, type) => put(path, typeof content === 'string' ? content : new Blob([content], { type })),
    copyIn: async (path, sourceUri) => put(path, await (await fetch(sourceUri)).blob()),
    async list(folder) {
      const entries = await Promise.all(
        (await pathsBelow(folder)).map(async (path) => ({ path, entry: await table.get(path) })),
      );
      return entries.flatMap(({ path, entry }) =>
        entry ? { path, size: entry.size, writtenAt: entry.writtenAt } : [],
      );
    },
    async remove(path) {
      const paths = path.endsWith('/') ? await pathsBelow(path) : [path];
      paths.forEach(forgetUrl);
      await table.delete(paths);
    },
  };
}
