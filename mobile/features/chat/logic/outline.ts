import type { Chat } from '@contract/modules/chat/chat';

/** A chat without what messages and ticks change, for the parts of its screen that need not follow them. */
export function outlineOf(chat: Chat) {
  const { lastMessage, lastMessageAt, lastSeq, rev, playedRev, ...withoutMessages } = chat;
  const { deliveredSeq, readSeq, receivedSeq, seenSeq, unreadCount, ...outline } = withoutMessages;
  return outline;
}

export type ChatOutline = ReturnType<typeof outlineOf>;
