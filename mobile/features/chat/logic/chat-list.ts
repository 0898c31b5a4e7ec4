import type { Chat } from '@contract/modules/chat/chat';
import { createMatcher, foldText } from '@contract/rules/matcher';
import type { Thread } from './thread';

export const chatFilters = {
  all: () => true,
  unread: (chat) => chat.unreadCount > 0,
  groups: (chat) => chat.type === 'group',
} satisfies Record<string, (chat: Chat) => boolean>;

export type ChatFilter = keyof typeof chatFilters;

export function chatsNamed(chats: Chat[], query: string): Chat[] {
  const matches = createMatcher(query);
  return chats.filter((chat) => !query || matches(foldText(chat.title)));
}

/** Pinned first, then the latest. A direct chat shows once something was written in it, sent or not. */
export function listedChats(
  threads: Record<string, Thread>,
  query: string,
  hasUnsent: (chatId: string) => boolean = () => false,
): Chat[] {
  const chats = Object.values(threads).map(({ chat }) => chat);
  return chatsNamed(chats, query)
    .filter((chat) => chat.lastMessage || chat.type === 'group' || hasUnsent(chat.id))
    .sort((a, b) => Number(b.pinned) - Number(a.pinned) || Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
}
