import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore, StoredFile } from './file-store';

// Not the cache folder, which the system empties when it likes: the outbox lives here too.
const fileAt = (path: string) => new File(Paths.document, 'people', path);
const folderAt = (path: string) => new Directory(Paths.document, 'people', path);

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Fills a file beside the target first, so that a killed app leaves no half file under the real name. */
function replace(path: string, fill: (partial: File) => void): void {
  const [target, partial] = [fileAt(path), fileAt(`${path}.part`)];
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  removeIfThere(partial);
  fill(partial);
  removeIfThere(target);
  partial.move(target);
}

function listBelow(folder: string): StoredFile[] {
  const directory = folderAt(folder);
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File
        ? { path: folder + entry.name, size: entry.size, writtenAt: entry.modificationTime ?? 0 }
        : listBelow(`${folder}${entry.name}/`),
    );
}

export const deviceFiles: FileStore = {
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : undefined;
  },
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : undefined;
  },
  write: async (path, content) =>
    replace(path, (partial) => {
      partial.create();
      partial.write(content);
    }),
  copyIn: async (path, sourceUri) => replace(path, (partial) => new File(sourceUri).copy(partial)),
  list: async (folder) => listBelow(folder),
  remove: async (path) => removeIfThere(path.endsWith('/') ? folderAt(path) : fileAt(path)),
};
