import { createStore } from 'zustand/vanilla';
import { limits } from '@contract/limits';
import { documentRoutes, type StoredDocument } from '@contract/modules/documents/documents';
import { documentLimits } from '@contract/modules/documents/limits';
import { mayPass } from '@/api/errors';
import type { MediaRef } from '@/services/media-cache';
import type { Workspace } from '@/services/workspace/workspace';
import { folderTreeQuery } from './folder-tree';

export interface LibraryEntry {
  /** As the server last described it. */
  document: StoredDocument;
  /** The version whose file is on this device, which can be an older one. */
  held?: StoredDocument;
  isInKeptFolder?: boolean;
  /** Whether the held file lies where the cache's trimming does not reach. */
  isHeldForGood?: boolean;
}

/** As stored on the device. Later releases must still read it. */
export interface LibraryState {
  entries: Record<string, LibraryEntry>;
  /** The documents and folders that the person keeps offline. */
  keptIds: string[];
  keptFolderIds: string[];
}

export interface OpenedFile {
  uri: string;
  /** The version that `uri` holds. */
  document: StoredDocument;
}

const owner = 'documents';
const filesPerSave = 25;
const emptyLibrary: LibraryState = { entries: {}, keptIds: [], keptFolderIds: [] };

export const mediaRefOf = ({ mediaKey, mimeType }: { mediaKey: string; mimeType: string }): MediaRef => ({
  key: mediaKey,
  owner,
  extension: /^image\/(\w+)$/.exec(mimeType)?.[1],
});

/** Whether a document stays on the device and follows new versions. The others are only cached. */
export const isKept = ({ keptIds }: LibraryState, { document, isInKeptFolder }: LibraryEntry): boolean =>
  Boolean(document.alwaysOnDevice || document.mustConfirm || isInKeptFolder || keptIds.includes(document.id));

const withMember = (ids: string[], id: string, isMember: boolean) => [
  ...ids.filter((other) => other !== id),
  ...(isMember ? [id] : []),
];

