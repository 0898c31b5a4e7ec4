import { limits } from '@contract/limits';
import { messageRoutes } from '@contract/modules/chat/routes';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf } from './chat-store';
import { chatSyncOf } from './chat-sync';
import type { Thread } from './thread';

/** The span from the first to the last message that is not in memory. */
function holeIn({ chat, messages }: Thread, fromSeq: number, toSeq: number) {
  let [first, last] = [Math.max(fromSeq, chat.startSeq + 1), Math.min(toSeq, chat.lastSeq)];
  while (first <= last && messages.has(first)) first++;
  while (first <= last && messages.has(last)) last--;
  return first <= last ? { first, last } : undefined;
}

/** Brings a span of messages into memory: from disk, and what is not there, from the server. */
export async function loadMessages(workspace: Workspace, chatId: string, fromSeq: number, toSeq: number) {
  const [store, sync] = [chatStoreOf(workspace), chatSyncOf(workspace)];
  await sync.restored();
  if (!store.threadOf(chatId)?.point) await sync.refresh(chatId);

  const currentHole = () => {
    const thread = store.threadOf(chatId);
    return thread && holeIn(thread, fromSeq, toSeq);
  };
  const notInMemory = currentHole();
  if (notInMemory) await store.recall(chatId, notInMemory.first, notInMemory.last);

  for (let hole = currentHole(); hole; hole = currentHole()) {
    const { generation } = store.threadOf(chatId)!;
    const query = { beforeSeq: hole.last + 1, limit: Math.min(limits.pageSize, hole.last - hole.first + 1) };
    const { items } = await workspace.api.call(messageRoutes.list, { params: { id: chatId }, query });
    if (items.length === 0 || store.threadOf(chatId)?.generation !== generation) return;
    store.dispatch(chatId, { type: 'messages', messages: items });
  }
}
