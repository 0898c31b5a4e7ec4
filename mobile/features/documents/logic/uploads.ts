import { createStore } from 'zustand/vanilla';
import { refuse } from '@contract/core/refusals';
import type { BodyOf } from '@contract/kit/route';
import { documentRoutes } from '@contract/modules/documents/documents';
import { isRefusal } from '@/api/errors';
import type { LocalFile } from '@/api/local-file';
import { newId } from '@/services/new-id';
import type { Workspace } from '@/services/workspace/workspace';

export type VersionDetails = Omit<BodyOf<typeof documentRoutes.restoreVersion>, 'clientId'>;

export type UploadTarget = { folderId: string; targetGroupIds: string[] } & (
  { keepBoth?: boolean } | { replaces: string; details: VersionDetails }
);

/**
 *   waiting ──▶ sending ──▶ gone
 *      ▲           │
 *      └─ retry ─ failed
 */
export interface Upload {
  /** Also the `clientId`, so that a retry after a lost answer stores nothing twice. */
  id: string;
  file: LocalFile;
  target: UploadTarget;
  status: 'waiting' | 'sending' | 'failed';
  progress: number;
  mediaKey?: string;
  error?: unknown;
}

/** Sends files one after another, and goes on while the person looks at other screens. */
export function createUploads({ api, media, queries }: Workspace) {
  const items = createStore<Upload[]>(() => []);
  let sending: { id: string; cancel: AbortController } | undefined;

  const change = (id: string, changes: Partial<Upload>) =>
    items.setState((all) => all.map((item) => (item.id === id ? { ...item, ...changes } : item)), true);
  const remove = (id: string) => items.setState((all) => all.filter((item) => item.id !== id), true);

  async function send({ id: clientId, file, target, mediaKey }: Upload, signal: AbortSignal): Promise<void> {
    if (file.size === 0) throw refuse('file-empty');
    mediaKey ??= await media.upload(file, { signal, onProgress: (progress) => change(clientId, { progress }) });
    change(clientId, { mediaKey });
    if (!('replaces' in target)) {
      await api.call(documentRoutes.create, {
        body: { ...target, folderPath: '/', name: file.name, mediaKey, clientId },
      });
      return;
    }
    const { replaces: id, targetGroupIds, details } = target;
    // First, so that a file meant for a few is never shown to the old document's audience.
    if (targetGroupIds.length > 0) await api.call(documentRoutes.update, { params: { id }, body: { targetGroupIds } });
    await api.call(documentRoutes.replace, { params: { id }, body: { ...details, mediaKey, clientId } });
  }

  async function sendNext(): Promise<void> {
    const next = items.getState().find(({ status }) => status === 'waiting');
    if (sending || !next) return;
    sending = { id: next.id, cancel: new AbortController() };
    change(next.id, { status: 'sending' });
    try {
      await send(next, sending.cancel.signal);
      await queries.invalidateQueries({ queryKey: ['documents'] }, { cancelRefetch: false });
      remove(next.id);
    } catch (error) {
      change(next.id, {
        status: 'failed',
        error,
        ...(isRefusal(error, 'upload-not-found') && { mediaKey: undefined }),
      });
    }
    sending = undefined;
    void sendNext();
  }

  return {
    items,

    add(files: LocalFile[], target: UploadTarget): void {
      const added = files.map((file): Upload => ({ id: newId(), file, target, status: 'waiting', progress: 0 }));
      items.setState((all) => [...all, ...added], true);
      void sendNext();
    },

    retry({ id, target: before }: Upload, target = before): void {
      change(id, { status: 'waiting', target, error: undefined });
      void sendNext();
    },

    cancel(id: string): void {
      if (sending?.id === id) sending.cancel.abort();
      remove(id);
    },
  };
}
