import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Chat } from '@contract/modules/chat/chat';
import { refuse } from '@contract/core/refusals';
import { OfflineError } from '@/api/errors';
import { useIsOffline, useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { activitiesOf } from '../logic/activity';
import { chatStoreOf, type ChatState } from '../logic/chat-store';
import { chatSyncOf } from '../logic/chat-sync';
import { queuedIn, type QueuedMessage } from '../logic/outgoing';
import type { Thread } from '../logic/thread';

export const useChatState = <Slice>(select: (state: ChatState) => Slice): Slice =>
  useStore(chatStoreOf(useWorkspace()).state, select);

export const useThread = <Slice>(chatId: string, select: (thread: Thread) => Slice): Slice | undefined =>
  useChatState(({ threads }) => threads[chatId] && select(threads[chatId]));

/** A chat with its loading and error states, as `Loaded` takes them. */
export function useChatQuery(chatId: string): { data: Chat | undefined; error: unknown; refetch(): void } {
  const sync = chatSyncOf(useWorkspace());
  const data = useThread(chatId, ({ chat }) => chat);
  const source = useChatState((state) => state.source);
  const isOffline = useIsOffline();
  const absence = source === 'server' ? refuse('not-found') : source === 'disk' && isOffline && new OfflineError();
  return { data, error: !data && absence, refetch: () => sync.inBackground(sync.catchUp()) };
}

/** Names by user id, of those who are known so far. */
export function useNames(userIds: readonly string[] = []): Record<string, string> {
  const { people } = useWorkspace();
  const key = userIds.join();
  useEffect(() => {
    if (key) void people.load(key.split(','));
  }, [people, key]);
  return useStore(
    people.byId,
    useShallow((byId) => Object.fromEntries(userIds.flatMap((id) => (byId[id] ? [[id, byId[id].displayName]] : [])))),
  );
}

/** What waits to go out, without what the server has already sent back. */
export function useQueued(chatId: string): QueuedMessage[] {
  const { outbox, userId } = useWorkspace();
  const queued = useStore(
    outbox.items,
    useShallow((items) => queuedIn(items, chatId)),
  );
  const messages = useThread(chatId, (thread) => (queued.length > 0 ? thread.messages : undefined));
  return useMemo(() => {
    const own = [...(messages?.values() ?? [])].filter(({ senderId }) => senderId === userId);
    const stored = new Set(own.map(({ clientId }) => clientId));
    return queued.filter(({ id }) => !stored.has(id));
  }, [queued, messages, userId]);
}

export const firstNameOf = (displayName = '…'): string => displayName.split(' ')[0]!;

/** Such as "typing…", while someone is. */
export function useActivityText({ id, type }: Pick<Chat, 'id' | 'type'>): string | undefined {
  const t = useT();
  const doings = useStore(activitiesOf(useWorkspace()).byChat, (byChat) => byChat[id]);
  const first = doings?.[0];
  const names = useNames(first && [first.userId]);
  if (!first) return undefined;
  if (type === 'direct') return t(`doing.${first.activity}`);
  if (doings.length > 1) return t('severalTyping', { number: doings.length });
  return t(`someoneDoing.${first.activity}`, { name: firstNameOf(names[first.userId]) });
}
