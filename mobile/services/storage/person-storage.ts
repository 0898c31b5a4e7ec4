import type { FileStore } from './file-store';
import { createShelf, type KeyValues } from './key-values';

/** What a device offers for storing. */
export interface DeviceStorage {
  keyValues: KeyValues;
  files: FileStore;
}

/**
 * - `unsent`: the person's own work, which exists nowhere else (the outbox, drafts).
 * - `data`: what sync has stored, and files kept on purpose. Never trimmed.
 * - `cache`: what can be fetched again. The oldest goes when it grows too large.
 */
export type Area = 'unsent' | 'data' | 'cache';

/** Everything of one person lies under their id, so the next person on this device reaches none of it. */
export function openPersonStorage({ keyValues, files }: DeviceStorage, userId: string) {
  const folderOf = (area: Area, owner?: string) => `${userId}/${area}/${owner ? `${owner}/` : ''}`;
  let isOpen = true;

  // Work that is still under way at sign-out must not write again after the wipe.
  const whileOpen =
    <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
    async (...args: Args) =>
      isOpen ? write(...args) : undefined;

  const guardedFiles: FileStore = { ...files, write: whileOpen(files.write), copyIn: whileOpen(files.copyIn) };

  async function clear(area: Area, owner?: string): Promise<void> {
    await Promise.all([createShelf(keyValues, folderOf(area, owner)).clear(), files.remove(folderOf(area, owner))]);
  }

  return {
    files: guardedFiles,
    folderOf,
    clear,

    /** Small values, such as drafts and switches. `owner` is a module's id, or `core`. */
    shelf<Value>(area: Area, owner: string, name: string) {
      const shelf = createShelf<Value>(keyValues, `${folderOf(area, owner)}${name}/`);
      return { ...shelf, write: whileOpen(shelf.write) };
    },

    /** Bulky values as files, such as pages of messages. Names must be fit for a file. */
    archive<Value>(area: Area, owner: string) {
      const folder = folderOf(area, owner);
      return {
        async read(name: string): Promise<Value | undefined> {
          const text = await files.readText(folder + name);
          return text === undefined ? undefined : (JSON.parse(text) as Value);
        },
        write: (name: string, value: Value) => guardedFiles.write(folder + name, JSON.stringify(value)),
        /** With a closing slash, a whole folder. */
        remove: (name: string) => files.remove(folder + name),
      };
    },

    /** Removes all that came from the server, of one module or of all. */
    forgetFetched: async (owner?: string) => void (await Promise.all([clear('data', owner), clear('cache', owner)])),

    /** Queued items and drafts, which signing out would lose. */
    countUnsent: async () => (await createShelf(keyValues, folderOf('unsent')).keys()).length,

    close() {
      isOpen = false;
    },
  };
}

export type PersonStorage = ReturnType<typeof openPersonStorage>;
