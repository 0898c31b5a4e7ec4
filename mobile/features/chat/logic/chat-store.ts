import { createStore } from 'zustand/vanilla';
import type { Message } from '@contract/modules/chat/message';
import { isUnread } from '@contract/modules/chat/rules';
import { createSignal } from '@/services/signal';
import type { Workspace } from '@/services/workspace/workspace';
import { createChatArchive } from './chat-archive';
import { newThread, reduceThread, type Thread, type ThreadEvent } from './thread';

export interface ChatState {
  threads: Record<string, Thread>;
  /** How far the list has come since the app started. */
  source: 'nothing' | 'disk' | 'server';
  /** The chat on screen. It is being read only while `workspace.inFront`. */
  openChatId?: string;
}

const emptyState: ChatState = { threads: {}, source: 'nothing' };

function createChatStore(workspace: Workspace) {
  const state = createStore<ChatState>(() => emptyState);
  const threadOf = (chatId: string): Thread | undefined => state.getState().threads[chatId];
  const archive = createChatArchive(workspace, threadOf);
  const incoming = createSignal<Message[]>();
  const edited = createSignal<Message>();

  const put = (thread: Thread) =>
    state.setState(({ threads }) => ({ threads: { ...threads, [thread.chat.id]: thread } }));

  /** A message is news when the point passes it, which happens once, and in order. */
  function announce(before: Thread, { chat, point, messages }: Thread): void {
    const afterSeq = before.point?.lastSeq ?? before.chat.receivedSeq;
    const news: Message[] = [];
    for (let seq = afterSeq + 1; seq <= (point?.lastSeq ?? 0); seq++) {
      const message = messages.get(seq);
      if (message && isUnread(message, chat, workspace.userId)) news.push(message);
    }
    if (news.length > 0) incoming.emit(news);
  }

  /** Applies events to a chat as one change, and stores the result. */
  function dispatch(chatId: string, ...events: ThreadEvent[]): void {
    const [first] = events;
    const before = threadOf(chatId) ?? (first?.type === 'fetched' ? newThread(first.chat) : undefined);
    if (!before) return;
    const after = events.reduce((thread, event) => reduceThread(thread, event, workspace.userId), before);
    if (after === before) return;
    put(after);
    const messages = events
      .flatMap((event) => ('messages' in event ? event.messages : []))
      .flatMap(({ seq }) => after.messages.get(seq) ?? []);
    archive.save(chatId, {
      wipes: after.generation !== before.generation,
      messages,
      playedSeqs: events.flatMap((event) => (event.type === 'played' ? event.seq : [])),
    });
    announce(before, after);
    for (const message of messages)
      if (message.editedAt !== before.messages.get(message.seq)?.editedAt) edited.emit(message);
  }

  return {
    state,
    threadOf,
    dispatch,
    flush: archive.flush,

    /** Others' unread messages, once each, as they arrive live or by catching up. */
    onIncoming: incoming.on,
    /** Messages that arrive with an edit which was not in memory. */
    onEdited: edited.on,

    drop(chatId: string): void {
      state.setState(({ threads: { [chatId]: _dropped, ...threads } }) => ({ threads }));
      archive.save(chatId, { wipes: true });
    },

    async restore(isWanted: () => boolean): Promise<void> {
      // What cannot be read is fetched again.
      const stored = await archive.readChats().catch(() => []);
      const threads = Object.fromEntries(stored.map(({ chat, point }) => [chat.id, newThread(chat, point)]));
      if (isWanted()) state.setState({ threads, source: 'disk' });
    },

    /** Brings what the disk has of these messages into memory. */
    async recall(chatId: string, fromSeq: number, toSeq: number): Promise<void> {
      const before = threadOf(chatId);
      if (!before?.point) return;
      const messages = await archive.readMessages(chatId, fromSeq, toSeq);
      const thread = threadOf(chatId);
      if (thread?.generation === before.generation)
        put(reduceThread(thread, { type: 'messages', messages }, workspace.userId));
    },

    forget: () => state.setState(emptyState, true),
  };
}

export type ChatStore = ReturnType<typeof createChatStore>;

export const chatStoreOf = (workspace: Workspace): ChatStore => workspace.instance(createChatStore);

/** For badges. Muted chats stay out of it. */
export const totalUnread = ({ threads }: ChatState): number =>
  Object.values(threads).reduce((sum, { chat }) => sum + (chat.muted ? 0 : chat.unreadCount), 0);
