import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/api/local-file';
import type { PersonStorage } from '../storage/person-storage';
import { nextState, type OutboxEvent, type OutboxItem } from './outbox-item';

export type NewItem = Pick<OutboxItem, 'id' | 'module' | 'kind' | 'lane' | 'payload'>;

/** The outbox on disk, each item under a key of its own, and its mirror in memory. The disk always goes first. */
export function createStoredItems(storage: PersonStorage) {
  const shelf = storage.shelf<OutboxItem>('unsent', 'core', 'outbox');
  const items = createStore<OutboxItem[]>(() => []);
  // Keeps a text behind the photo that was added before it and is still being copied.
  const inTurn = pLimit(1);

  const show = (next: OutboxItem[]) =>
    items.setState(
      next.sort((a, b) => a.order - b.order),
      true,
    );
  const others = (id: string) => items.getState().filter((item) => item.id !== id);
  const pathOf = ({ id, file }: OutboxItem) =>
    `${storage.folderOf('unsent', 'core')}${id}${/\.\w+$/.exec(file?.name ?? '')?.[0] ?? ''}`;

  /** Rises even when the phone's clock is set back. */
  const nextOrder = () => Math.max(Date.now(), (items.getState().at(-1)?.order ?? 0) + 1);

  return {
    items,
    nextOrder,
    fileUriOf: (item: OutboxItem) => storage.files.uriOf(pathOf(item)),

    /** Picks up what an earlier start, or another browser tab, has stored. */
    reload: () => inTurn(async () => show((await shelf.entries()).map(([, item]) => item))),

    add: (fields: NewItem, source?: LocalFile) =>
      inTurn(async () => {
        if (items.getState().some(({ id }) => id === fields.id)) return;
        const file = source && { name: source.name, mimeType: source.mimeType, size: source.size };
        const item: OutboxItem = {
          format: 1,
          ...fields,
          file,
          order: nextOrder(),
          createdAt: new Date().toISOString(),
        };
        if (source) await storage.files.copyIn(pathOf(item), source.uri);
        await shelf.write(item.id, item);
        show([...others(item.id), item]);
      }),

    apply: (id: string, event: OutboxEvent) =>
      inTurn(async () => {
        // Read again, so that an item which another tab has finished does not come back.
        const stored = await shelf.read(id);
        const next = stored ? nextState(stored, event) : 'gone';
        if (stored && event.type === 'encoded') await storage.files.write(pathOf(stored), event.bytes, event.mimeType);
        await (next === 'gone' ? shelf.remove(id) : shelf.write(id, next));
        show(next === 'gone' ? others(id) : [...others(id), next]);
        if (next === 'gone' && stored?.file) await storage.files.remove(pathOf(stored));
      }),
  };
}
