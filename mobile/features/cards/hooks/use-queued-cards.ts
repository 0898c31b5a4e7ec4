import { useStore } from 'zustand';
import { useWorkspace } from '@/lib/session/use-workspace';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import type { QueuedCard } from '../logic/cards-logic';

/** The cards in the outbox, newest first. */
export const useQueuedCards = (): OutboxItem<QueuedCard>[] =>
  useStore(useWorkspace().outbox.items)
    .filter((item): item is OutboxItem<QueuedCard> => item.module === 'cards')
    .reverse();