/** The documents on this device. An entry is stored before its file, so that no file is ever left unaccounted for. */
export function createLibrary(workspace: Workspace) {
  const { api, media, storage, queries } = workspace;
  const archive = storage.archive<LibraryState>('data', owner);
  const state = createStore(() => emptyLibrary);
  const restored = archive.read('library').then((stored) => state.setState(stored ?? {}));
  const isOn = () => workspace.me.getState().modules.includes(owner);
  const entryOf = (id: string): LibraryEntry | undefined => state.getState().entries[id];
  let refreshing: Promise<unknown> = restored;
  let downloading: Promise<unknown> = restored;

  async function save(changes: Partial<LibraryState> = {}): Promise<void> {
    if (!isOn()) return;
    state.setState(changes);
    await archive.write('library', state.getState());
  }

  /** In memory only, until the next `save`. */
  function noteEntry(entry: LibraryEntry): void {
    if (isOn()) state.setState(({ entries }) => ({ entries: { ...entries, [entry.document.id]: entry } }));
  }

  const filesOf = (entry?: LibraryEntry) => [entry?.document, entry?.held].flatMap((file) => file ?? []);

  async function removeUnusedFiles(before: LibraryEntry | undefined, after: LibraryEntry | undefined): Promise<void> {
    for (const file of filesOf(before))
      if (!filesOf(after).some(({ mediaKey }) => mediaKey === file.mediaKey)) await media.remove(mediaRefOf(file));
  }

  /** The older file goes only once the new one is whole. */
  async function fetchFile(document: StoredDocument, onProgress?: (fraction: number) => void): Promise<string> {
    const known = entryOf(document.id);
    if (!known || known.document.version < document.version) {
      noteEntry({ ...known, document });
      await save();
    }
    const keep = isKept(state.getState(), entryOf(document.id) ?? { document });
    const uri = await media.open(mediaRefOf(document), { keep, onProgress });

    const before = entryOf(document.id);
    if (before && (before.held?.version ?? 0) <= document.version) {
      const wasHeldForGood = before.isHeldForGood && before.held?.mediaKey === document.mediaKey;
      noteEntry({ ...before, held: document, isHeldForGood: keep || wasHeldForGood });
    }
    // Also this file itself, if access was lost while it came. An admin who prepares the module just reads it.
    if (isOn()) await removeUnusedFiles({ document, held: before?.held }, entryOf(document.id));
    return uri;
  }

  async function findHeld(id: string): Promise<OpenedFile | undefined> {
    const held = entryOf(id)?.held;
    const uri = held && (await media.find(mediaRefOf(held)));
    return uri ? { uri, document: held } : undefined;
  }

  /** Asks the server about every document here. What the person may no longer see leaves the device. */
  async function refreshEntries(): Promise<void> {
    const { entries: asked, keptIds, keptFolderIds: folderIds } = state.getState();
    // Past the limit, those go unnamed that their kept folder brings anyway.
    const singles = Object.keys(asked).filter((id) => !asked[id]!.isInKeptFolder);
    const documentIds = [...new Set([...keptIds, ...singles, ...Object.keys(asked)])];
    const body = { documentIds: documentIds.slice(0, documentLimits.copiesPerDevice), folderIds };
    const fresh = new Map<string, LibraryEntry>();
    let cursor: string | undefined;
    do {
      const page = await api.call(documentRoutes.forDevice, { query: { limit: limits.pageSize, cursor }, body });
      for (const { isInKeptFolder, ...document } of page.items) fresh.set(document.id, { document, isInKeptFolder });
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    const lostIds = Object.keys(asked).filter((id) => !fresh.has(id));
    for (const id of lostIds) await removeUnusedFiles(entryOf(id), undefined);
    // The stored lists still name what was lost.
    if (lostIds.length > 0) await storage.files.remove(`${storage.folderOf('data', owner)}queries/`);

    const now = state.getState();
    const entries = { ...now.entries };
    for (const id of lostIds) delete entries[id];
    for (const [id, entry] of fresh) {
      const known = entries[id];
      if (!known || known.document.version <= entry.document.version) entries[id] = { ...known, ...entry };
    }
    await save({ entries, keptIds: now.keptIds.filter((id) => !lostIds.includes(id)) });
    for (const id of fresh.keys()) await removeUnusedFiles(now.entries[id], entryOf(id));
  }

  /** Fetches what is kept, and lets the cache have what no longer is. One file that fails does not stop the rest. */
  async function followEntries(): Promise<void> {
    let passingFailure: unknown;
    let fetchCount = 0;
    for (const id of Object.keys(state.getState().entries)) {
      const entry = entryOf(id);
      if (!entry) continue;
      if (isKept(state.getState(), entry)) {
        if (entry.isHeldForGood && entry.held?.version === entry.document.version) continue;
        await fetchFile(entry.document).catch((error: unknown) => mayPass(error) && (passingFailure = error));
        if (++fetchCount % filesPerSave === 0) await save();
      } else if (entry.held) {
        if (entry.isHeldForGood) await media.release(mediaRefOf(entry.held));
        const held = (await findHeld(id))?.document;
        const now = entryOf(id);
        if (now?.held === entry.held && (!held || now.isHeldForGood)) noteEntry({ ...now, held, isHeldForGood: false });
      }
    }
    await save();
    if (passingFailure) throw passingFailure;
  }

  // Two queues, so that a long download never delays the removal of a lost document.
  const refresh = (): Promise<unknown> => (refreshing = refreshing.then(refreshEntries, refreshEntries));

  async function sync(): Promise<void> {
    await refresh();
    void queries.prefetchQuery({ ...folderTreeQuery(workspace), staleTime: 0 });
    await (downloading = downloading.then(followEntries, followEntries));
  }

  async function keep(changes: (now: LibraryState) => Partial<LibraryState>): Promise<void> {
    await restored;
    await save(changes(state.getState()));
    await sync();
  }

  return {
    state,
    refresh,
    sync,

    /** The document's file. While that cannot be had, an older version that is here. */
    async open(
      document: StoredDocument,
      { isOffline = false, onProgress }: { isOffline?: boolean; onProgress?(fraction: number): void } = {},
    ): Promise<OpenedFile> {
      await restored;
      const held = await findHeld(document.id);
      if (held && (isOffline || held.document.version > document.version)) return held;
      try {
        const uri = await fetchFile(document, onProgress);
        await save();
        return { uri, document };
      } catch (error) {
        if (held && mayPass(error)) return held;
        throw error;
      }
    },

    /** The choice is stored even when the files cannot come yet; they follow at the next contact. */
    keepDocument: (id: string, wanted: boolean) =>
      keep(({ keptIds }) => ({ keptIds: withMember(keptIds, id, wanted) })),

    keepFolder: (id: string, wanted: boolean) =>
      keep(({ keptFolderIds }) => ({ keptFolderIds: withMember(keptFolderIds, id, wanted) })),

    /** Removes all but what the company wants on the device. */
    async clear(): Promise<void> {
      await restored;
      const all = Object.values(state.getState().entries).map((entry) => ({ ...entry, isInKeptFolder: false }));
      const staying = all.filter((entry) => isKept(emptyLibrary, entry));
      for (const entry of all) if (!isKept(emptyLibrary, entry)) await removeUnusedFiles(entry, undefined);
      await save({ ...emptyLibrary, entries: Object.fromEntries(staying.map((entry) => [entry.document.id, entry])) });
    },

    /** For a module that was switched off, whose files the workspace removes. */
    forget: () => state.setState(emptyLibrary),
  };
}
