import { limits } from '@contract/limits';
import { messageRoutes } from '@contract/modules/chat/routes';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf } from './chat-store';
import { chatSyncOf } from './chat-sync';
import type { Thread } from './thread';

/** The span from the first to the last message that is not in memory. */
export function holeIn(thread: Thread | undefined, fromSeq: number, toSeq: number) {
  if (!thread) return undefined;
  const { chat, messages, point } = thread;
  // What lies beyond the point is on its way already.
  let [first, last] = [Math.max(fromSeq, chat.startSeq + 1), Math.min(toSeq, (point ?? chat).lastSeq)];
  while (first <= last && messages.has(first)) first++;
  while (first <= last && messages.has(last)) last--;
  return first <= last ? { first, last } : undefined;
}

/**
 * Brings a span of messages into memory: from disk, and what is not there, from the server. `onReached` hears how
 * far back the span is whole, so that a slow network does not hold up what the device has.
 */
export async function loadMessages(
  workspace: Workspace,
  chatId: string,
  fromSeq: number,
  toSeq: number,
  onReached?: (seq: number) => void,
): Promise<{ error?: unknown }> {
  const [store, sync] = [chatStoreOf(workspace), chatSyncOf(workspace)];
  const currentHole = () => holeIn(store.threadOf(chatId), fromSeq, toSeq);
  try {
    await sync.restored();
    if (!store.threadOf(chatId)?.point) await sync.refresh(chatId);
    const notInMemory = currentHole();
    if (notInMemory) await store.recall(chatId, notInMemory.first, notInMemory.last);

    for (let hole = currentHole(); hole; hole = currentHole()) {
      const { generation, point } = store.threadOf(chatId)!;
      const newest = Math.min(toSeq, point?.lastSeq ?? 0);
      if (hole.last < newest) onReached?.(hole.last + 1);
      const query = { beforeSeq: hole.last + 1, limit: Math.min(limits.pageSize, hole.last - hole.first + 1) };
      const { items } = await workspace.api.call(messageRoutes.list, { params: { id: chatId }, query });
      if (items.length === 0) break;
      if (store.threadOf(chatId)?.generation === generation)
        store.dispatch(chatId, { type: 'messages', messages: items });
    }
    onReached?.(fromSeq);
    return {};
  } catch (error) {
    return { error };
  }
}
