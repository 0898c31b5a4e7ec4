import type { Chat } from '@contract/modules/chat/chat';
import { chatEvents } from '@contract/modules/chat/events';
import type { Message } from '@contract/modules/chat/message';
import { pushOf } from '@/services/push/local-push';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf, totalUnread, type ChatState } from '../logic/chat-store';
import { previewOf } from '../logic/preview';
import { t } from './locales';

/** Read on any device, muted, deleted, or no longer the person's chat. */
function isStale({ threads }: ChatState, { chatId, seq }: Pick<Message, 'chatId' | 'seq'>): boolean {
  const thread = threads[chatId];
  if (!thread) return true;
  const { muted, seenSeq, unreadCount } = thread.chat;
  return muted || seenSeq >= seq || unreadCount === 0 || thread.messages.get(seq)?.deleted === true;
}

/** Keeps one notification for each chat, about its newest unread message. */
export function startChatNotifications(workspace: Workspace): () => void {
  const { connection, people, inFront } = workspace;
  const [store, push] = [chatStoreOf(workspace), pushOf(workspace)];
  /** By chat: the last message that came over the socket, and not by catching up. */
  const liveSeqs = new Map<string, number>();

  async function wordsOf(message: Message, chat: Chat): Promise<string> {
    const senderId = message.senderId!;
    if (chat.type === 'direct') return previewOf(message);
    if (!people.byId.getState()[senderId]) await people.load([senderId]);
    const values = { name: people.byId.getState()[senderId]?.displayName ?? '…', text: previewOf(message) };
    return t(message.mentionIds?.includes(workspace.userId) ? 'mentioned' : 'wrote', values);
  }

  async function raise(message: Message, chat: Chat): Promise<void> {
    const { chatId, seq } = message;
    const body = await wordsOf(message, chat);
    const state = store.state.getState();
    if (isStale(state, message) || (state.openChatId === chatId && inFront.getState())) return;
    const { unreadCount } = state.threads[chatId]!.chat;
    push.raise({
      id: `chat/${chatId}`,
      module: 'chat',
      title: unreadCount > 1 ? t('titleWithCount', { title: chat.title, unreadCount }) : chat.title,
      body,
      href: `/chat/${chatId}`,
      subject: { chatId, seq },
      wasMissed: (liveSeqs.get(chatId) ?? 0) < seq,
    });
  }

  function follow(state: ChatState): void {
    if (state.source === 'nothing') return;
    push.counts.setState({ chat: totalUnread(state) });
    // By the state at that later moment, which also knows the messages that were raised meanwhile.
    push.withdraw(({ subject }) => 'chatId' in subject && isStale(store.state.getState(), subject));
  }

  const stoppers = [
    connection.on(chatEvents.messageNew, ({ chatId, seq }) => liveSeqs.set(chatId, seq)),
    store.onIncoming((messages, chat) => void raise(messages.at(-1)!, chat)),
    store.state.subscribe(follow),
    () => push.counts.setState({ chat: 0 }),
  ];
  return () => stoppers.forEach((stop) => stop());
}
