import type { Chat } from '@contract/modules/chat/chat';
import { chatEvents } from '@contract/modules/chat/events';
import type { Message } from '@contract/modules/chat/message';
import { pushOf } from '@/services/push/local-push';
import type { PushNotification } from '@/services/push/push';
import type { Workspace } from '@/services/workspace/workspace';
import { chatPath } from '../logic/chat-path';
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
  /** By chat: the message that its notification is about. */
  const raisedSeqs = new Map<string, number>();

  function wordsOf(message: Message, chat: Chat): string {
    if (chat.type === 'direct') return previewOf(message);
    const values = { name: people.byId.getState()[message.senderId!]?.displayName ?? '…', text: previewOf(message) };
    return t(message.mentionIds?.includes(workspace.userId) ? 'mentioned' : 'wrote', values);
  }

  async function raise(message: Message): Promise<void> {
    const { chatId, seq } = message;
    const senderId = message.senderId!;
    raisedSeqs.set(chatId, seq);
    if (store.threadOf(chatId)?.chat.type === 'group' && !people.byId.getState()[senderId])
      await people.load([senderId]);
    const state = store.state.getState();
    const isBeingRead = state.openChatId === chatId && inFront.getState();
    if (isStale(state, message) || isBeingRead || raisedSeqs.get(chatId) !== seq) return;
    const { chat, messages } = state.threads[chatId]!;
    const { title, unreadCount } = chat;
    push.raise({
      id: `chat/${chatId}`,
      module: 'chat',
      title: unreadCount > 1 ? t('titleWithCount', { title, unreadCount }) : title,
      body: wordsOf(messages.get(seq) ?? message, chat),
      href: chatPath(chatId),
      subject: { chatId, seq },
      wasMissed: (liveSeqs.get(chatId) ?? 0) < seq,
    });
  }

  /** Where the old words cannot be replaced, as in a banner or in quiet hours, they are taken away. */
  async function reword({ chatId, seq }: Message): Promise<void> {
    if (isStale(store.state.getState(), { chatId, seq })) return;
    const isAboutIt = ({ subject }: PushNotification) =>
      'chatId' in subject && subject.chatId === chatId && subject.seq === seq;
    const shown = (await push.inTray()).find(isAboutIt);
    const thread = store.threadOf(chatId);
    const message = thread?.messages.get(seq);
    if (!thread || !message || isStale(store.state.getState(), message)) return;
    const body = wordsOf(message, thread.chat);
    if (shown && (raisedSeqs.get(chatId) ?? seq) === seq)
      push.raise({ ...shown, body, wasMissed: true, isSilent: true });
    push.withdraw((notification) => isAboutIt(notification) && notification.body !== body);
  }

  function follow(state: ChatState): void {
    if (state.source === 'nothing') return;
    push.counts.setState({ chat: totalUnread(state) });
    // By the state at that later moment, which also knows the messages that were raised meanwhile.
    push.withdraw(({ subject }) => 'chatId' in subject && isStale(store.state.getState(), subject));
  }

  const stoppers = [
    connection.on(chatEvents.messageNew, ({ chatId, seq }) => liveSeqs.set(chatId, seq)),
    store.onIncoming((messages) => void raise(messages.at(-1)!)),
    store.onEdited((message) => void reword(message)),
    store.state.subscribe(follow),
    () => push.counts.setState({ chat: 0 }),
  ];
  return () => stoppers.forEach((stop) => stop());
}
