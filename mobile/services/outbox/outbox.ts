import { createStore } from 'zustand/vanilla';
import { refuse } from '@contract/core/refusals';
import { Refusal } from '@contract/kit/refusal';
import { isRefusal, mayPass } from '@/api/errors';
import type { LocalFile } from '@/api/local-file';
import { clipFormat, unencodedType } from '../audio/audio-devices';
import { clipEncoder } from '../audio/clip-encoder';
import type { MediaCache } from '../media-cache';
import { newId } from '../new-id';
import type { PersonStorage } from '../storage/person-storage';
import type { OutboxItem } from './outbox-item';
import { createStoredItems } from './stored-items';

interface OutboxOptions {
  storage: PersonStorage;
  media: MediaCache;
  /** Hands an item, whose file is uploaded, to the server. */
  send(item: OutboxItem): Promise<void>;
  retryMs: number;
}

interface Addition<Payload> {
  lane: string;
  payload: Payload;
  file?: LocalFile;
  /** Give the same id twice, as a double tap does, and there is still one item. */
  id?: string;
}

const longestRetryFactor = 32;

/** Holds what was written until the server has it: across airplane mode and a killed app, in order, once. */
export function createOutbox({ storage, media, send, retryMs }: OutboxOptions) {
  const { items, add, apply, reload, fileUriOf, nextOrder } = createStoredItems(storage);
  /** From 0 to 1, by item id, while a file is going up. */
  const uploadProgress = createStore<Record<string, number>>(() => ({}));
  const uploads = new Map<string, AbortController>();
  const busyLanes = new Set<string>();
  let retryFactor = 1;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const nextOf = (lane: string) => items.getState().find((item) => item.lane === lane && !item.failure);

  async function requireFileUri(item: OutboxItem): Promise<string> {
    const uri = await fileUriOf(item);
    if (!uri) throw refuse('file-empty');
    return uri;
  }

  async function encode(item: OutboxItem): Promise<void> {
    const bytes = await clipEncoder.encode(await requireFileUri(item));
    await apply(item.id, { type: 'encoded', bytes, mimeType: clipFormat.mimeType });
  }

  async function upload(item: OutboxItem, file: Omit<LocalFile, 'uri'>): Promise<void> {
    const uri = await requireFileUri(item);
    const cancel = new AbortController();
    uploads.set(item.id, cancel);
    try {
      const onProgress = (fraction: number) => uploadProgress.setState({ [item.id]: fraction });
      await apply(item.id, {
        type: 'uploaded',
        mediaKey: await media.upload({ ...file, uri }, { signal: cancel.signal, onProgress }),
      });
    } finally {
      uploads.delete(item.id);
      uploadProgress.setState(({ [item.id]: _done, ...rest }) => rest, true);
    }
  }

  /** Takes an item one step on. It throws only for a failure that may pass. */
  async function advance(item: OutboxItem): Promise<void> {
    try {
      if (item.file?.mimeType === unencodedType) return await encode(item);
      if (item.file && !item.mediaKey) return await upload(item, item.file);
      await send(item);
      await apply(item.id, { type: 'sent' });
    } catch (error) {
      if (mayPass(error)) throw error;
      if (item.file && isRefusal(error, 'upload-not-found')) return apply(item.id, { type: 'upload-lost' });
      await apply(item.id, {
        type: 'refused',
        failure: error instanceof Refusal ? error.body : { code: 'unexpected', message: String(error) },
      });
    }
  }

  async function drain(lane: string): Promise<void> {
    busyLanes.add(lane);
    try {
      for (let item = nextOf(lane); item && !isClosed; item = nextOf(lane)) await advance(item);
      retryFactor = 1;
    } catch {
      clearTimeout(retryTimer);
      // Another browser tab may have queued something earlier, or discarded this.
      if (!isClosed) retryTimer = setTimeout(() => void reload().then(flush, flush), retryMs * retryFactor);
      retryFactor = Math.min(longestRetryFactor, retryFactor * 2);
    } finally {
      busyLanes.delete(lane);
    }
  }

  function flush(): void {
    for (const lane of new Set(items.getState().map((item) => item.lane))) if (!busyLanes.has(lane)) void drain(lane);
  }

  return {
    items,
    uploadProgress,
    fileUriOf,
    reload,

    /** Tries everything now: call it when the connection is back. */
    async resume(): Promise<void> {
      retryFactor = 1;
      await reload();
      flush();
    },

    /** Resolves once the item is on disk. If it rejects, nothing was queued: keep what the person typed. */
    async add<Payload>(
      kind: Pick<OutboxItem, 'module' | 'kind'> & { send(workspace: never, item: OutboxItem<Payload>): unknown },
      { lane, payload, file, id = newId() }: Addition<Payload>,
    ): Promise<string> {
      await add({ id, module: kind.module, kind: kind.kind, lane: `${kind.module}/${lane}`, payload }, file);
      flush();
      return id;
    },

    async retry(id: string): Promise<void> {
      await apply(id, { type: 'retried', order: nextOrder() });
      flush();
    },

    async discard(id: string): Promise<void> {
      await apply(id, { type: 'discarded' });
      uploads.get(id)?.abort();
    },

    close(): void {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
